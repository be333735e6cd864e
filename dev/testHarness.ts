import { type DevSettings, useDevSettings } from "./devSettings";

interface TestOptions {
  apiUrl: string;
  devSettings?: Partial<DevSettings>;
}

interface TestControls {
  setDevSettings(settings: Partial<DevSettings>): void;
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
  };
  useDevSettings.setState({ ...globalThis.testOptions?.devSettings });
  return globalThis.testOptions;
}
