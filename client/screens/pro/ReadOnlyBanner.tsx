import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNestAccess } from "@/hooks/useNestAccess";
import { LapseBanner } from "@/screens/pro/LapseBanner";

/** Renders nothing while the current nest is writable. */
export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation("pro");
  const { isOwner, isReadOnly } = useNestAccess();
  if (!isReadOnly) return null;
  return (
    <LapseBanner
      feature="readOnly"
      title={t("readOnly.title")}
      message={t(isOwner ? "readOnly.owner" : "readOnly.member")}
    />
  );
}
