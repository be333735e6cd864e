import type { Services } from "@/services/types";

import { createFakePushGateway } from "../fakes/pushGateway";
import { BrowserDatePicker } from "./DatePicker";
import { browserFileSharing } from "./fileSharing";
import { createBrowserPhotoFiles } from "./photoFiles";
import { browserSessionStore } from "./sessionStore";
import { browserTextSharing } from "./textSharing";
import { createBrowserWidgetBridge } from "./widgetBridge";

/** Fakes for the device services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    backgroundTasks: { registerSyncTask: async () => {} },
    DatePicker: BrowserDatePicker,
    fileSharing: browserFileSharing,
    photoFiles: createBrowserPhotoFiles(),
    pushGateway: createFakePushGateway(),
    sessionStore: browserSessionStore,
    textSharing: browserTextSharing,
    widgetBridge: createBrowserWidgetBridge(),
  };
}
