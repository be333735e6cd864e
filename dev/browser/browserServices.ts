import type { Services } from "@/services/types";

import { BrowserDatePicker } from "./DatePicker";
import { browserFileSharing } from "./fileSharing";
import { createBrowserPhotoFiles } from "./photoFiles";
import { browserSessionStore } from "./sessionStore";
import { browserTextSharing } from "./textSharing";
import { createBrowserWidgetBridge } from "./widgetBridge";

/** Fakes for the device services that a browser lacks. */
export function createBrowserServices(): Partial<Services> {
  return {
    DatePicker: BrowserDatePicker,
    fileSharing: browserFileSharing,
    photoFiles: createBrowserPhotoFiles(),
    sessionStore: browserSessionStore,
    textSharing: browserTextSharing,
    widgetBridge: createBrowserWidgetBridge(),
  };
}
