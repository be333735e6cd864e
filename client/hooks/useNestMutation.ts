import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { ApiClient } from "@/api/client";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";

/** A request that changes the current nest. It succeeds after the nest has synced, so lists already show the change. */
export function useNestMutation<Result, Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, engine } = useSession();
  const { nest } = useNest();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => engine.syncNest(nest.id),
  });
}
