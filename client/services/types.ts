import type { ComponentType } from "react";
import type { ColorSchemeName } from "react-native";

import type { ApiClient } from "@/api/client";
import type { Accessibility } from "@/services/accessibility";
import type { AppleSignIn } from "@/services/appleSignIn";
import type { BackgroundTasks } from "@/services/backgroundTasks";
import type { BillingGateway } from "@/services/billingGateway";
import type { DatePickerProps } from "@/services/DatePicker";
import type { DeviceEvents } from "@/services/deviceEvents";
import type { DocumentPicker } from "@/services/documentPicker";
import type { FileSharing } from "@/services/fileSharing";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { PhotoFiles } from "@/services/photoFiles";
import type { PhotoSource } from "@/services/photoSource";
import type { PushGateway } from "@/services/pushGateway";
import type { SessionStore } from "@/services/sessionStore";
import type { TextSharing } from "@/services/textSharing";
import type { ViewfinderProps } from "@/services/Viewfinder";
import type { WidgetBridge } from "@/services/widgetBridge";

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  accessibility: Accessibility;
  apiUrl: string;
  appleSignIn: AppleSignIn | null;
  backgroundTasks: BackgroundTasks;
  createBillingGateway: (api: ApiClient) => BillingGateway;
  createId: () => string;
  DatePicker: ComponentType<DatePickerProps>;
  deviceEvents: DeviceEvents;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  photoFiles: PhotoFiles;
  photoSource: PhotoSource;
  pushGateway: PushGateway;
  sessionStore: SessionStore;
  /** Sets the color scheme of the system's dialogs, pickers and keyboard within this app. */
  setColorScheme: (scheme: ColorSchemeName) => void;
  storage: KeyValueStorage;
  textSharing: TextSharing;
  Viewfinder: ComponentType<ViewfinderProps>;
  widgetBridge: WidgetBridge;
}
