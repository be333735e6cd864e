import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useNestAccess } from "@/hooks/useNestAccess";
import { usePaywall } from "@/hooks/usePaywall";
import type { ProFeature } from "@/navigation/types";

interface LapseBannerProps {
  feature: ProFeature;
  title: string;
  message: string;
}

/** Explains what has stopped without Pro, and leads to the Paywall. */
export function LapseBanner({ feature, ...text }: LapseBannerProps): ReactNode {
  const { t } = useTranslation("pro");
  const { isOwner } = useNestAccess();
  const openPaywall = usePaywall();
  return (
    <Banner
      {...text}
      tone="warning"
      icon={LockIcon}
      action={{
        label: t(isOwner ? "renew" : "learnMore"),
        onPress: () => openPaywall(feature),
      }}
    />
  );
}
