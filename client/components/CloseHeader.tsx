import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HeaderBar } from "@/components/HeaderBar";
import { IconButton } from "@/components/IconButton";

interface CloseHeaderProps {
  title: string;
  onClose: () => void;
  trailing?: ReactNode;
}

export function CloseHeader({
  title,
  onClose,
  trailing,
}: CloseHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar
      title={title}
      leading={<IconButton icon={XIcon} label={t("close")} onPress={onClose} />}
      trailing={trailing}
    />
  );
}
