import { type ReactNode, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  ActiveToastContext,
  SetToastOffsetContext,
} from "@/components/overlay/overlayContexts";
import { Toast } from "@/components/overlay/Toast";

interface ScreenLayerProps {
  isCoveredBySheet: boolean;
  children: ReactNode;
}

/** Holds the screens and their toast. While a sheet is open, that sheet draws the toast instead. */
export function ScreenLayer({
  isCoveredBySheet,
  children,
}: ScreenLayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [bottom, setBottom] = useState(0);
  const hasToast = use(ActiveToastContext) !== null && !isCoveredBySheet;
  return (
    // Not collapsable: otherwise a change of aria-hidden would reparent the native screens.
    <View
      collapsable={false}
      aria-hidden={isCoveredBySheet}
      style={styles.layer}
    >
      <SetToastOffsetContext value={setBottom}>
        {children}
      </SetToastOffsetContext>
      {hasToast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          testID="toast-anchor"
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
