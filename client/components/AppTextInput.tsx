import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface AppTextInputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colors, without a frame. */
export function AppTextInput({
  label,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
