import { type ReactNode, useEffect, useState } from "react";

import { LoggingContext } from "@/hooks/useLoggingStore";
import { useSyncState } from "@/hooks/useSyncState";
import { createLoggingStore } from "@/stores/loggingStore";

interface LoggingProviderProps {
  children: ReactNode;
}

/** Holds which logging sheet is open, so that any screen can open one. Leaving the nest closes it. */
export function LoggingProvider({ children }: LoggingProviderProps): ReactNode {
  const [store] = useState(createLoggingStore);
  const currentNestId = useSyncState((state) => state.currentNestId);

  useEffect(
    () => () => store.setState({ sheet: null }),
    [store, currentNestId],
  );

  return <LoggingContext value={store}>{children}</LoggingContext>;
}
