import type { ReactNode, Ref } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  ref?: Ref<Text>;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
