import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import type { ComponentType, ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { type ColorScheme, SIZES } from "@/constants/theme";

interface AppleButtonProps {
  scheme: ColorScheme;
  onPress: () => void;
}

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The value whose SHA-256 digest is in `identityToken`. */
  nonce: string;
  /** Apple provides it only on the first sign-in. */
  givenName: string | null;
}

export interface AppleSignIn {
  Button: ComponentType<AppleButtonProps>;
  /** Resolves to `null` if the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

function AppleButton({ scheme, onPress }: AppleButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      // The native button reads its style only when it is created.
      key={scheme}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        scheme === "dark"
          ? AppleAuthenticationButtonStyle.WHITE
          : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={SIZES.button / 2}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    error.code === "ERR_REQUEST_CANCELED"
  );
}

export async function requestAppleCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error("Apple returned no identityToken or authorizationCode");
    }
    const givenName = fullName?.givenName ?? null;
    return { identityToken, authorizationCode, nonce, givenName };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

/** `null` on every platform but iOS. */
export const deviceAppleSignIn: AppleSignIn | null =
  Platform.OS === "ios"
    ? { Button: AppleButton, requestCredential: requestAppleCredential }
    : null;

const styles = StyleSheet.create({
  button: { height: SIZES.button },
});
