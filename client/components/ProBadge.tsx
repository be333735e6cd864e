import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";

export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t("pro")} tone="warning" />;
}
