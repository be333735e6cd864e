import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import {
  AppTextInput,
  type AppTextInputProps,
} from "@/components/AppTextInput";
import { FieldError } from "@/components/FieldError";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";
import { countCodePoints } from "@/lib/countCodePoints";

export interface TextFieldProps extends AppTextInputProps {
  value: string;
  /** Leaves the label to screen readers, where a placeholder or heading already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** In code points. A counter appears near this limit. Longer text is left to validation, never cut. */
  maxLength?: number;
}

const COUNTER_THRESHOLD = 0.8;

export function TextField({
  label,
  value,
  isLabelHidden = false,
  hint,
  error,
  maxLength,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = useControlFill();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(value.trim());
  const hasCounter =
    maxLength !== undefined && length >= maxLength * COUNTER_THRESHOLD;
  const focusColor = isFocused ? colors.primary : fill;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="smallLabel" aria-hidden>
          {label}
        </AppText>
      )}
      <AppTextInput
        label={label}
        value={value}
        multiline={multiline}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          {
            backgroundColor: fill,
            borderColor: error ? colors.danger : focusColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {(Boolean(error) || Boolean(hint) || hasCounter) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="secondary" color="textSecondary">
                {hint}
              </AppText>
            )}
          </View>
          {hasCounter && (
            <AppText
              variant="secondary"
              color={length > maxLength ? "danger" : "textSecondary"}
            >
              {t("characterCount", { length, maxLength })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: SIZES.input,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADII.input,
  },
  multiline: {
    minHeight: 80,
    maxHeight: 180,
    paddingTop: SPACING.md,
    textAlignVertical: "top",
  },
  footer: { flexDirection: "row", gap: SPACING.md },
  message: { flex: 1 },
});
