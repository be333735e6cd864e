import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { createAndroidWidgetBridge } from "@/services/androidWidgetBridge";
import { deviceAppleSignIn } from "@/services/appleSignIn";
import { deviceBackgroundTasks } from "@/services/backgroundTasks";
import { createServerBillingGateway } from "@/services/billingGateway";
import { createId } from "@/services/createId";
import { DeviceDatePicker } from "@/services/DatePicker";
import { deviceEvents } from "@/services/deviceEvents";
import { deviceFileSharing } from "@/services/fileSharing";
import { createIosWidgetBridge } from "@/services/iosWidgetBridge";
import { devicePhotoFiles } from "@/services/photoFiles";
import { devicePushGateway } from "@/services/pushGateway";
import { secureSessionStore } from "@/services/sessionStore";
import { deviceTextSharing } from "@/services/textSharing";
import type { Services } from "@/services/types";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    appleSignIn: deviceAppleSignIn,
    backgroundTasks: deviceBackgroundTasks,
    createBillingGateway: createServerBillingGateway,
    createId,
    DatePicker: DeviceDatePicker,
    deviceEvents,
    fileSharing: deviceFileSharing,
    photoFiles: devicePhotoFiles,
    pushGateway: devicePushGateway,
    sessionStore: secureSessionStore,
    storage: AsyncStorage,
    textSharing: deviceTextSharing,
    widgetBridge:
      Platform.OS === "ios"
        ? createIosWidgetBridge()
        : createAndroidWidgetBridge(),
  };
}
