import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { HeaderBar } from "@/components/HeaderBar";
import { IconButton } from "@/components/IconButton";

interface EditorHeaderProps {
  title: string;
  onClose: () => void;
  onSave: () => void;
  saveLabel?: string;
  isSaving?: boolean;
  canSave?: boolean;
}

export function EditorHeader({
  title,
  onClose,
  onSave,
  saveLabel,
  isSaving,
  canSave = true,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar
      title={title}
      leading={<IconButton icon={XIcon} label={t("close")} onPress={onClose} />}
      trailing={
        <Button
          size="small"
          label={saveLabel ?? t("save")}
          onPress={onSave}
          busy={isSaving}
          disabled={!canSave}
        />
      }
    />
  );
}
