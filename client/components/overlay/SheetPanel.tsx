import { type ReactNode, type RefObject, useEffect, useRef } from "react";
import {
  Pressable,
  StyleSheet,
  type Text,
  useWindowDimensions,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetBody } from "@/components/overlay/SheetBody";
import { SheetDragArea } from "@/components/overlay/SheetDragArea";
import { SheetHeader } from "@/components/overlay/SheetHeader";
import { Toast } from "@/components/overlay/Toast";
import { useSheetStack } from "@/components/overlay/useSheetStack";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** An icon before the title. */
  leading?: ReactNode;
  /** For content that draws the title itself. The sheet then has no header. */
  contentTitleRef?: RefObject<Text | null>;
  /** A request from the close button, a drag, the backdrop or Android's back button. The owner may decline it. */
  onClose: () => void;
  /** Pinned below the scrolling content. Only the header then drags the sheet, since a form's inputs and date wheel take vertical drags. */
  footer?: ReactNode;
  /** Pass false for content that scrolls by itself, and pad that list with `useListPadding`. The sheet then takes its full height. */
  scrollable?: boolean;
  children: ReactNode;
}

const ENTER_DURATION_MS = 260;
const EXIT_DURATION_MS = 200;

export function SheetPanel({
  title,
  subtitle,
  leading,
  contentTitleRef,
  onClose,
  footer,
  scrollable = true,
  children,
}: SheetPanelProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerTitleRef = useRef<Text>(null);
  const isTopmost = useSheetStack(onClose, contentTitleRef ?? headerTitleRef);
  const dragOffset = useSharedValue(useWindowDimensions().height);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const bottomInset = insets.bottom + SPACING.xs;
  const heightStyle = scrollable ? styles.contentHeight : styles.fullHeight;

  // Not SlideInDown: it ends at the position measured on mount, which the keyboard of an auto-focused input then covers.
  useEffect(() => {
    dragOffset.set(withTiming(0, { duration: ENTER_DURATION_MS }));
  }, [dragOffset]);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        exiting={FadeOut.duration(EXIT_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.fullHeight}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <View style={styles.toastArea}>{isTopmost && <Toast />}</View>
        <Animated.View
          exiting={SlideOutDown.duration(EXIT_DURATION_MS)}
          style={heightStyle}
        >
          <Animated.View
            style={[
              styles.panel,
              heightStyle,
              {
                backgroundColor: colors.background,
                borderColor: colors.border,
              },
              dragStyle,
            ]}
          >
            <SheetDragArea offset={dragOffset} onClose={onClose}>
              <View
                style={[styles.handle, { backgroundColor: colors.border }]}
              />
              {!contentTitleRef && (
                <SheetHeader
                  title={title}
                  titleRef={headerTitleRef}
                  subtitle={subtitle}
                  leading={leading}
                  onClose={onClose}
                />
              )}
            </SheetDragArea>
            {scrollable ? (
              <SheetBody
                dragOffset={dragOffset}
                isDraggable={!footer}
                bottomInset={footer ? 0 : bottomInset}
                onClose={onClose}
              >
                {children}
              </SheetBody>
            ) : (
              <View style={styles.fullHeight}>{children}</View>
            )}
            {footer ? (
              <View style={[styles.footer, { marginBottom: bottomInset }]}>
                {footer}
              </View>
            ) : null}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  toastArea: {
    justifyContent: "flex-end",
    minHeight: SIZES.input + SPACING.sm,
    paddingBottom: SPACING.sm,
    pointerEvents: "box-none",
  },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  panel: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: RADII.pill,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
