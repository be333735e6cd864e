import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useCloseScreen } from "@/hooks/useCloseScreen";
import { usePaywallStore } from "@/hooks/usePaywall";
import { useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import type { BillingGateway } from "@/services/billingGateway";

/** `continue` is for a user who already has Pro. */
type CheckoutRequest =
  { type: "purchase"; planId: string } | { type: "restore" | "continue" };

type CheckoutOutcome =
  | "activated"
  | "cancelled"
  | "unconfirmed"
  | "nothingToRestore"
  | "purchaseFailed"
  | "restoreFailed";

export interface Checkout {
  /** The request in progress. One that has activated Pro stays here while the Paywall closes. */
  pendingType: CheckoutRequest["type"] | undefined;
  outcome: CheckoutOutcome | undefined;
  sendRequest: (request: CheckoutRequest) => void;
}

/** Once the user has Pro, closes the Paywall and continues the action that opened it. */
export function useCheckout(gateway: BillingGateway): Checkout {
  const { t } = useTranslation("pro");
  const { engine, subscription } = useSession();
  const { showToast } = useToast();
  const paywallStore = usePaywallStore();
  const closeScreen = useCloseScreen();

  useEffect(
    () => () => paywallStore.setState({ continueAction: undefined }),
    [paywallStore],
  );

  async function purchasePlan(planId: string): Promise<CheckoutOutcome> {
    if ((await gateway.purchase(planId)) === "cancelled") return "cancelled";
    const status = await subscription.checkStatus(gateway);
    return status?.isPro ? "activated" : "unconfirmed";
  }

  async function restorePlan(): Promise<CheckoutOutcome> {
    const status = await gateway.restore();
    await subscription.recordStatus(status);
    return status.isPro ? "activated" : "nothingToRestore";
  }

  async function runRequest(
    request: CheckoutRequest,
  ): Promise<CheckoutOutcome> {
    switch (request.type) {
      case "purchase":
        return purchasePlan(request.planId).catch(() => "purchaseFailed");
      case "restore":
        return restorePlan().catch(() => "restoreFailed");
      case "continue":
        return "activated";
    }
  }

  const { mutate, data, variables, isPending } = useMutation({
    mutationFn: runRequest,
    // The nests carry their owner's plan, and the continued action reads it there.
    onSuccess: (outcome) => outcome === "activated" && engine.syncAllNests(),
  });

  function handleOutcome(outcome: CheckoutOutcome): void {
    if (outcome !== "activated") return;
    const { continueAction } = paywallStore.getState();
    closeScreen();
    showToast({ message: t("outcome.activated") });
    continueAction?.();
  }

  return {
    pendingType: isPending || data === "activated" ? variables.type : undefined,
    outcome: data,
    sendRequest: (request) => mutate(request, { onSuccess: handleOutcome }),
  };
}
