import { act, configure } from "@testing-library/react-native";

/** Runs each test of the calling file on fake timers, from 3:00 PM in New York. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date("2026-03-10T19:00:00.000Z"),
      doNotFake: ["nextTick", "queueMicrotask"],
    });
    // A waiting query advances the fake clock, which must not reach the next poll.
    configure({ asyncUtilTimeout: 1_000 });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
