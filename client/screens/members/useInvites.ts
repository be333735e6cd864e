import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Invite } from "@/api/types";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { getNestQueryKey } from "@/stores/queryClient";

export function useOpenInvites(): UseQueryResult<Invite[]> {
  const { api } = useSession();
  const { nest, metadataRevision } = useNest();
  return useQuery({
    // Accepting an invite increments the revision, so a used invite leaves the list with the next poll.
    queryKey: getNestQueryKey(nest.id, "invites", metadataRevision),
    queryFn: async () => {
      const { invites } = await api.get("/nests/{nestId}/invites", {
        path: { nestId: nest.id },
      });
      return invites;
    },
    placeholderData: keepPreviousData,
  });
}

export function useReloadInvites(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { nest } = useNest();
  return () =>
    queryClient.invalidateQueries({
      queryKey: getNestQueryKey(nest.id, "invites"),
    });
}
