import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Schemas } from "@/api/types";
import { useRuntime } from "@/hooks/useSession";
import { useSignOut } from "@/hooks/useSignOut";

/** Mails a sign-in link and code to the address that is passed to `mutate`. */
export function useSignInMail(): UseMutationResult<unknown, Error, string> {
  const { publicApi } = useRuntime();
  return useMutation({
    mutationFn: (email: string) =>
      publicApi.post("/auth/magic-link", { body: { email } }),
  });
}

/** Exchanges a link's token or a code for a session. A current session ends only once that has succeeded. */
export function useSignIn(): UseMutationResult<
  void,
  Error,
  Schemas["SignInCredentials"]
> {
  const runtime = useRuntime();
  const signOut = useSignOut();
  return useMutation({
    mutationFn: async (body: Schemas["SignInCredentials"]) => {
      const session = await runtime.publicApi.post("/auth/verify", { body });
      await signOut();
      await runtime.signIn(session);
    },
  });
}
