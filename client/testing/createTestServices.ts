import { createServerBillingGateway } from "@/services/billingGateway";
import { createSyncServices } from "@/testing/createTestRuntime";
import { createTestWidgetBridge } from "@/testing/createTestWidgetBridge";

import { createFakePushGateway } from "../../dev/fakes/pushGateway";

export function createTestServices(session) {
  return {
    ...createSyncServices(session),
    appleSignIn: null,
    backgroundTasks: { registerSyncTask: jest.fn(async () => {}) },
    createBillingGateway: createServerBillingGateway,
    DatePicker: jest.fn(() => null),
    deviceEvents: {
      isForeground: () => true,
      onForegroundChange: jest.fn(() => () => {}),
      onReconnect: jest.fn(() => () => {}),
    },
    fileSharing: {
      writeCsv: jest.fn(async (name) => ({ name })),
      printPdf: jest.fn(async (name) => ({ name })),
      shareFile: jest.fn(),
    },
    pushGateway: createFakePushGateway(),
    textSharing: {
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    widgetBridge: createTestWidgetBridge(),
  };
}
