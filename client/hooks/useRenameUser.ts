import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useRuntime, useSession } from "@/hooks/useSession";

export function useRenameUser(): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  const { api, engine } = useSession();
  return useMutation({
    mutationFn: async (displayName: string) => {
      await runtime.updateUser(
        await api.patch("/me", { body: { displayName } }),
      );
      void engine.syncAllNests();
    },
  });
}
