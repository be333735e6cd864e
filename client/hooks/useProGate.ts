import { useNest } from "@/hooks/useNest";
import { usePaywall } from "@/hooks/usePaywall";
import { useRuntime, useSession } from "@/hooks/useSession";
import { canUseProFeatures } from "@/lib/subscription";
import type { ProFeature } from "@/navigation/types";

/** Returns the function that runs `action` at once if the current nest has Pro, and otherwise after a purchase on the Paywall. */
export function useProGate(): (
  feature: ProFeature,
  action: () => void,
) => void {
  const { nest } = useNest();
  const { user, subscription } = useSession();
  const { clock } = useRuntime();
  const openPaywall = usePaywall();
  return (feature, action) => {
    const state = subscription.store.getState();
    if (canUseProFeatures(nest, user.id, state, clock.getNow())) action();
    else openPaywall(feature, action);
  };
}
