import { useNavigation } from "@react-navigation/native";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppPressable } from "@/components/AppPressable";
import { ProBadge } from "@/components/ProBadge";
import { useNestAccess } from "@/hooks/useNestAccess";
import { joinLabels } from "@/lib/joinLabels";
import { ForecastNotice } from "@/screens/insights/ForecastNotice";

/** Only the owner's plan unlocks a nest, so only the owner is offered the Paywall. */
export function LockedForecast(): ReactNode {
  const { t } = useTranslation("insights");
  const navigation = useNavigation();
  const { isOwner } = useNestAccess();
  const title = t("forecast.lockedTitle");
  const message = t(
    isOwner ? "forecast.lockedForOwner" : "forecast.lockedForMember",
  );
  const notice = (
    <ForecastNotice
      icon={SparklesIcon}
      title={title}
      message={message}
      badge={<ProBadge />}
    />
  );
  if (!isOwner) return notice;
  return (
    <AppPressable
      label={joinLabels(title, message)}
      onPress={() => navigation.navigate("Paywall", { feature: "forecasts" })}
    >
      {notice}
    </AppPressable>
  );
}
