import DiffIcon from "lucide-react-native/icons/diff";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { AppText } from "@/components/AppText";
import { AppTextInput } from "@/components/AppTextInput";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { FieldError } from "@/components/FieldError";
import { IconButton } from "@/components/IconButton";
import { FONTS, RADII, SIZES, SPACING } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useFormatter } from "@/hooks/useFormatter";
import { useTrackerPalette } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";

interface NumberInputProps {
  tracker: Pick<Tracker, "name" | "unit" | "color">;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  recentNumbers?: readonly number[];
  autoFocus?: boolean;
  isInline?: boolean;
}

const PLACEHOLDER = "0";
/** Longer numbers take the smaller font, so that they fit a narrow screen. */
const LARGE_FONT_MAX_LENGTH = 5;

export function NumberInput({
  tracker,
  value,
  onChange,
  error,
  recentNumbers = [],
  autoFocus,
  isInline = false,
}: NumberInputProps): ReactNode {
  const { t } = useTranslation("logging");
  const { formatNumber, formatNumberInput } = useFormatter();
  const palette = useTrackerPalette(tracker.color);
  const fill = useControlFill();
  const isLarge = !isInline && value.length <= LARGE_FONT_MAX_LENGTH;
  const digitStyle = [styles.digits, isLarge && styles.largeDigits];
  const Container = isInline ? View : Card;

  return (
    <Container style={styles.container}>
      <View
        style={[
          styles.field,
          isInline ? { backgroundColor: fill } : styles.tallField,
        ]}
      >
        <View style={styles.counterweight} />
        <View style={styles.number}>
          <View style={styles.inputFrame}>
            {/* This invisible copy gives the input the width of its text, which keeps the unit beside it. */}
            <AppText
              aria-hidden
              allowFontScaling={false}
              numberOfLines={1}
              style={[digitStyle, styles.sizer, isLarge && styles.largeSizer]}
            >
              {value || PLACEHOLDER}
            </AppText>
            <AppTextInput
              label={joinLabels(tracker.name, tracker.unit)}
              accessibilityHint={error}
              value={value}
              onChangeText={onChange}
              placeholder={PLACEHOLDER}
              keyboardType="decimal-pad"
              allowFontScaling={false}
              autoFocus={autoFocus}
              selectTextOnFocus
              style={[digitStyle, styles.input, { color: palette.solid }]}
            />
          </View>
          {tracker.unit ? (
            <AppText
              aria-hidden
              variant="heading"
              color="textSecondary"
              numberOfLines={1}
              style={styles.unit}
            >
              {tracker.unit}
            </AppText>
          ) : null}
        </View>
        {/* The decimal keypad has no minus key. */}
        <IconButton
          icon={DiffIcon}
          variant="plain"
          color="textSecondary"
          label={t("form.toggleSign")}
          disabled={value === ""}
          onPress={() =>
            onChange(value.startsWith("-") ? value.slice(1) : `-${value}`)
          }
        />
      </View>
      <FieldError message={error} align="center" />
      {recentNumbers.length > 0 && (
        <ChipRow centered>
          {recentNumbers.map((number) => (
            <Chip
              key={number}
              label={formatNumber(number, tracker.unit)}
              onPress={() => onChange(formatNumberInput(number))}
            />
          ))}
        </ChipRow>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.input,
    borderRadius: RADII.input,
  },
  tallField: { minHeight: 76 },
  counterweight: { width: SIZES.touchTarget },
  number: {
    flex: 1,
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
  },
  inputFrame: { flexShrink: 1, minWidth: SIZES.touchTarget },
  digits: { fontFamily: FONTS.bold, fontSize: 28, textAlign: "center" },
  largeDigits: { fontSize: 56 },

  sizer: {
    opacity: 0,
    lineHeight: 36,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  largeSizer: { lineHeight: 68 },
  input: { position: "absolute", width: "100%", height: "100%", padding: 0 },
  unit: { maxWidth: "50%" },
});
