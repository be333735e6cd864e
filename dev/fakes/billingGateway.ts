import type { ApiClient } from "@/api/client";
import { DAY_MS } from "@/lib/time/durations";
import type { BillingGateway, Plan } from "@/services/billingGateway";

import { type DevSettings, useDevSettings } from "../devSettings";

const PLANS: Plan[] = [
  {
    id: "pro-yearly",
    period: "year",
    price: "$24.99",
    terms: "Renews every year until you cancel.",
  },
  {
    id: "pro-monthly",
    period: "month",
    price: "$2.99",
    terms: "Renews every month until you cancel.",
  },
];
const DURATION_MS_BY_PERIOD = { month: 30 * DAY_MS, year: 365 * DAY_MS };

function throwIfResultIs(...results: DevSettings["billingResult"][]): void {
  const { billingResult } = useDevSettings.getState();
  if (results.includes(billingResult)) {
    throw new Error(`the fake store has billingResult=${billingResult}`);
  }
}

/** A store whose outcome is a dev setting. `setProExpiry` stands in for its notice to the server. */
export function createFakeBillingGateway(
  api: ApiClient,
  setProExpiry: (expiresAt: string) => Promise<void>,
): BillingGateway {
  function grantPro(period: Plan["period"]): Promise<void> {
    const expiryTime = Date.now() + DURATION_MS_BY_PERIOD[period];
    return setProExpiry(new Date(expiryTime).toISOString());
  }

  return {
    async getPlans() {
      throwIfResultIs("unreachable");
      return useDevSettings.getState().storePlans === "none" ? [] : PLANS;
    },
    async purchase(planId) {
      throwIfResultIs("unreachable", "failure");
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`planId=${planId} is unknown`);
      if (useDevSettings.getState().billingResult === "cancellation") {
        return "cancelled";
      }
      await grantPro(plan.period);
      return "purchased";
    },
    async restore() {
      throwIfResultIs("unreachable", "failure");
      if (useDevSettings.getState().storePurchase === "restorable") {
        await grantPro("year");
      }
      return api.get("/me/subscription");
    },
    async getStatus() {
      throwIfResultIs("unreachable");
      return api.get("/me/subscription");
    },
  };
}
