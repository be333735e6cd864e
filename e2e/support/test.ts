import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { emulateScreen, STANDARD_SCREEN } from "./phoneScreens";
import { TIME_ZONE, type TestUser } from "./users";
import { SESSION_STORAGE_KEY } from "../../dev/browser/sessionStore";
import type { DevSettings } from "../../dev/devSettings";
import { getEnvironment } from "../harness/environment";

interface DeviceOptions extends BrowserContextOptions {
  /** Omit it for a device that is signed out. */
  user?: TestUser;
  path?: string;
  devSettings?: Partial<DevSettings>;
}

interface Fixtures {
  /** Opens the app on a new device, which shares no storage with the others. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

/** react-native-web logs this for the listener that closes a sheet on Android. */
const BACK_HANDLER_MESSAGE = "BackHandler is not supported on web";

function createStorageState({
  session,
}: TestUser): BrowserContextOptions["storageState"] {
  const sessionItem = {
    name: SESSION_STORAGE_KEY,
    value: JSON.stringify(session),
  };
  return {
    cookies: [],
    origins: [{ origin: getEnvironment().appUrl, localStorage: [sessionItem] }],
  };
}

export const test = baseTest.extend<Fixtures>({
  openDevice: async ({ browser }, use) => {
    const { appUrl, apiUrl } = getEnvironment();
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async ({ user, path = "/", devSettings, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: appUrl,
        locale: "en-US",
        timezoneId: TIME_ZONE,
        permissions: ["clipboard-read", "clipboard-write"],
        storageState: user && createStorageState(user),
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (event) => {
        pageErrors.push(event.error().stack || event.error().message);
      });
      // React reports an error that a boundary caught on the console. Failed requests are expected.
      context.on("console", (message) => {
        if (
          message.type() === "error" &&
          message.args().length > 0 &&
          !message.text().startsWith(BACK_HANDLER_MESSAGE)
        ) {
          pageErrors.push(message.text());
        }
      });
      await context.addInitScript(
        (testOptions) => {
          globalThis.testOptions = testOptions;
        },
        { apiUrl, devSettings },
      );

      const page = await context.newPage();
      await emulateScreen(page, STANDARD_SCREEN);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "errors in the app").toEqual([]);
  },
});

export { expect };
