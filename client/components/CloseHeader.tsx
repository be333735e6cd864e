import XIcon from "lucide-react-native/icons/x";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { Text } from "react-native";

import { HeaderBar } from "@/components/HeaderBar";
import { IconButton } from "@/components/IconButton";

interface CloseHeaderProps {
  title: string;
  titleRef?: Ref<Text>;
  onClose: () => void;
  trailing?: ReactNode;
}

export function CloseHeader({
  title,
  titleRef,
  onClose,
  trailing,
}: CloseHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar
      title={title}
      titleRef={titleRef}
      leading={<IconButton icon={XIcon} label={t("close")} onPress={onClose} />}
      trailing={trailing}
    />
  );
}
