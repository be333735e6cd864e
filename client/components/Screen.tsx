import { type ReactNode, useState } from "react";
import {
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastOffset } from "@/components/overlay/useToastOffset";
import { SPACING } from "@/constants/theme";
import { useBottomInset, useListPadding } from "@/hooks/useBottomInset";
import { useTheme } from "@/hooks/useTheme";

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Pass false for content that scrolls by itself, and pad that list with `useListPadding`. */
  scrollable?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Leaves room for a field's error, or the button below it, between the cursor and the keyboard. */
const KEYBOARD_CLEARANCE = 88;

export function Screen({
  header,
  footer,
  floatingButton,
  scrollable = true,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const listPadding = useListPadding({
    hasFloatingButton: Boolean(floatingButton),
  });
  const [footerHeight, setFooterHeight] = useState(0);
  // Above the "+" button, so that a second press of it never lands on Undo.
  useToastOffset(
    footer ? bottomInset + footerHeight : listPadding.paddingBottom,
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {header}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            listPadding,
            Boolean(footer) && styles.contentAboveFooter,
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{
            backgroundColor: colors.background,
            paddingBottom: bottomInset,
          }}
        >
          <View
            style={styles.footer}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {floatingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
  contentAboveFooter: { paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
