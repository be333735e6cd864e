import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useEntryView } from "@/hooks/useEntries";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { getZonedDay } from "@/lib/time/zonedDays";
import type { ReportEntries } from "@/screens/reports/useReportEntries";

interface ReportLoadStateProps {
  state: Exclude<ReportEntries, { status: "ready" }>;
}

export function ReportLoadState({ state }: ReportLoadStateProps): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { formatDay, timeZone } = useFormatter();
  const getCountOptions = useCountOptions();
  const { completeFrom } = useEntryView();
  const getErrorMessage = useErrorMessage();

  if (state.status === "loading") {
    const { entryCount, fraction } = state.progress;
    return (
      <Card>
        <AppText variant="label">{t("loading.title")}</AppText>
        <ProgressBar label={t("loading.title")} progress={fraction} />
        <AppText variant="secondary" color="textSecondary">
          {t("loading.progress", getCountOptions(entryCount))}
        </AppText>
        <Button
          variant="outline"
          size="small"
          label={t("common:cancel")}
          onPress={state.cancel}
        />
      </Card>
    );
  }

  const retryAction = { label: t("common:retry"), onPress: state.retry };
  if (state.status === "cancelled") {
    return (
      <Banner
        title={t("cancelled.title")}
        message={t("cancelled.message")}
        action={retryAction}
      />
    );
  }
  if (hasErrorCode(state.error, "unreachable")) {
    const firstCompleteDay =
      getZonedDay(Date.parse(completeFrom), timeZone) + 1;
    return (
      <Banner
        tone="warning"
        icon={WifiOffIcon}
        title={t("offline.title")}
        message={t("offline.message", { date: formatDay(firstCompleteDay) })}
        action={retryAction}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(state.error)}
      action={retryAction}
    />
  );
}
