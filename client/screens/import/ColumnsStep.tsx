import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { LIMITS } from "@/constants/limits";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { useSession } from "@/hooks/useSession";
import { ColumnRolesField } from "@/screens/import/ColumnRolesField";
import { DateFormatField } from "@/screens/import/DateFormatField";
import { DecimalSeparatorField } from "@/screens/import/DecimalSeparatorField";
import { HeaderRowField } from "@/screens/import/HeaderRowField";
import { ImportLayout } from "@/screens/import/ImportLayout";
import { fetchDraft } from "@/screens/import/importRequests";
import { StepHeading } from "@/screens/import/StepHeading";
import { TrackerNameField } from "@/screens/import/TrackerNameField";
import type {
  ColumnRole,
  ImportDraft,
  ImportSettings,
} from "@/screens/import/types";

interface ColumnsStepProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onContinue: () => void;
  onBack: () => void;
}

export function ColumnsStep({
  draft,
  onChange,
  onContinue,
  onBack,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation(["import", "common"]);
  const { api } = useSession();
  const { formatNumber } = useFormatter();
  const getCountOptions = useCountOptions();
  const getErrorMessage = useErrorMessage();
  const { preview, settings, fileName } = draft;
  const [blocker] = preview.blockers;
  const hasRole = (role: ColumnRole) =>
    preview.columns.some((column) => column.role === role);

  const fetchChangedDraft = (changes: ImportSettings) =>
    fetchDraft(api, draft, { ...settings, ...changes });
  const changing = useMutation({ mutationFn: fetchChangedDraft });
  const fieldProps = {
    preview,
    disabled: changing.isPending,
    onChange: (changes: ImportSettings) =>
      changing.mutate(changes, { onSuccess: (changed) => onChange(changed) }),
  };

  const footer = (
    <>
      {changing.error && (
        <Banner tone="danger" message={getErrorMessage(changing.error)} />
      )}
      {blocker && !changing.error && (
        <Banner
          tone="warning"
          message={t(`blockers.${blocker}`, {
            maxEntries: formatNumber(LIMITS.importMaxRows),
            maxTrackers: LIMITS.trackersPerNest,
            maxSubjects: LIMITS.subjectsPerNest,
          })}
        />
      )}
      <Button
        label={t("common:continue")}
        busy={changing.isPending}
        disabled={blocker !== undefined}
        onPress={onContinue}
      />
    </>
  );
  return (
    <ImportLayout onBack={onBack} footer={footer}>
      <StepHeading
        step={2}
        title={t("columns.title")}
        message={t("columns.message", {
          fileName,
          ...getCountOptions(preview.rowCount),
        })}
      />
      <DecimalSeparatorField {...fieldProps} />
      {hasRole("date") && <DateFormatField {...fieldProps} />}
      <HeaderRowField {...fieldProps} />
      <ColumnRolesField {...fieldProps} />
      {!hasRole("tracker") && (
        <TrackerNameField
          {...fieldProps}
          trackerName={settings.trackerName ?? null}
          saveName={async (trackerName) =>
            onChange(await fetchChangedDraft({ trackerName }))
          }
        />
      )}
    </ImportLayout>
  );
}
