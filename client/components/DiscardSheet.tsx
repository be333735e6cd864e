import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";

interface DiscardSheetProps {
  visible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before a form's input is discarded. */
export function DiscardSheet({
  visible,
  onDiscard,
  onCancel,
}: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={visible}
      intent="destructive"
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
