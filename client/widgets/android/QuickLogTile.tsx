"use no memo";

import type { JSX } from "react";
import {
  type ClickActionProps,
  FlexWidget,
  type HexColor,
} from "react-native-android-widget";

import type { Theme } from "@/constants/theme";
import {
  getTrackerPalette,
  type TrackerPalette,
} from "@/constants/trackerColors";
import { joinLabels } from "@/lib/joinLabels";
import {
  buildEntryUrl,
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
export type LogClickData = { trackerId: string; entryId?: string };

const ACTION_ICON_NAMES: Record<QuickLogAction, string> = {
  log: "check",
  confirmInApp: "clock",
  reviewDuplicate: "triangle-alert",
  readOnly: "lock",
};

function getClickProps(
  action: QuickLogAction,
  { tracker, lastDoneEntry }: PinnedTracker,
  createId: () => string,
): ClickActionProps {
  if (action === "readOnly") return { clickAction: "OPEN_APP" };
  if (action === "log") {
    const data: LogClickData = { trackerId: tracker.id, entryId: createId() };
    return { clickAction: LOG_CLICK_ACTION, clickActionData: data };
  }
  const uri =
    action === "reviewDuplicate" && lastDoneEntry
      ? buildEntryUrl(lastDoneEntry.id)
      : buildLogUrl(tracker.id);
  return { clickAction: "OPEN_URI", clickActionData: { uri } };
}

function getCaption(
  action: QuickLogAction,
  { lastEntry, conflictingEntry }: PinnedTracker,
  { theme, formatter }: WidgetContext,
): { text: string; color: string } {
  if (!lastEntry)
    return { text: t("widget.neverLogged"), color: theme.colors.textSecondary };

  const name = formatter.formatAuthorName(lastEntry.authorName);
  if (action !== "reviewDuplicate" || !conflictingEntry || lastEntry.syncState)
    return getEntryCaption(name, lastEntry, theme);

  const earlierName = formatter.formatAuthorName(conflictingEntry.authorName);
  return {
    text: t("widget.twice", { earlierName, name }),
    color: theme.colors.warning,
  };
}

function getCircleColors(
  action: QuickLogAction,
  palette: TrackerPalette,
  { colors }: Theme,
): { color: string; backgroundColor: string } {
  if (action === "log")
    return { color: palette.onSolid, backgroundColor: palette.solid };
  if (action === "reviewDuplicate")
    return { color: colors.warning, backgroundColor: colors.warningSurface };
  return { color: palette.solid, backgroundColor: palette.tint };
}

export function QuickLogTile({
  pinned,
  isSpacious,
  context,
}: QuickLogTileProps): JSX.Element {
  const { snapshot, theme, now, createId, formatTime } = context;
  const { tracker, lastEntry } = pinned;
  const palette = getTrackerPalette(tracker.color, theme.scheme);
  const action = getQuickLogAction(snapshot, pinned, now);
  const title = formatTitle(tracker);
  const time = lastEntry && formatTime(lastEntry.occurredAt);
  const caption = getCaption(action, pinned, context);
  const textProps = { color: theme.colors.text, weight: "semibold" } as const;

  return (
    <FlexWidget
      {...getClickProps(action, pinned, createId)}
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
          {...getCircleColors(action, palette, theme)}
          size={isSpacious ? 34 : 28}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
