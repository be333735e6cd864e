import { createIosWidgetBridge } from "@/services/iosWidgetBridge";

import session from "../../targets/tests/fixtures/session.json";
import state from "../../targets/tests/fixtures/state.json";
import tap from "../../targets/tests/fixtures/tap.json";

const mockModule = {
  publishState: jest.fn(),
  readTaps: jest.fn(),
  connectWatch: jest.fn(),
  addListener: jest.fn(),
};
jest.mock("expo", () => ({ requireNativeModule: () => mockModule }));

it("publishes a snapshot as JSON", async () => {
  await createIosWidgetBridge().publishState(state);

  expect(mockModule.publishState).toHaveBeenLastCalledWith(
    JSON.stringify(state),
    true,
  );
});

it("tells the module when a state has no snapshot", async () => {
  await createIosWidgetBridge().publishState({ status: "signedOut" });

  expect(mockModule.publishState).toHaveBeenLastCalledWith(
    '{"status":"signedOut"}',
    false,
  );
});

it("parses the queued taps", async () => {
  mockModule.readTaps.mockResolvedValue([JSON.stringify(tap)]);

  expect(await createIosWidgetBridge().readQueuedTaps()).toEqual([tap]);
});

it("sends the watch only the token and the user's id", async () => {
  await createIosWidgetBridge().connectWatch(session);

  expect(mockModule.connectWatch).toHaveBeenCalledWith(
    '{"sessionToken":"token-1","user":{"id":"user-1"}}',
  );
});

it("passes the status of a watch event to the listener", () => {
  const listener = jest.fn();
  createIosWidgetBridge().onWatchStatusChange(listener);

  mockModule.addListener.mock.lastCall[1]({ status: "connected" });

  expect(listener).toHaveBeenCalledWith("connected");
});
