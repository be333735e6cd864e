import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { FormatterProvider } from "@/components/FormatterProvider";
import { NestContext, SessionContext } from "@/hooks/contexts";
import { useServices } from "@/hooks/useServices";
import { useSessionState } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import { useLastDefined } from "@/providers/useLastDefined";
import { selectNestView } from "@/stores/nestView";
import { createQueryClient, getNestQueryKey } from "@/stores/queryClient";
import { subscribeToLostNests } from "@/stores/subscribeToLostNests";
import { startPolling } from "@/sync/startPolling";

interface SessionProviderProps {
  children: ReactNode;
}

/**
 * Provides the session and the current nest, and polls while a user is signed in. Both
 * contexts keep their last value, since a closing screen or sheet renders after it is gone.
 */
export function SessionProvider({ children }: SessionProviderProps): ReactNode {
  const { deviceEvents } = useServices();
  const { session } = useSessionState();
  const nestView = useSyncState((state) =>
    state.currentNestId ? selectNestView(state, state.currentNestId) : null,
  );
  const lastSession = useLastDefined(session);
  const lastNestView = useLastDefined(nestView);
  const [queryClient] = useState(createQueryClient);
  const engine = session?.engine;

  useEffect(() => {
    if (!engine) return;
    const stopPolling = startPolling(engine, deviceEvents);
    const unsubscribe = subscribeToLostNests(engine, (nestId) =>
      queryClient.removeQueries({ queryKey: getNestQueryKey(nestId) }),
    );
    return () => {
      stopPolling();
      unsubscribe();
      queryClient.clear();
    };
  }, [engine, deviceEvents, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={lastSession}>
        <NestContext value={lastNestView}>
          <FormatterProvider timeZone={nestView?.nest.timezone}>
            {children}
          </FormatterProvider>
        </NestContext>
      </SessionContext>
    </QueryClientProvider>
  );
}
