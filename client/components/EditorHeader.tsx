import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CloseHeader } from "@/components/CloseHeader";

interface EditorHeaderProps {
  title: string;
  onClose: () => void;
  onSave: () => void;
  saveLabel?: string;
  isSaving?: boolean;
}

export function EditorHeader({
  title,
  onClose,
  onSave,
  saveLabel,
  isSaving,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CloseHeader
      title={title}
      onClose={onClose}
      trailing={
        <Button
          size="small"
          label={saveLabel ?? t("save")}
          onPress={onSave}
          busy={isSaving}
        />
      }
    />
  );
}
