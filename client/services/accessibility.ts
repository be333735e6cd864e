import { AccessibilityInfo, type HostInstance } from "react-native";

export interface Accessibility {
  /** On iOS the message waits for current speech, which would otherwise cut it off. */
  announceMessage(message: string): void;
  /** Moves the screen reader's cursor to `view`, which must be `accessible`. */
  focusView(view: HostInstance): void;
  /** Resolves to the time that this user needs to reach a control that is usually shown for `defaultMs`. */
  getTimeoutMs(defaultMs: number): Promise<number>;
}

/** iOS has no timeout setting, and Android's is not raised by every screen reader. */
const SCREEN_READER_TIMEOUT_MS = 20_000;

export const deviceAccessibility: Accessibility = {
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  async getTimeoutMs(defaultMs) {
    const [recommendedMs, hasScreenReader] = await Promise.all([
      AccessibilityInfo.getRecommendedTimeoutMillis(defaultMs),
      AccessibilityInfo.isScreenReaderEnabled(),
    ]);
    return Math.max(
      defaultMs,
      recommendedMs,
      hasScreenReader ? SCREEN_READER_TIMEOUT_MS : 0,
    );
  },
};
