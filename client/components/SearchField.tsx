import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  AppTextInput,
  type AppTextInputProps,
} from "@/components/AppTextInput";
import { IconButton } from "@/components/IconButton";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";

interface SearchFieldProps extends Omit<AppTextInputProps, "style"> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = useControlFill();
  return (
    <View style={[styles.field, { backgroundColor: fill }]}>
      <SearchIcon size={20} color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon={XIcon}
          label={t("clearSearch")}
          variant="plain"
          color="textSecondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.sm,
  },
});
