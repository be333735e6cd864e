import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";

export type EntryStatus = "pending" | "failed" | "duplicate";

interface EntryStatusBadgeProps {
  status: EntryStatus;
}

const BADGE_PROPS = {
  pending: { tone: "warning", icon: CloudOffIcon },
  failed: { tone: "danger", icon: CircleAlertIcon },
  duplicate: { tone: "neutral", icon: CopyIcon },
} as const;

export function EntryStatusBadge({ status }: EntryStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`entryStatus.${status}`)} {...BADGE_PROPS[status]} />;
}
