import type { Services } from "@/services/types";

import { useDevSettings } from "../devSettings";
import { browserAppleSignIn } from "./appleSignIn";
import { BrowserDatePicker } from "./DatePicker";
import { browserDocumentPicker } from "./documentPicker";
import { browserFileSharing } from "./fileSharing";
import { createBrowserPhotoFiles } from "./photoFiles";
import { browserPhotoSource } from "./photoSource";
import { browserSessionStore } from "./sessionStore";
import { browserTextSharing } from "./textSharing";
import { BrowserViewfinder } from "./Viewfinder";
import { createBrowserWidgetBridge } from "./widgetBridge";
import { createFakePushGateway } from "../fakes/pushGateway";

/** Fakes for the device services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    accessibility: {
      announceMessage: () => {},
      focusView: () => {},
      getTimeoutMs: async (defaultMs) => defaultMs,
    },
    appleSignIn: browserAppleSignIn,
    backgroundTasks: { registerSyncTask: async () => {} },
    DatePicker: BrowserDatePicker,
    documentPicker: browserDocumentPicker,
    fileSharing: browserFileSharing,
    // As if the user turned the permissions on and came back.
    openSettings: async () =>
      useDevSettings.setState({
        cameraPermission: "granted",
        notificationPermission: "granted",
      }),
    photoFiles: createBrowserPhotoFiles(),
    photoSource: browserPhotoSource,
    pushGateway: createFakePushGateway(),
    sessionStore: browserSessionStore,
    setColorScheme: () => {},
    textSharing: browserTextSharing,
    Viewfinder: BrowserViewfinder,
    widgetBridge: createBrowserWidgetBridge(),
  };
}
