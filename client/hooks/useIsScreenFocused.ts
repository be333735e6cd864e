import { NavigationContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";

/** Like `useIsFocused`, but also usable outside a screen or a navigation container, where it returns true. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const removeFocusListener = navigation?.addListener("focus", onChange);
    const removeBlurListener = navigation?.addListener("blur", onChange);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  return useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
}
