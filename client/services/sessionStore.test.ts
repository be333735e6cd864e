import * as SecureStore from "expo-secure-store";

import { secureSessionStore } from "@/services/sessionStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const SESSION = { sessionToken: "secret", user: { id: "user-1" } };
const SESSION_JSON = '{"sessionToken":"secret","user":{"id":"user-1"}}';
const OPTIONS = { keychainAccessible: "afterFirstUnlock" };

it("saves the session so that it is readable on a locked phone", async () => {
  await secureSessionStore.save(SESSION);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    "session",
    SESSION_JSON,
    OPTIONS,
  );
});

it("loads the stored session", async () => {
  SecureStore.getItemAsync.mockResolvedValue(SESSION_JSON);

  expect(await secureSessionStore.load()).toEqual(SESSION);
});

it("loads null when no session is stored", async () => {
  SecureStore.getItemAsync.mockResolvedValue(null);

  expect(await secureSessionStore.load()).toBeNull();
});

it("does not report an unavailable keychain as no session", async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error("Keychain is locked"));

  await expect(secureSessionStore.load()).rejects.toThrow("Keychain is locked");
});

it("deletes the stored session", async () => {
  await secureSessionStore.clear();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("session", OPTIONS);
});
