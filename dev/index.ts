// The development entry: the production app, with fakes handed in and the dev panel on top.
import { Platform } from "react-native";

import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/types";

import { createBrowserServices } from "./browser/browserServices";
import { createDevApi } from "./devApi";
import { createFakeBillingGateway } from "./fakes/billingGateway";
import { createDevPanel } from "./panel/DevPanel";
import { connectTestHarness } from "./testHarness";

const testOptions = connectTestHarness();
const apiUrl = testOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is unset: use "npm run dev"');

const platformServices: Services = {
  ...createDeviceServices(apiUrl),
  ...(Platform.OS === "web" && createBrowserServices()),
};
const devApi = createDevApi(apiUrl);
const { sessionStore } = platformServices;

async function setProExpiry(expiresAt: string | null): Promise<void> {
  const session = await sessionStore.load();
  if (!session) throw new Error("setProExpiry needs a signed-in user");
  await devApi.setProExpiry(session, expiresAt);
}

registerApp(
  {
    ...platformServices,
    createBillingGateway: (api) => createFakeBillingGateway(api, setProExpiry),
  },
  testOptions
    ? undefined
    : createDevPanel({ devApi, sessionStore, setProExpiry }),
);
