import { buildNest } from "@/testing/factories";

export const PRO_EXPIRY = "2099-03-01T12:00:00.000Z";
export const PAST_EXPIRY = "2026-02-01T12:00:00.000Z";

export function buildProNest(overrides = {}) {
  return buildNest({ proExpiresAt: PRO_EXPIRY, ...overrides });
}

export function grantPro(server) {
  server.updateSnapshot({
    nest: { ...server.snapshot.nest, proExpiresAt: PRO_EXPIRY },
  });
}

/** Services with a store that sells two plans. `overrides` replaces methods of its gateway. */
export function createStoreServices(server, overrides = {}) {
  return {
    createBillingGateway: (api) => ({
      getPlans: async () => [
        { id: "yearly", period: "year", price: "$20", terms: "Renews yearly." },
        {
          id: "monthly",
          period: "month",
          price: "$2",
          terms: "Renews monthly.",
        },
      ],
      purchase: async () => {
        grantPro(server);
        return "purchased";
      },
      restore: () => api.get("/me/subscription"),
      getStatus: () => api.get("/me/subscription"),
      ...overrides,
    }),
  };
}
