import { createContext } from "react";
import type { StoreApi } from "zustand/vanilla";

import { useRequiredContext } from "@/hooks/contexts";
import type { LoggingState } from "@/stores/loggingStore";

export const LoggingContext = createContext<StoreApi<LoggingState> | null>(
  null,
);

export function useLoggingStore(): StoreApi<LoggingState> {
  return useRequiredContext(LoggingContext, "LoggingContext");
}
