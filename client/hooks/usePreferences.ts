import { useStore } from "zustand";

import { PreferencesContext, useRequiredContext } from "@/hooks/contexts";
import type { Preferences } from "@/stores/preferencesStore";

export function usePreferences(): [
  Preferences,
  (changes: Partial<Preferences>) => void,
] {
  const store = useRequiredContext(PreferencesContext, "PreferencesContext");
  return [useStore(store), store.setState];
}
