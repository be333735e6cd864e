import { useRuntime } from "@/hooks/useSession";
import { tolerateFailure } from "@/sync/tolerateFailure";

/** Returns the function that ends the session, if there is one. It does not wait for the server, so it works offline. */
export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  return async () => {
    const { session } = runtime.store.getState();
    if (!session) return;
    await tolerateFailure("clear the session", runtime.signOut());
    void tolerateFailure(
      "revoke the session",
      session.api.delete("/auth/session"),
    );
  };
}
