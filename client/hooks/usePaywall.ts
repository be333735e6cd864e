import { useNavigation } from "@react-navigation/native";
import { createContext } from "react";
import type { StoreApi } from "zustand/vanilla";

import { useRequiredContext } from "@/hooks/contexts";
import type { ProFeature } from "@/navigation/types";

/** Outside the route's parameters, which must be serializable. */
export interface PaywallState {
  continueAction?: () => void;
}

export const PaywallContext = createContext<StoreApi<PaywallState> | null>(
  null,
);

export function usePaywallStore(): StoreApi<PaywallState> {
  return useRequiredContext(PaywallContext, "PaywallContext");
}

/** Returns the function that opens the Paywall. `continueAction` runs after it has closed, if the user then has Pro. */
export function usePaywall(): (
  feature: ProFeature,
  continueAction?: () => void,
) => void {
  const navigation = useNavigation();
  const store = usePaywallStore();
  return (feature, continueAction) => {
    store.setState({ continueAction });
    navigation.navigate("Paywall", { feature });
  };
}
