import { Portal } from "@gorhom/portal";
import { Fragment, type ReactNode, useEffect, useId } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";

interface OverlayPortalProps {
  /** Announced when the overlay opens, and when it changes. */
  title: string;
  children: ReactNode;
}

/** Draws `children` above the navigator, except while another screen covers the one that declares them. */
export function OverlayPortal({
  title,
  children,
}: OverlayPortalProps): ReactNode {
  // The portal host renders its nodes as an array, so stacked overlays need keys to keep their state.
  const key = useId();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);

  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(title);
  }, [isFocused, title]);

  if (!isFocused) return null;
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
}
