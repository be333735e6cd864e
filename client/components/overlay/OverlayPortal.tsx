import { Portal } from "@gorhom/portal";
import { Fragment, type ReactNode, useEffect, useId, useRef } from "react";
import { Keyboard } from "react-native";

import { useIsScreenFocused } from "@/hooks/useIsScreenFocused";
import { useServices } from "@/hooks/useServices";

interface OverlayPortalProps {
  /** Announced when it changes. */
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
  const { accessibility } = useServices();
  const previousTitle = useRef(title);

  useEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);

  useEffect(() => {
    if (isFocused && title !== previousTitle.current)
      accessibility.announceMessage(title);
    previousTitle.current = title;
  }, [accessibility, isFocused, title]);

  if (!isFocused) return null;
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
}
