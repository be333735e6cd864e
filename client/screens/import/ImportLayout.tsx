import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { CloseHeader } from "@/components/CloseHeader";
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
  const { t } = useTranslation("import");
  const navigation = useNavigation();
  const header = onBack ? (
    <BackHeader title={t("title")} onBack={onBack} />
  ) : (
    <CloseHeader title={t("title")} onClose={navigation.goBack} />
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
