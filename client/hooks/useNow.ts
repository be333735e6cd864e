import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";

const TICK_INTERVAL_MS = 15_000;

/**
 * The server's time in epoch milliseconds, for display. It advances on a timer and on
 * resume, so it can be behind a new entry; event handlers read `clock.getNow()`.
 */
export function useNow(): number {
  const { clock } = useRuntime();
  const { deviceEvents } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = deviceEvents.onForegroundChange(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deviceEvents]);

  return now;
}
