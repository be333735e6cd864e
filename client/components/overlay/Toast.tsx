import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import InfoIcon from "lucide-react-native/icons/info";
import { type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { ActiveToastContext } from "@/components/overlay/overlayContexts";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { useToast } from "@/hooks/useToast";

const TONE_ICONS = {
  success: CircleCheckIcon,
  info: InfoIcon,
  error: CircleAlertIcon,
};

/** Draws the active toast, if there is one. */
export function Toast(): ReactNode {
  const { colors } = useTheme();
  const { hideToast } = useToast();
  const toast = use(ActiveToastContext);
  if (!toast) {
    return null;
  }
  const { message, action, tone = "success" } = toast;
  const Icon = TONE_ICONS[tone];
  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Icon size={20} color={colors.background} />
      <AppText
        role="status"
        variant="smallLabel"
        color="background"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <AppPressable
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText
            variant="button"
            color="background"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.input,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.input,
  },
  message: { flex: 1, padding: SPACING.md },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
  actionLabel: { fontSize: 14 },
});
