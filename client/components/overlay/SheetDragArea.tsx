import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SPRING } from "@/constants/theme";

interface SheetDragAreaProps {
  offset: SharedValue<number>;
  enabled?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const CLOSE_DISTANCE = 100;
/** In points per second. */
const CLOSE_VELOCITY = 800;

export function SheetDragArea({
  offset,
  enabled = true,
  onClose,
  children,
}: SheetDragAreaProps): ReactNode {
  const gesture = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetY(10)
    .failOffsetX([-20, 20])
    .onUpdate((event) => {
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      // The owner may decline the request, so the sheet returns until it is unmounted.
      offset.set(withSpring(0, SPRING));
    });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
