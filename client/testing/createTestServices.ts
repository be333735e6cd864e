import { deviceAccessibility } from "@/services/accessibility";
import { createServerBillingGateway } from "@/services/billingGateway";
import { createTestPushGateway } from "@/testing/createTestPushGateway";
import { createSyncServices } from "@/testing/createTestRuntime";
import { createTestWidgetBridge } from "@/testing/createTestWidgetBridge";
import { createTestPhotoSource, TestViewfinder } from "@/testing/photoServices";

export function createTestServices(session) {
  return {
    ...createSyncServices(session),
    accessibility: deviceAccessibility,
    appleSignIn: null,
    backgroundTasks: { registerSyncTask: jest.fn(async () => {}) },
    createBillingGateway: createServerBillingGateway,
    DatePicker: jest.fn(() => null),
    deviceEvents: {
      isForeground: () => true,
      onForegroundChange: jest.fn(() => () => {}),
      onReconnect: jest.fn(() => () => {}),
    },
    documentPicker: { pickCsv: jest.fn(async () => null) },
    fileSharing: {
      writeCsv: jest.fn(async (name) => ({ name })),
      printPdf: jest.fn(async (name) => ({ name })),
      shareFile: jest.fn(),
    },
    openSettings: jest.fn(async () => {}),
    photoSource: createTestPhotoSource(),
    pushGateway: createTestPushGateway(),
    setColorScheme: jest.fn(),
    textSharing: {
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    Viewfinder: TestViewfinder,
    widgetBridge: createTestWidgetBridge(),
  };
}
