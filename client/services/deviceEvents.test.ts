import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { deviceEvents } from "@/services/deviceEvents";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

// iOS is `inactive` under a system prompt or the app switcher, where the app is still visible.
const APP_STATES = [
  ["active", true],
  ["inactive", true],
  ["background", false],
];

let listener;
let subscription;

beforeEach(() => {
  listener = jest.fn();
  subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValue(subscription);
  addNetworkStateListener.mockReturnValue(subscription);
});

it.each(APP_STATES)(
  "reads the state %s as foreground: %s",
  (state, expected) => {
    AppState.currentState = state;

    expect(deviceEvents.isForeground()).toBe(expected);
  },
);

it.each(APP_STATES)(
  "reports a change to %s as foreground: %s",
  (state, expected) => {
    deviceEvents.onForegroundChange(listener);

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener.mock.calls).toEqual([[expected]]);
  },
);

it.each([
  [true, 1],
  [false, 0],
])("reports isConnected=%s as %i reconnects", (isConnected, expectedCount) => {
  deviceEvents.onReconnect(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it.each(["onForegroundChange", "onReconnect"])(
  "removes the subscription of %s",
  (methodName) => {
    const unsubscribe = deviceEvents[methodName](listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  },
);
