import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { ChartTooltip } from "@/components/charts/ChartTooltip";
import { useChartScale } from "@/components/charts/useChartScale";

/** Lengths and coordinates are in chart units. */
interface ChartFrameProps {
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  itemCount: number;
  describeItem: (index: number) => string;
  /** Returns the index of the item at a point. The frame clamps it to `itemCount`. */
  findItemIndex: (x: number, y: number) => number;
  /** Returns the horizontal position of an item, from 0 to 1. */
  getItemPosition: (index: number) => number;
  onWidthChange: (width: number) => void;
  children: (selectedIndex: number | null) => ReactNode;
}

const SCRUB_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Lets a tap, a horizontal drag or a screen reader's swipe select one item of a chart, and shows its description. */
export function ChartFrame({
  height,
  summary,
  itemCount,
  describeItem,
  findItemIndex,
  getItemPosition,
  onWidthChange,
  children,
}: ChartFrameProps): ReactNode {
  const scale = useChartScale();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clampIndex = (index: number): number =>
    Math.min(Math.max(index, 0), itemCount - 1);
  const findIndexAt = (x: number, y: number): number =>
    clampIndex(findItemIndex(x / scale, y / scale));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const index = findIndexAt(x, y);
      setSelectedIndex(index === selectedIndex ? null : index);
    });
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .failOffsetY([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .onUpdate(({ x, y }) => setSelectedIndex(findIndexAt(x, y)));

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    setSelectedIndex(clampIndex((selectedIndex ?? itemCount - 1) + step));
  }

  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={itemCount - 1}
        aria-valuenow={selectedIndex ?? itemCount - 1}
        aria-valuetext={describeItem(selectedIndex ?? itemCount - 1)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={(event) =>
          onWidthChange(event.nativeEvent.layout.width / scale)
        }
        style={{ height: height * scale }}
      >
        {children(selectedIndex)}
        {selectedIndex !== null && (
          <ChartTooltip
            text={describeItem(selectedIndex)}
            position={getItemPosition(selectedIndex)}
          />
        )}
      </View>
    </GestureDetector>
  );
}
