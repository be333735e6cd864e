import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { type ColorName, RADII } from "@/constants/theme";
import { useControlFill } from "@/hooks/useControlFill";
import { useTheme } from "@/hooks/useTheme";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: "tonal" | "plain";
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "tonal",
  color = "text",
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const fill = useControlFill();
  return (
    <AppPressable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, variant === "tonal" && { backgroundColor: fill }]}
    >
      <Icon size={20} color={colors[color]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
