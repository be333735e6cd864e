"use no memo";

import type { JSX } from "react";
import { FlexWidget, type HexColor } from "react-native-android-widget";

import { RADII } from "@/constants/theme";
import { joinLabels } from "@/lib/joinLabels";
import { isNestReadOnly } from "@/lib/nestAccess";
import { Label, t, type WidgetContext } from "@/widgets/android/primitives";

interface WidgetFrameProps {
  context: WidgetContext;
  /** Equal shares of the height above the footer. */
  rows: JSX.Element[];
  rowGap: number;
}

export function formatUpdateTime(context: WidgetContext): string {
  const time = context.formatTime(context.snapshot.updatedAt);
  return t("widget.updated", { time });
}

export function WidgetFrame({
  context,
  rows,
  rowGap,
}: WidgetFrameProps): JSX.Element {
  const { snapshot, theme, now } = context;
  const { colors } = theme;
  const isReadOnly = isNestReadOnly(snapshot.nest, now);
  const nestLabel = isReadOnly ? t("widget.readOnly") : snapshot.nest.name;
  const updateLabel = formatUpdateTime(context);
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: 8,
        paddingBottom: 0,
        borderRadius: RADII.card,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <FlexWidget
        style={{ width: "match_parent", height: 0, flex: 1, flexGap: rowGap }}
      >
        {rows}
      </FlexWidget>
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={joinLabels(nestLabel, updateLabel)}
        style={{
          width: "match_parent",
          flexDirection: "row",
          paddingHorizontal: 10,
          paddingVertical: 5,
          flexGap: 8,
        }}
      >
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <Label
            text={nestLabel}
            color={isReadOnly ? colors.warning : colors.textSecondary}
            size={11}
          />
        </FlexWidget>
        <Label text={updateLabel} color={colors.textSecondary} size={11} />
      </FlexWidget>
    </FlexWidget>
  );
}
