import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import {
  deviceAppleSignIn,
  requestAppleCredential,
} from "@/services/appleSignIn";

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => "raw-nonce",
}));

const APPLE_RESPONSE = {
  identityToken: "identity-token",
  authorizationCode: "authorization-code",
  fullName: { givenName: "Alex" },
};

it("exists only on iOS", () => {
  expect(deviceAppleSignIn !== null).toBe(Platform.OS === "ios");
});

it("gives Apple the digest of the nonce", async () => {
  signInAsync.mockResolvedValue(APPLE_RESPONSE);

  await requestAppleCredential();

  expect(signInAsync).toHaveBeenLastCalledWith({
    nonce: "SHA-256(raw-nonce)",
    requestedScopes: [0, 1],
  });
});

it("returns the credential with the raw nonce", async () => {
  signInAsync.mockResolvedValue(APPLE_RESPONSE);

  expect(await requestAppleCredential()).toEqual({
    identityToken: "identity-token",
    authorizationCode: "authorization-code",
    nonce: "raw-nonce",
    givenName: "Alex",
  });
});

it("returns null when the user cancels", async () => {
  signInAsync.mockRejectedValue(
    Object.assign(new Error("Canceled"), { code: "ERR_REQUEST_CANCELED" }),
  );

  expect(await requestAppleCredential()).toBeNull();
});

it("rejects a response without an identity token", async () => {
  signInAsync.mockResolvedValue({ ...APPLE_RESPONSE, identityToken: null });

  await expect(requestAppleCredential()).rejects.toThrow("identityToken");
});
