import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { SectionLabel } from "@/components/SectionLabel";
import { useCountOptions } from "@/hooks/useCountOptions";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { useSyncState } from "@/hooks/useSyncState";
import type { ReportRow } from "@/lib/reports/reportRows";
import { ReportTable } from "@/screens/reports/ReportTable";

interface ReportPreviewProps {
  rows: readonly ReportRow[];
}

const PREVIEW_ROW_COUNT = 25;

export function ReportPreview({ rows }: ReportPreviewProps): ReactNode {
  const { t } = useTranslation("reports");
  const { formatDateTime } = useFormatter();
  const getCountOptions = useCountOptions();
  const { nest } = useNest();
  const now = useNow();
  const offlineSince = useSyncState((state) =>
    state.isOnline ? undefined : state.syncedAt[nest.id],
  );
  const omittedCount = rows.length - PREVIEW_ROW_COUNT;

  return (
    <>
      {offlineSince !== undefined && (
        <Banner
          icon={WifiOffIcon}
          message={t("offline.stale", {
            time: formatDateTime(offlineSince, now),
          })}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          illustration="report"
          title={t("empty.title")}
          message={t("empty.message")}
        />
      ) : (
        <>
          <SectionLabel>
            {t("preview", getCountOptions(rows.length))}
          </SectionLabel>
          <ReportTable rows={rows.slice(0, PREVIEW_ROW_COUNT)} />
        </>
      )}
      {omittedCount > 0 && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("moreEntries", getCountOptions(omittedCount))}
        </AppText>
      )}
    </>
  );
}
