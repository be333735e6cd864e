import { useNavigation } from "@react-navigation/native";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HeaderBar } from "@/components/HeaderBar";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";

interface ImportLayoutProps {
  /** Without it, the header's button closes the screen. */
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportLayout({
  onBack,
  footer,
  children,
}: ImportLayoutProps): ReactNode {
  const { t } = useTranslation(["import", "common"]);
  const navigation = useNavigation();
  const leading = (
    <IconButton
      icon={onBack ? ChevronLeftIcon : XIcon}
      label={t(onBack ? "common:back" : "common:close")}
      onPress={onBack ?? navigation.goBack}
    />
  );
  return (
    <Screen
      header={<HeaderBar title={t("title")} leading={leading} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
