import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SIZES } from "@/constants/theme";
import { getColorForName } from "@/constants/trackerColors";
import { useTrackerPalette } from "@/hooks/useTheme";

interface AvatarProps {
  name: string;
  size?: number;
  /** Covers the initial, which shows while the image loads. */
  image?: ReactNode;
}

/** Decorative: the name must also appear as text beside it, or in its parent's label. */
export function Avatar({
  name,
  size = SIZES.touchTarget,
  image,
}: AvatarProps): ReactNode {
  const palette = useTrackerPalette(getColorForName(name));
  const [initial = ""] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: palette.tint },
      ]}
    >
      <AppText
        variant="label"
        allowFontScaling={false}
        style={{
          color: palette.solid,
          fontSize: size * 0.4,
          lineHeight: size * 0.6,
        }}
      >
        {initial.toUpperCase()}
      </AppText>
      {image ? <View style={StyleSheet.absoluteFill}>{image}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.pill,
  },
});
