import { type ReactNode, useRef } from "react";
import { StyleSheet, type Text, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CloseHeader } from "@/components/CloseHeader";
import { OverlayPortal } from "@/components/overlay/OverlayPortal";
import { Toast } from "@/components/overlay/Toast";
import { useSheetStack } from "@/components/overlay/useSheetStack";
import { ThemeProvider } from "@/components/ThemeProvider";
import { SIZES, THEMES } from "@/constants/theme";

interface FullScreenOverlayProps {
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

const FADE_DURATION_MS = 160;

function OverlayPanel({
  title,
  headerAction,
  onClose,
  children,
}: FullScreenOverlayProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const titleRef = useRef<Text>(null);
  const isTopmost = useSheetStack(onClose, titleRef);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[
        StyleSheet.absoluteFill,
        styles.panel,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <CloseHeader
        title={title}
        titleRef={titleRef}
        onClose={onClose}
        trailing={headerAction}
      />
      {children}
      <View style={[styles.toast, { top: top + SIZES.header }]}>
        {isTopmost && <Toast />}
      </View>
    </Animated.View>
  );
}

/** A dark layer above the screens and any open sheet, in both themes. */
export function FullScreenOverlay(props: FullScreenOverlayProps): ReactNode {
  return (
    <OverlayPortal title={props.title}>
      <ThemeProvider preference="dark">
        <OverlayPanel {...props} />
      </ThemeProvider>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: THEMES.dark.colors.background },
  toast: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
