import { NestContext, useRequiredContext } from "@/hooks/contexts";
import type { NestView } from "@/stores/nestView";

/** The current nest, for screens inside `NestGate` and their sheets. */
export function useNest(): NestView {
  return useRequiredContext(NestContext, "NestContext");
}
