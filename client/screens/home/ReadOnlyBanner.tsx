import { useNavigation } from "@react-navigation/native";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useNestAccess } from "@/hooks/useNestAccess";

export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation("logging");
  const navigation = useNavigation();
  const { isReadOnly } = useNestAccess();
  if (!isReadOnly) return null;

  return (
    <Banner
      tone="warning"
      icon={LockIcon}
      message={t("readOnly.message")}
      action={{
        label: t("readOnly.action"),
        onPress: () => navigation.navigate("Paywall", { feature: "nests" }),
      }}
    />
  );
}
