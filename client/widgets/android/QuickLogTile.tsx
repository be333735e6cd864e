"use no memo";

import type { JSX } from "react";
import {
  type ClickActionProps,
  FlexWidget,
  type HexColor,
} from "react-native-android-widget";

import { getTrackerPalette } from "@/constants/trackerColors";
import { joinLabels } from "@/lib/joinLabels";
import {
  buildLogUrl,
  getQuickLogAction,
  type QuickLogAction,
} from "@/lib/widgets/quickLog";
import type { PinnedTracker } from "@/lib/widgets/types";
import {
  formatTitle,
  getEntryCaption,
  Icon,
  IconCircle,
  Label,
  t,
  type WidgetContext,
} from "@/widgets/android/primitives";

interface QuickLogTileProps {
  pinned: PinnedTracker;
  isSpacious: boolean;
  context: WidgetContext;
}

export const LOG_CLICK_ACTION = "LOG_TRACKER";

const ACTION_ICON_NAMES: Record<QuickLogAction, string> = {
  log: "check",
  confirmInApp: "clock",
  readOnly: "lock",
};

function getClickProps(
  action: QuickLogAction,
  trackerId: string,
): ClickActionProps {
  switch (action) {
    case "log":
      return { clickAction: LOG_CLICK_ACTION, clickActionData: { trackerId } };
    case "confirmInApp":
      return {
        clickAction: "OPEN_URI",
        clickActionData: { uri: buildLogUrl(trackerId) },
      };
    case "readOnly":
      return { clickAction: "OPEN_APP" };
  }
}

export function QuickLogTile({
  pinned,
  isSpacious,
  context: { snapshot, theme, now, formatter, formatTime },
}: QuickLogTileProps): JSX.Element {
  const { tracker, lastEntry } = pinned;
  const palette = getTrackerPalette(tracker.color, theme.scheme);
  const action = getQuickLogAction(snapshot, pinned, now);
  const title = formatTitle(tracker);
  const time = lastEntry && formatTime(lastEntry.occurredAt);
  const caption = lastEntry
    ? getEntryCaption(
        formatter.formatAuthorName(lastEntry.authorName),
        lastEntry,
        theme,
      )
    : { text: t("widget.neverLogged"), color: theme.colors.textSecondary };
  const textProps = { color: theme.colors.text, weight: "semibold" } as const;

  return (
    <FlexWidget
      {...getClickProps(action, tracker.id)}
      accessibilityLabel={joinLabels(
        t(`widget.action.${action}`, { title }),
        time,
        caption.text,
      )}
      style={{
        width: 0,
        height: "match_parent",
        flex: 1,
        justifyContent: "center",
        paddingHorizontal: 10,
        flexGap: isSpacious ? 8 : 1,
        borderRadius: 16,
        backgroundColor: palette.surface as HexColor,
      }}
    >
      <FlexWidget
        style={{ flexDirection: "row", alignItems: "center", flexGap: 5 }}
      >
        <Icon
          name={tracker.icon}
          color={palette.solid}
          size={isSpacious ? 16 : 13}
        />
        <Label {...textProps} text={title} size={isSpacious ? 13 : 12} />
      </FlexWidget>
      <FlexWidget
        style={{
          width: "match_parent",
          flexDirection: "row",
          alignItems: "center",
          flexGap: 4,
        }}
      >
        <FlexWidget style={{ width: 0, flex: 1 }}>
          {time && (
            <Label
              {...textProps}
              text={time}
              size={isSpacious ? 14 : 12}
              style={{
                width: "match_parent",
                height: isSpacious ? 24 : 19,
                adjustsFontSizeToFit: true,
              }}
            />
          )}
          <Label {...caption} size={11} />
        </FlexWidget>
        <IconCircle
          name={ACTION_ICON_NAMES[action]}
          color={action === "log" ? palette.onSolid : palette.solid}
          backgroundColor={action === "log" ? palette.solid : palette.tint}
          size={isSpacious ? 34 : 28}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
