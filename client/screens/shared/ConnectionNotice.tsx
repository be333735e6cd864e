import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { STALE_AFTER_MS } from "@/constants/timing";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { useSyncState } from "@/hooks/useSyncState";

/** Says when the data is old, so that a missing entry does not read as "nobody did it". */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation("home");
  const { formatRelativeTime } = useFormatter();
  const { nest } = useNest();
  const now = useNow();
  const isOnline = useSyncState((state) => state.isOnline);
  const staleSince = useSyncState(({ syncedAt }) => {
    const time = syncedAt[nest.id];
    return time !== undefined && now - time > STALE_AFTER_MS ? time : null;
  });

  if (staleSince === null) {
    return isOnline ? null : (
      <Banner icon={CloudOffIcon} message={t("connection.offline")} />
    );
  }
  const relativeTime = formatRelativeTime(staleSince, now);
  return isOnline ? (
    <Banner
      icon={RefreshCwIcon}
      message={t("connection.updating", { relativeTime })}
    />
  ) : (
    <Banner
      tone="warning"
      icon={CloudOffIcon}
      title={t("connection.staleTitle", { relativeTime })}
      message={t("connection.staleMessage")}
    />
  );
}
