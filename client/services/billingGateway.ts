import type { ApiClient } from "@/api/client";
import type { Subscription } from "@/api/types";

export interface Plan {
  id: string;
  period: "month" | "year";
  /** Formatted by the store, in the user's currency. */
  price: string;
  terms: string;
}

export type PurchaseOutcome = "purchased" | "cancelled";

/** Every method rejects when the store or the server fails. */
export interface BillingGateway {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Subscription>;
  getStatus(): Promise<Subscription>;
}

/** Reads the status that the operator granted. It offers no plan, since no store is connected. */
export function createServerBillingGateway(api: ApiClient): BillingGateway {
  const getStatus = () => api.get("/me/subscription");
  return {
    getPlans: async () => [],
    async purchase(planId) {
      throw new Error(`planId=${planId} is unknown: no store is connected`);
    },
    restore: getStatus,
    getStatus,
  };
}
