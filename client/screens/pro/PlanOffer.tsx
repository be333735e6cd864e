import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { OptionCard } from "@/components/OptionCard";
import { SPACING } from "@/constants/theme";
import { CheckoutNotice } from "@/screens/pro/CheckoutNotice";
import { PaywallLayout } from "@/screens/pro/PaywallLayout";
import type { Checkout } from "@/screens/pro/useCheckout";
import type { Plan } from "@/services/billingGateway";

interface PlanOfferProps {
  title: string;
  message: string;
  plans: readonly Plan[];
  defaultPlanId: string;
  checkout: Checkout;
}

export function PlanOffer({
  plans,
  defaultPlanId,
  checkout: { pendingType, outcome, sendRequest },
  ...heading
}: PlanOfferProps): ReactNode {
  const { t } = useTranslation("pro");
  const [planId, setPlanId] = useState(defaultPlanId);

  const footer = (
    <>
      <CheckoutNotice outcome={outcome} />
      <Button
        label={t("plans.purchase")}
        busy={pendingType === "purchase"}
        disabled={pendingType === "restore" || outcome === "unconfirmed"}
        onPress={() => sendRequest({ type: "purchase", planId })}
      />
      <Button
        variant="text"
        size="small"
        label={t("plans.restore")}
        busy={pendingType === "restore"}
        disabled={pendingType === "purchase"}
        onPress={() => sendRequest({ type: "restore" })}
      />
    </>
  );

  return (
    <PaywallLayout {...heading} footer={footer}>
      <View
        role="radiogroup"
        aria-label={t("plans.title")}
        style={styles.plans}
      >
        {plans.map(({ id, period, price, terms }) => (
          <OptionCard
            key={id}
            title={t(`plans.${period}`, { price })}
            description={terms}
            selected={id === planId}
            disabled={pendingType !== undefined}
            onPress={() => setPlanId(id)}
          />
        ))}
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});
