import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { type CardPosition, CardSegment } from "@/components/CardSegment";
import {
  type EntryStatus,
  EntryStatusBadge,
} from "@/components/EntryStatusBadge";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SIZES, SPACING } from "@/constants/theme";
import { useTrackerPalette } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";

interface EntryRowProps {
  tracker: Pick<Tracker, "icon" | "color" | "kind">;
  /** Such as `Feed · Biscuit`. */
  title: string;
  /** Such as `Sam · 2 h ago`. */
  caption: string;
  value?: string;
  note?: string | null;
  status?: EntryStatus;
  /** Below the text and outside the row's touch target, so they can be pressable. */
  thumbnails?: ReactNode;
  position: CardPosition;
  /** For a list of one tracker's entries. */
  isIconHidden?: boolean;
  onPress?: () => void;
}

export function EntryRow({
  tracker,
  title,
  caption,
  value,
  note,
  status,
  thumbnails,
  position,
  isIconHidden = false,
  onPress,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = useTrackerPalette(tracker.color);

  const isValueBelow = tracker.kind === "text";
  const isBadgeBelow = Boolean(value);
  const label = joinLabels(
    title,
    value,
    caption,
    note,
    status && t(`entryStatus.${status}`),
  );
  const badge = status && <EntryStatusBadge status={status} />;
  const valueText = value ? (
    <AppText
      variant={isValueBelow ? "smallLabel" : "label"}
      numberOfLines={2}
      style={[styles.value, { color: palette.solid }]}
    >
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {!isIconHidden && <TrackerIcon tracker={tracker} />}
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.heading}>
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {caption}
            </AppText>
          </View>
          {!isValueBelow && valueText}
          {!isBadgeBelow && badge}
        </View>
        {isValueBelow && valueText}
        {note ? (
          <AppText variant="secondary" numberOfLines={2} style={styles.detail}>
            {note}
          </AppText>
        ) : null}
        {isBadgeBelow && badge && <View style={styles.detail}>{badge}</View>}
      </View>
    </>
  );
  return (
    <CardSegment position={position}>
      {onPress ? (
        <AppPressable label={label} onPress={onPress} style={styles.row}>
          {content}
        </AppPressable>
      ) : (
        <View accessible aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      {thumbnails ? (
        <View style={[styles.thumbnails, !isIconHidden && styles.indented]}>
          {thumbnails}
        </View>
      ) : null}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    paddingVertical: 11,
  },
  body: { flex: 1 },
  // A value or badge that does not fit beside the heading moves below it.
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  heading: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  detail: { marginTop: SPACING.xs },
  thumbnails: { paddingBottom: SPACING.md },
  indented: { paddingLeft: SIZES.touchTarget + SPACING.md },
});
