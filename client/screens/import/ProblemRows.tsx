import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { LIMITS } from "@/constants/limits";
import { useCountOptions } from "@/hooks/useCountOptions";
import type { ImportPreview } from "@/screens/import/types";

interface ProblemRowsProps {
  preview: ImportPreview;
}

export function ProblemRows({
  preview: { problems, problemCount },
}: ProblemRowsProps): ReactNode {
  const { t } = useTranslation("import");
  const getCountOptions = useCountOptions();
  const [isOpen, setIsOpen] = useState(false);
  const unlistedCount = problemCount - problems.length;

  if (problemCount === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        title={t("problems.count", getCountOptions(problemCount))}
        message={t("problems.advice")}
        action={{ label: t("problems.show"), onPress: () => setIsOpen(true) }}
      />
      <Sheet
        visible={isOpen}
        title={t("problems.title")}
        onClose={() => setIsOpen(false)}
      >
        <ListGroup
          footer={
            unlistedCount > 0
              ? t("problems.more", getCountOptions(unlistedCount))
              : undefined
          }
        >
          {problems.map(({ rowNumber, code, text }, index) => (
            <ListRow
              key={index}
              title={t("row", { number: rowNumber })}
              subtitle={t(`problems.reasons.${code}`, {
                text,
                maxDecimals: LIMITS.valueNumberMaxDecimals,
              })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
