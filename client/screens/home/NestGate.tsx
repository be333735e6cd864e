import type { ReactNode } from "react";

import { useSyncState } from "@/hooks/useSyncState";

interface NestGateProps {
  children: ReactNode;
}

/** Renders `children` once the current nest is loaded. */
export function NestGate({ children }: NestGateProps) {
  const isLoaded = useSyncState(
    ({ cachedNests, currentNestId }) =>
      currentNestId !== null && currentNestId in cachedNests,
  );
  return isLoaded ? children : null;
}
