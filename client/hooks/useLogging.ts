import { useTranslation } from "react-i18next";

import type { Routine, Tracker } from "@/api/types";
import { useEntryCreation } from "@/hooks/useEntryCreation";
import { useLoggingStore } from "@/hooks/useLoggingStore";
import { useNest } from "@/hooks/useNest";
import { usePaywall } from "@/hooks/usePaywall";
import { useProGate } from "@/hooks/useProGate";
import { useRuntime } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { isNestReadOnly } from "@/lib/nestAccess";
import type { LoggingSheet } from "@/stores/loggingStore";

const DOUBLE_PRESS_WINDOW_MS = 700;

/** In a read-only nest, each of these explains why nothing can be logged. */
interface Logging {
  /** Logs a completion at once, unless it is within its minimum interval. Other kinds open the form. */
  logTracker: (tracker: Tracker) => void;
  /** Like `logTracker`, but opens the form where that would log at once. */
  confirmTracker: (tracker: Tracker) => void;
  openEntryForm: (tracker: Tracker) => void;
  openQuickLog: () => void;
  /** Opens the routine's form, or the Paywall without Pro. */
  logRoutine: (routine: Routine) => void;
}

export function useLogging(): Logging {
  const { t } = useTranslation("logging");
  const openPaywall = usePaywall();
  const requirePro = useProGate();
  const store = useLoggingStore();
  const { nest } = useNest();
  const { clock } = useRuntime();
  const { showToast } = useToast();
  const { findConflicts, saveCompletion } = useEntryCreation();

  function requireWritable<Arguments extends unknown[]>(
    action: (...args: Arguments) => void,
  ) {
    return (...args: Arguments) => {
      if (!isNestReadOnly(nest, clock.getNow())) return action(...args);
      store.setState({ sheet: null });
      showToast({
        tone: "info",
        message: t("readOnly.message"),
        action: {
          label: t("readOnly.action"),
          onPress: () => openPaywall("readOnly"),
        },
      });
    };
  }

  function openSheet(sheet: LoggingSheet): void {
    store.setState({ sheet });
  }

  /** The sheet that must precede logging `tracker`, or `null` if one tap is enough. */
  function getRequiredSheet(tracker: Tracker): LoggingSheet | null {
    if (tracker.kind !== "completion") return { type: "entryForm", tracker };
    const [conflict] = findConflicts([{ trackerId: tracker.id }]);
    return conflict ? { type: "duplicateWarning", conflict } : null;
  }

  function logTracker(tracker: Tracker): void {
    const time = clock.getNow();
    const { lastPress } = store.getState();
    if (
      lastPress?.trackerId === tracker.id &&
      Math.abs(time - lastPress.time) < DOUBLE_PRESS_WINDOW_MS
    )
      return;

    const sheet = getRequiredSheet(tracker);
    if (sheet) return openSheet(sheet);
    store.setState({ sheet: null, lastPress: { trackerId: tracker.id, time } });
    saveCompletion(tracker);
  }

  function logRoutine(routine: Routine): void {
    store.setState({ sheet: null });
    requirePro("routines", () => openSheet({ type: "routineForm", routine }));
  }

  return {
    logTracker: requireWritable(logTracker),
    confirmTracker: requireWritable((tracker) =>
      openSheet(getRequiredSheet(tracker) ?? { type: "entryForm", tracker }),
    ),
    openEntryForm: requireWritable((tracker) =>
      openSheet({ type: "entryForm", tracker }),
    ),
    openQuickLog: requireWritable(() => openSheet({ type: "quickLog" })),
    logRoutine: requireWritable(logRoutine),
  };
}
