import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { GuestLink } from "@/api/types";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { getNestQueryKey } from "@/stores/queryClient";

function useQueryKey(): unknown[] {
  return getNestQueryKey(useNest().nest.id, "guestLinks");
}

/** Newest first, including expired and revoked links. */
export function useGuestLinks(): UseQueryResult<GuestLink[]> {
  const { api } = useSession();
  const { nest } = useNest();
  return useQuery({
    queryKey: useQueryKey(),
    queryFn: async () => {
      const { guestLinks } = await api.get("/nests/{nestId}/guest-links", {
        path: { nestId: nest.id },
      });
      return guestLinks;
    },
  });
}

export function useReloadGuestLinks(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useQueryKey();
  return () => queryClient.invalidateQueries({ queryKey });
}
