import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HeaderBar } from "@/components/HeaderBar";
import { IconButton } from "@/components/IconButton";

interface BackHeaderProps {
  title?: string;
  onBack: () => void;
  trailing?: ReactNode;
}

export function BackHeader({
  title,
  onBack,
  trailing,
}: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar
      title={title}
      leading={
        <IconButton icon={ChevronLeftIcon} label={t("back")} onPress={onBack} />
      }
      trailing={trailing}
    />
  );
}
