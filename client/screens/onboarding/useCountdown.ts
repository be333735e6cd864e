import { useEffect, useState } from "react";

const SECOND_MS = 1000;

/** Counts down from `durationSeconds`, by the clock, since timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / SECOND_MS);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startedAt]);

  function restartCountdown(): void {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
