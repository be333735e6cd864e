import { useStore } from "zustand";

import {
  RuntimeContext,
  SessionContext,
  useRequiredContext,
} from "@/hooks/contexts";
import type {
  ActiveSession,
  AppRuntime,
  SessionState,
} from "@/stores/AppRuntime";

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, "RuntimeContext");
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().store);
}

/** For screens that exist only while a user is signed in. */
export function useSession(): ActiveSession {
  return useRequiredContext(SessionContext, "SessionContext");
}
