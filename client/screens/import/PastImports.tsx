import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SkeletonList } from "@/components/SkeletonList";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { joinCaption } from "@/lib/joinCaption";
import { getImportsQueryKey } from "@/screens/import/importRequests";
import type { CsvImport } from "@/screens/import/types";

interface PastImportsProps {
  onOpen: (csvImport: CsvImport) => void;
}

export function PastImports({ onOpen }: PastImportsProps): ReactNode {
  const { t } = useTranslation(["import", "common"]);
  const { api } = useSession();
  const nestId = useNest().nest.id;
  const { formatDate } = useFormatter();
  const getCountOptions = useCountOptions();
  const { data, error, refetch } = useQuery({
    queryKey: getImportsQueryKey(nestId),
    queryFn: () => api.get("/nests/{nestId}/imports", { path: { nestId } }),
  });

  function describeState({ state, entryCount }: CsvImport): string {
    return state === "completed"
      ? t("entryCount", getCountOptions(entryCount))
      : t(`past.states.${state}`);
  }

  if (error) {
    return (
      <Banner
        message={t("past.loadFailed")}
        action={{ label: t("common:retry"), onPress: () => void refetch() }}
      />
    );
  }
  if (!data) return <SkeletonList rowCount={1} />;
  if (data.imports.length === 0) return null;
  return (
    <ListGroup label={t("past.title")}>
      {data.imports.map((csvImport) => (
        <ListRow
          key={csvImport.id}
          title={csvImport.fileName}
          subtitle={joinCaption(
            formatDate(Date.parse(csvImport.createdAt)),
            describeState(csvImport),
          )}
          onPress={() => onOpen(csvImport)}
        />
      ))}
    </ListGroup>
  );
}
