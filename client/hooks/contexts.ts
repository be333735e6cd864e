import { createContext, use, type Context } from "react";
import type { StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/types";
import type { ActiveSession, AppRuntime } from "@/stores/AppRuntime";
import type { NestView } from "@/stores/nestView";
import type { Preferences } from "@/stores/preferencesStore";

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<AppRuntime | null>(null);
export const PreferencesContext = createContext<StoreApi<Preferences> | null>(
  null,
);
export const SessionContext = createContext<ActiveSession | null>(null);
export const NestContext = createContext<NestView | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  name: string,
): Value {
  const value = use(context);
  if (value === null)
    throw new Error(`${name} has no value in this part of the tree`);
  return value;
}
