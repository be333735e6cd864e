import { create } from "zustand";

/** The values that each setting can take. The dev panel draws one row for each. */
export const DEV_SETTING_OPTIONS = {
  appleSignIn: ["hidden", "cancellation", "failure"],
  billingResult: ["success", "failure", "cancellation", "unreachable"],
  storePlans: ["offered", "none"],
  storePurchase: ["none", "restorable"],
  notificationPermission: ["granted", "denied"],
  cameraPermission: ["granted", "denied"],
  watch: [
    "inRange",
    "outOfRange",
    "appNotInstalled",
    "notPaired",
    "unsupported",
  ],
} as const;

export type DevSettings = {
  [
    Name in keyof typeof DEV_SETTING_OPTIONS
  ]: (typeof DEV_SETTING_OPTIONS)[Name][number];
};

/** How the fakes respond. They read it on every call. */
export const useDevSettings = create<DevSettings>(() => ({
  appleSignIn: "hidden",
  billingResult: "success",
  storePlans: "offered",
  storePurchase: "none",
  notificationPermission: "granted",
  cameraPermission: "granted",
  watch: "inRange",
}));
