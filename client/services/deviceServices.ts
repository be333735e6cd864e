import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance, Linking, Platform } from "react-native";

import { deviceAccessibility } from "@/services/accessibility";
import { createAndroidWidgetBridge } from "@/services/androidWidgetBridge";
import { deviceAppleSignIn } from "@/services/appleSignIn";
import { deviceBackgroundTasks } from "@/services/backgroundTasks";
import { createServerBillingGateway } from "@/services/billingGateway";
import { createId } from "@/services/createId";
import { DeviceDatePicker } from "@/services/DatePicker";
import { deviceEvents } from "@/services/deviceEvents";
import { deviceDocumentPicker } from "@/services/documentPicker";
import { deviceFileSharing } from "@/services/fileSharing";
import { createIosWidgetBridge } from "@/services/iosWidgetBridge";
import { devicePhotoFiles } from "@/services/photoFiles";
import { devicePhotoSource } from "@/services/photoSource";
import { devicePushGateway } from "@/services/pushGateway";
import { secureSessionStore } from "@/services/sessionStore";
import { deviceTextSharing } from "@/services/textSharing";
import type { Services } from "@/services/types";
import { DeviceViewfinder } from "@/services/Viewfinder";

export function createDeviceServices(apiUrl: string): Services {
  return {
    accessibility: deviceAccessibility,
    apiUrl,
    appleSignIn: deviceAppleSignIn,
    backgroundTasks: deviceBackgroundTasks,
    createBillingGateway: createServerBillingGateway,
    createId,
    DatePicker: DeviceDatePicker,
    deviceEvents,
    documentPicker: deviceDocumentPicker,
    fileSharing: deviceFileSharing,
    openSettings: () => Linking.openSettings(),
    photoFiles: devicePhotoFiles,
    photoSource: devicePhotoSource,
    pushGateway: devicePushGateway,
    sessionStore: secureSessionStore,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
    storage: AsyncStorage,
    textSharing: deviceTextSharing,
    Viewfinder: DeviceViewfinder,
    widgetBridge:
      Platform.OS === "ios"
        ? createIosWidgetBridge()
        : createAndroidWidgetBridge(),
  };
}
