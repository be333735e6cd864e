"use no memo";

import type { JSX } from "react";
import { FlexWidget, type HexColor } from "react-native-android-widget";

import { RADII, type Theme } from "@/constants/theme";
import { joinLabels } from "@/lib/joinLabels";
import { Icon, Label, t } from "@/widgets/android/primitives";

interface MessageWidgetProps {
  status: keyof typeof ICON_NAMES;
  theme: Theme;
  /** When the content was last confirmed, for a status that can go stale. */
  footnote?: string;
}

const ICON_NAMES = {
  signedOut: "log-in",
  sessionExpired: "log-in",
  notSetUp: "bird",
  nothingPinned: "pin",
  noActivity: "bird",
};

const OPEN_APP = { clickAction: "OPEN_APP" };
const OPEN_SETTINGS = {
  clickAction: "OPEN_URI",
  clickActionData: { uri: "tended://widgets" },
};

export function MessageWidget({
  status,
  theme: { colors },
  footnote,
}: MessageWidgetProps): JSX.Element {
  const title = t(`widget.${status}.title`);
  const detail = t(`widget.${status}.detail`);
  return (
    <FlexWidget
      {...(status === "nothingPinned" ? OPEN_SETTINGS : OPEN_APP)}
      accessibilityLabel={joinLabels(title, detail, footnote)}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: 12,
        flexGap: 4,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.card,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <Icon name={ICON_NAMES[status]} color={colors.primary} size={24} />
      <Label text={title} color={colors.text} size={14} weight="semibold" />
      <Label
        text={detail}
        color={colors.textSecondary}
        size={12}
        maxLines={2}
        style={{ textAlign: "center" }}
      />
      {footnote && (
        <Label text={footnote} color={colors.textSecondary} size={11} />
      )}
    </FlexWidget>
  );
}
