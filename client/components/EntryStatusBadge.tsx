import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";

export type EntryStatus = "pending" | "failed" | "duplicate";

interface EntryStatusBadgeProps {
  status: EntryStatus;
}

const BADGE_PROPS = {
  pending: { tone: "warning", icon: CloudOff },
  failed: { tone: "danger", icon: CircleAlert },
  duplicate: { tone: "neutral", icon: Copy },
} as const;

export function EntryStatusBadge({ status }: EntryStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`entryStatus.${status}`)} {...BADGE_PROPS[status]} />;
}
