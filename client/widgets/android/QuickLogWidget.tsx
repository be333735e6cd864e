"use no memo";

import type { JSX } from "react";
import { FlexWidget } from "react-native-android-widget";

import { selectQuickLogTrackers } from "@/lib/widgets/quickLog";
import { MessageWidget } from "@/widgets/android/MessageWidget";
import type { WidgetContext } from "@/widgets/android/primitives";
import { QuickLogTile } from "@/widgets/android/QuickLogTile";
import { WidgetFrame } from "@/widgets/android/WidgetFrame";

interface QuickLogWidgetProps {
  context: WidgetContext;
}

const TILE_GAP = 6;
const SPACIOUS_ROW_MIN_HEIGHT = 95;

export function QuickLogWidget({ context }: QuickLogWidgetProps): JSX.Element {
  const trackers = selectQuickLogTrackers(context.snapshot);
  if (trackers.length === 0)
    return <MessageWidget status="nothingPinned" theme={context.theme} />;

  const columnCount = trackers.length > 2 ? 2 : 1;
  const trackerRows = [
    trackers.slice(0, columnCount),
    trackers.slice(columnCount),
  ].filter((row) => row.length > 0);
  const isSpacious =
    context.height / trackerRows.length >= SPACIOUS_ROW_MIN_HEIGHT;

  const rows = trackerRows.map((row, index) => (
    <FlexWidget
      key={index}
      style={{
        width: "match_parent",
        height: 0,
        flex: 1,
        flexDirection: "row",
        flexGap: TILE_GAP,
      }}
    >
      {row.map((pinned) => (
        <QuickLogTile
          key={pinned.tracker.id}
          pinned={pinned}
          isSpacious={isSpacious}
          context={context}
        />
      ))}
    </FlexWidget>
  ));
  return <WidgetFrame context={context} rows={rows} rowGap={TILE_GAP} />;
}
