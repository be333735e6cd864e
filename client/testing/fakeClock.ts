import { act } from "@testing-library/react-native";

/** Starts each test of the calling file at 3:00 PM in New York. `renderApp` provides the fake timers. */
export function fixStartTime() {
  beforeEach(() => {
    jest.setSystemTime(new Date("2026-03-10T19:00:00.000Z"));
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
