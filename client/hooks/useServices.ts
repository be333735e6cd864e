import { ServicesContext, useRequiredContext } from "@/hooks/contexts";
import type { Services } from "@/services/types";

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
