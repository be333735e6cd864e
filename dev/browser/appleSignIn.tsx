import type { ComponentProps, ReactNode } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import { SIZES } from "@/constants/theme";
import type { AppleSignIn } from "@/services/appleSignIn";

import { useDevSettings } from "../devSettings";

/** Has the size and colors of the button that iOS draws. */
function AppleButton({
  scheme,
  onPress,
}: ComponentProps<AppleSignIn["Button"]>): ReactNode {
  const isHidden = useDevSettings(
    ({ appleSignIn }) => appleSignIn === "hidden",
  );
  const [backgroundColor, color] =
    scheme === "dark" ? ["white", "black"] : ["black", "white"];
  if (isHidden) return null;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Text style={[styles.label, { color }]}>Continue with Apple</Text>
    </Pressable>
  );
}

/** It cannot succeed, since the server accepts only tokens that Apple signed. */
export const browserAppleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestCredential() {
    if (useDevSettings.getState().appleSignIn === "cancellation") return null;
    throw new Error("The dev setting appleSignIn is failure");
  },
};

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    height: SIZES.button,
    borderRadius: SIZES.button / 2,
  },
  label: { fontSize: 19, fontWeight: "600" },
});
