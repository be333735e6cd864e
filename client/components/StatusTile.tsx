import { createElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { RoundAction } from "@/components/RoundAction";
import { getTrackerIcon } from "@/constants/icons";
import { RADII, SPACING } from "@/constants/theme";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useTrackerPalette } from "@/hooks/useTheme";
import { joinCaption } from "@/lib/joinCaption";
import { joinLabels } from "@/lib/joinLabels";

interface StatusTileProps {
  tracker: Pick<Tracker, "icon" | "color" | "kind">;
  title: string;
  /** Follows the title, in a lighter style. */
  subjectName?: string;
  /** The time since the last entry. */
  headline: string;
  /** Such as `Sam` and `120 ml`. A narrow tile gives each part a line. */
  captionParts: string[];
  onPress: () => void;
  /** Without it, the tile has no log button. */
  onLog?: () => void;
}

const ACTION_SIZE = 36;
/** Below this width, the headline moves above the log button. */
const MIN_INLINE_HEADLINE_WIDTH = 375;

export function StatusTile({
  tracker,
  title,
  subjectName,
  headline,
  captionParts,
  onPress,
  onLog,
}: StatusTileProps): ReactNode {
  const { t } = useTranslation();
  const palette = useTrackerPalette(tracker.color);
  const isCompact = useIsCompact(MIN_INLINE_HEADLINE_WIDTH);
  const fullTitle = joinCaption(title, subjectName);
  const caption = joinCaption(...captionParts);
  const captionLines = isCompact ? captionParts : [caption];
  return (
    <View style={styles.container}>
      <AppPressable
        label={joinLabels(fullTitle, headline, caption)}
        onPress={onPress}
        style={[
          styles.tile,
          isCompact && styles.compactTile,
          { backgroundColor: palette.surface },
        ]}
      >
        <View style={styles.titleRow}>
          {createElement(getTrackerIcon(tracker.icon), {
            size: 18,
            color: palette.solid,
          })}
          <AppText variant="smallLabel" numberOfLines={2} style={styles.title}>
            {title}
            {subjectName ? (
              <AppText variant="secondary">{` ${subjectName}`}</AppText>
            ) : null}
          </AppText>
        </View>
        <View>
          <AppText
            variant="heading"
            style={[
              styles.headline,
              !isCompact && onLog && styles.besideAction,
            ]}
          >
            {headline}
          </AppText>
          <View
            style={
              onLog && (isCompact ? styles.compactCaption : styles.besideAction)
            }
          >
            {captionLines.map((line, index) => (
              <AppText
                key={index}
                variant="footnote"
                color="textSecondary"
                numberOfLines={isCompact ? 1 : 2}
              >
                {line}
              </AppText>
            ))}
          </View>
        </View>
      </AppPressable>
      {onLog && (
        <View style={[styles.action, isCompact && styles.compactAction]}>
          <RoundAction
            tracker={tracker}
            size={ACTION_SIZE}
            label={t("tracker.log", { name: fullTitle })}
            onPress={onLog}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 6,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
  },
  compactTile: {
    gap: 2,
    paddingLeft: 10,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 5 },
  title: { flex: 1, minWidth: 0 },
  besideAction: { paddingRight: ACTION_SIZE + 2 },
  compactCaption: {
    justifyContent: "center",
    minHeight: ACTION_SIZE,
    paddingRight: ACTION_SIZE + SPACING.xs,
  },
  headline: { letterSpacing: -0.3 },
  action: { position: "absolute", right: 6, bottom: SPACING.sm + 2 },
  compactAction: { right: SPACING.xs, bottom: SPACING.xs },
});
