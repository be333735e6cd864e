import { type ReactNode, useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";

import { PaywallContext, type PaywallState } from "@/hooks/usePaywall";
import { useServices } from "@/hooks/useServices";
import { useSessionState } from "@/hooks/useSession";

interface ProProviderProps {
  children: ReactNode;
}

/** Holds the action that opened the Paywall, and checks the user's plan at start, on resume and on reconnect. */
export function ProProvider({ children }: ProProviderProps): ReactNode {
  const { createBillingGateway, deviceEvents } = useServices();
  const { api, subscription } = useSessionState().session ?? {};
  const [store] = useState(() => createStore<PaywallState>(() => ({})));

  useEffect(() => {
    if (!api || !subscription) return;
    const gateway = createBillingGateway(api);
    const checkStatus = () => {
      if (deviceEvents.isForeground()) void subscription.checkStatus(gateway);
    };
    checkStatus();
    const unsubscribers = [
      deviceEvents.onForegroundChange(checkStatus),
      deviceEvents.onReconnect(checkStatus),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [api, subscription, createBillingGateway, deviceEvents]);

  return <PaywallContext value={store}>{children}</PaywallContext>;
}
