import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { LIMITS } from "@/constants/limits";
import type { SettingsFieldProps } from "@/screens/import/types";
import { RenameSheet } from "@/screens/shared/RenameSheet";

interface TrackerNameFieldProps extends SettingsFieldProps {
  trackerName: string | null;
  /** If it rejects, the sheet keeps the typed name. */
  saveName: (trackerName: string) => Promise<void>;
}

/** For a file in which no column names the tracker. */
export function TrackerNameField({
  trackerName,
  disabled,
  onChange,
  saveName,
}: TrackerNameFieldProps): ReactNode {
  const { t } = useTranslation("import");
  const [isNaming, setIsNaming] = useState(false);
  const naming = useMutation({ mutationFn: saveName });

  return (
    <>
      <ListGroup label={t("trackerName.label")}>
        <ListRow
          role="radio"
          title={t("trackerName.perColumn")}
          subtitle={t("trackerName.perColumnDescription")}
          selected={trackerName === null}
          disabled={disabled}
          onPress={() => onChange({ trackerName: null })}
        />
        <ListRow
          role="radio"
          title={t("trackerName.single")}
          subtitle={trackerName ?? t("trackerName.singleDescription")}
          selected={trackerName !== null}
          disabled={disabled}
          onPress={() => setIsNaming(true)}
        />
      </ListGroup>
      {isNaming && (
        <RenameSheet
          title={t("trackerName.single")}
          label={t("trackerName.name")}
          currentName={trackerName ?? ""}
          maxLength={LIMITS.trackerNameMaxLength}
          mutation={naming}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
