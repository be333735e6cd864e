import CompassIcon from "lucide-react-native/icons/compass";
import HousePlusIcon from "lucide-react-native/icons/house-plus";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { OptionCard } from "@/components/OptionCard";
import { useOpenPendingInvite } from "@/hooks/usePendingInvite";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/types";
import { OnboardingStep } from "@/screens/onboarding/OnboardingStep";

export function StartScreen({ navigation }: ScreenProps<"Start">): ReactNode {
  const { t } = useTranslation(["onboarding", "account"]);
  const { user } = useSession();
  useOpenPendingInvite();

  return (
    <OnboardingStep
      step="nest"
      illustration="subjects"
      title={t("start.title", { name: user.displayName })}
      message={t("start.message")}
      headerAction={
        <IconButton
          icon={UserIcon}
          label={t("account:title")}
          onPress={() => navigation.navigate("Account")}
        />
      }
    >
      <OptionCard
        icon={HousePlusIcon}
        title={t("start.create")}
        description={t("start.createHint")}
        onPress={() => navigation.navigate("CreateNest")}
      />
      <OptionCard
        icon={KeyRoundIcon}
        title={t("start.join")}
        description={t("start.joinHint")}
        onPress={() => navigation.navigate("JoinNest")}
      />
      <OptionCard
        icon={CompassIcon}
        title={t("tour")}
        description={t("start.tourHint")}
        onPress={() => navigation.navigate("Tour")}
      />
    </OnboardingStep>
  );
}
