import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FormTextField } from "@/components/FormTextField";
import { FONTS, MAX_CODE_FONT_SCALE } from "@/constants/theme";
import { isCodeComplete } from "@/lib/typedCodes";

interface CodeFieldProps {
  control: Control<{ code: string }>;
  label: string;
  hint?: string;
  length: number;
  /** Reads the code from the typed or pasted text. */
  parseCode: (text: string) => string;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function CodeField({
  length,
  parseCode,
  onSubmit,
  ...fieldProps
}: CodeFieldProps): ReactNode {
  const { t } = useTranslation("onboarding");
  return (
    <FormTextField
      name="code"
      validate={(text) =>
        isCodeComplete(parseCode(text), length)
          ? undefined
          : t("codeLength", { length })
      }
      placeholder="••••-••••"
      maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: FONTS.semibold,
    fontSize: 24,
    letterSpacing: 3,
    textAlign: "center",
  },
});
