import { getI18n } from "react-i18next";

import { type DevSettings, useDevSettings } from "./devSettings";

interface TestOptions {
  apiUrl: string;
  devSettings?: Partial<DevSettings>;
}

interface TestControls {
  setDevSettings(settings: Partial<DevSettings>): void;
  changeLanguage(language: string): Promise<unknown>;
}

declare global {
  /** Set by Playwright before the bundle runs. */
  var testOptions: TestOptions | undefined;
  /** Called by Playwright while the app runs. */
  var testControls: TestControls;
}

/** Returns undefined when no test drives the app. */
export function connectTestHarness(): TestOptions | undefined {
  globalThis.testControls = {
    setDevSettings: (settings) => useDevSettings.setState(settings),
    changeLanguage: (language) => getI18n().changeLanguage(language),
  };
  useDevSettings.setState({ ...globalThis.testOptions?.devSettings });
  return globalThis.testOptions;
}
