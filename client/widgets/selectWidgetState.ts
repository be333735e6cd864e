import { buildWidgetSnapshot } from "@/lib/widgets/snapshot";
import type { WidgetState } from "@/lib/widgets/types";
import type { SessionState } from "@/stores/AppRuntime";
import { selectEntryView, selectNestView } from "@/stores/nestView";

/** The state of the current nest, with the outbox applied. */
export function selectWidgetState(
  { status, session }: SessionState,
  apiUrl: string,
): WidgetState {
  if (!session)
    return { status: status === "expired" ? "sessionExpired" : "signedOut" };

  const syncState = session.engine.store.getState();
  const nestId = syncState.currentNestId;
  if (nestId === null) return { status: "notSetUp" };
  const nestView = selectNestView(syncState, nestId);
  const entryView = selectEntryView(syncState, nestId);
  const updatedAt = syncState.syncedAt[nestId];
  if (!nestView || !entryView || updatedAt === undefined)
    return { status: "notSetUp" };

  return {
    status: "ready",
    snapshot: buildWidgetSnapshot({
      ...nestView,
      apiUrl,
      updatedAt,
      user: session.user,
      entries: entryView.entries,
    }),
  };
}
