import { createServerBillingGateway } from "@/services/billingGateway";
import { createSyncServices } from "@/testing/createTestRuntime";
import { createTestWidgetBridge } from "@/testing/createTestWidgetBridge";

export function createTestServices(session) {
  return {
    ...createSyncServices(session),
    appleSignIn: null,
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
    textSharing: {
      shareText: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    widgetBridge: createTestWidgetBridge(),
  };
}
