import { type ReactNode, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  ActiveToastContext,
  ToastClearanceContext,
} from "@/components/overlay/overlayContexts";
import { Toast } from "@/components/overlay/Toast";
import { SIZES, SPACING } from "@/constants/theme";

interface ScreenLayerProps {
  isCoveredBySheet: boolean;
  children: ReactNode;
}

/** Clears the tab bar, and a pinned footer with one button. */
const TOAST_OFFSET = SIZES.button + SPACING.xxl;

/** Holds the screens and their toast. While a sheet is open, that sheet draws the toast instead. */
export function ScreenLayer({
  isCoveredBySheet,
  children,
}: ScreenLayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState<number>(SIZES.input);
  const hasToast = use(ActiveToastContext) !== null && !isCoveredBySheet;
  const bottom = insets.bottom + TOAST_OFFSET;
  return (
    // Not collapsable: otherwise a change of aria-hidden would reparent the native screens.
    <View
      collapsable={false}
      aria-hidden={isCoveredBySheet}
      style={styles.layer}
    >
      <ToastClearanceContext
        value={hasToast ? bottom + toastHeight + SPACING.md : 0}
      >
        {children}
      </ToastClearanceContext>
      {hasToast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
          style={[styles.toast, { bottom }]}
        >
          <Toast />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  toast: { position: "absolute", left: 0, right: 0 },
});
