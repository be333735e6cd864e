import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import type { SharedValue } from "react-native-reanimated";

import { SheetDragArea } from "@/components/overlay/SheetDragArea";
import { SPACING } from "@/constants/theme";

interface SheetBodyProps {
  dragOffset: SharedValue<number>;
  /** Whether content that fits drags the sheet. */
  isDraggable: boolean;
  /** The height at the bottom that the system bar or the keyboard covers. */
  bottomInset: number;
  onClose: () => void;
  children: ReactNode;
}

/** Leaves room for a field's error below it. */
const FOCUS_CLEARANCE = 40;

/** Scrolls content that is taller than the sheet. */
export function SheetBody({
  dragOffset,
  isDraggable,
  bottomInset,
  onClose,
  children,
}: SheetBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // The sheet shrinks above the keyboard, which can leave the focused input out of view.
  const revealFocusedInput = useEffectEvent(() => {
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = Math.min(
            top,
            top + height + FOCUS_CLEARANCE + bottomInset - viewportHeight,
          );
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y) });
        },
      );
    }
  });

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () =>
      revealFocusedInput(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      alwaysBounceVertical={false}
      // The decimal keypad on iOS has no key that closes it.
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={(event) =>
        setViewportHeight(Math.ceil(event.nativeEvent.layout.height))
      }
      onContentSizeChange={(_width, height) =>
        setContentHeight(Math.floor(height))
      }
    >
      <SheetDragArea
        offset={dragOffset}
        enabled={isDraggable && contentHeight <= viewportHeight}
        onClose={onClose}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </SheetDragArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
