"use no memo";

import type { JSX } from "react";
import { FlexWidget } from "react-native-android-widget";

import { getTrackerPalette } from "@/constants/trackerColors";
import { joinCaption } from "@/lib/joinCaption";
import { joinLabels } from "@/lib/joinLabels";
import type { RecentEntry } from "@/lib/widgets/types";
import { MessageWidget } from "@/widgets/android/MessageWidget";
import {
  formatTitle,
  getEntryCaption,
  IconCircle,
  Label,
  type WidgetContext,
} from "@/widgets/android/primitives";
import { formatUpdateTime, WidgetFrame } from "@/widgets/android/WidgetFrame";

interface RecentActivityWidgetProps {
  context: WidgetContext;
}

interface EntryRowProps extends RecentEntry {
  context: WidgetContext;
}

const VALUE_WIDTH = 80;

function EntryRow({
  tracker,
  entry,
  context: { theme, formatter, formatTime },
}: EntryRowProps): JSX.Element {
  const palette = getTrackerPalette(tracker.color, theme.scheme);
  const title = formatTitle(tracker);
  const value = formatter.formatEntryValue(entry, tracker.unit);
  const caption = getEntryCaption(
    joinCaption(
      formatter.formatAuthorName(entry.authorName),
      formatTime(entry.occurredAt),
    ),
    entry,
    theme,
  );
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={joinLabels(title, value, caption.text)}
      style={{
        width: "match_parent",
        height: 0,
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: 8,
        flexGap: 10,
      }}
    >
      <IconCircle
        name={tracker.icon}
        color={palette.solid}
        backgroundColor={palette.tint}
        size={34}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <Label
          text={title}
          color={theme.colors.text}
          size={13}
          weight="semibold"
        />
        <Label {...caption} size={11} />
      </FlexWidget>
      {value && (
        <Label
          text={value}
          color={palette.solid}
          size={13}
          weight="semibold"
          style={{ width: VALUE_WIDTH, textAlign: "right" }}
        />
      )}
    </FlexWidget>
  );
}

export function RecentActivityWidget({
  context,
}: RecentActivityWidgetProps): JSX.Element {
  const { recentEntries } = context.snapshot;
  if (recentEntries.length === 0) {
    return (
      <MessageWidget
        status="noActivity"
        theme={context.theme}
        footnote={formatUpdateTime(context)}
      />
    );
  }
  const rows = recentEntries.map((recent) => (
    <EntryRow key={recent.entry.id} {...recent} context={context} />
  ));
  return <WidgetFrame context={context} rows={rows} rowGap={0} />;
}
