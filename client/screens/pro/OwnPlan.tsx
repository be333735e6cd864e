import { useQuery } from "@tanstack/react-query";
import CheckIcon from "lucide-react-native/icons/check";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/components/Button";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { isCacheExpired, isUserPro } from "@/lib/subscription";
import type { ProFeature } from "@/navigation/types";
import { CheckoutNotice } from "@/screens/pro/CheckoutNotice";
import { PaywallLayout } from "@/screens/pro/PaywallLayout";
import { PlanOffer } from "@/screens/pro/PlanOffer";
import { PlanSkeleton } from "@/screens/pro/PlanSkeleton";
import { useCheckout } from "@/screens/pro/useCheckout";

interface OwnPlanProps {
  feature: ProFeature | undefined;
  /** Says which nests the plan covers. */
  coverage: string;
}

export function OwnPlan({ feature, coverage }: OwnPlanProps): ReactNode {
  const { t } = useTranslation(["pro", "common"]);
  const { formatDate } = useFormatter();
  const { api, user, subscription } = useSession();
  const gateway = useServices().createBillingGateway(api);
  const state = useStore(subscription.store);
  const now = useNow();
  const checkout = useCheckout(gateway);
  const plans = useQuery({
    queryKey: ["plans"],
    queryFn: async () => {
      await subscription.checkStatus(gateway);
      return gateway.getPlans();
    },
    gcTime: 0,
  });

  const { pendingType, outcome, sendRequest } = checkout;
  const title = t(`headline.${feature ?? "general"}`);
  const expiresAt = state.cached?.expiresAt;
  const date = expiresAt && formatDate(Date.parse(expiresAt));
  const isBuying = pendingType === "purchase" || pendingType === "restore";

  if (plans.isPending) return <PlanSkeleton title={title} message={coverage} />;

  if (isUserPro(state, now) && !isBuying) {
    return (
      <PaywallLayout
        icon={CheckIcon}
        title={t("active.title")}
        message={date ? `${t("active.until", { date })} ${coverage}` : coverage}
        footer={
          feature && (
            <Button
              label={t("common:continue")}
              busy={pendingType === "continue"}
              onPress={() => sendRequest({ type: "continue" })}
            />
          )
        }
      />
    );
  }

  if (plans.isError || (state.isUnreachable && !isBuying && !outcome)) {
    const isPaused = state.cached?.isPro && isCacheExpired(state, now);
    return (
      <PaywallLayout
        icon={CloudOffIcon}
        title={t("unreachable.title")}
        message={t(isPaused ? "unreachable.overdue" : "unreachable.message")}
        footer={
          <Button
            label={t("common:retry")}
            busy={plans.isFetching}
            onPress={() => void plans.refetch()}
          />
        }
      />
    );
  }

  const [firstPlan] = plans.data;
  if (!firstPlan) {
    return (
      <PaywallLayout
        title={t("noPlans.title")}
        message={t("noPlans.message", { account: user.email ?? user.id })}
        footer={
          <>
            <CheckoutNotice outcome={outcome} />
            <Button
              label={t("noPlans.checkAgain")}
              busy={pendingType === "restore"}
              onPress={() => sendRequest({ type: "restore" })}
            />
          </>
        }
      />
    );
  }

  const hasLapsed = date && !state.cached?.isPro;
  return (
    <PlanOffer
      title={title}
      message={hasLapsed ? t("lapsed", { date }) : coverage}
      plans={plans.data}
      defaultPlanId={firstPlan.id}
      checkout={checkout}
    />
  );
}
