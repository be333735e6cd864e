import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { useEntryCreation } from "@/hooks/useEntryCreation";
import { useLoggingStore } from "@/hooks/useLoggingStore";
import { ConflictWarningSheet } from "@/screens/logging/ConflictWarningSheet";
import { NewEntrySheet } from "@/screens/logging/NewEntrySheet";
import { QuickLogSheet } from "@/screens/logging/QuickLogSheet";
import { RoutineRunSheet } from "@/screens/logging/RoutineRunSheet";
import type { LoggingSheet } from "@/stores/loggingStore";

interface OpenSheetProps {
  sheet: LoggingSheet;
}

function OpenSheet({ sheet }: OpenSheetProps): ReactNode {
  const store = useLoggingStore();
  const { saveCompletion } = useEntryCreation();

  function closeSheet(): void {
    store.setState({ sheet: null });
  }

  switch (sheet.type) {
    case "quickLog":
      return <QuickLogSheet onClose={closeSheet} />;
    case "entryForm":
      return (
        <NewEntrySheet
          key={sheet.tracker.id}
          tracker={sheet.tracker}
          onClose={closeSheet}
        />
      );
    case "routineForm":
      return <RoutineRunSheet routine={sheet.routine} onClose={closeSheet} />;
    case "duplicateWarning":
      return (
        <ConflictWarningSheet
          conflicts={[sheet.conflict]}
          onCancel={closeSheet}
          onConfirm={() => {
            // The second press of a double press finds the sheet closed.
            if (store.getState().sheet !== sheet) return;
            closeSheet();
            saveCompletion(sheet.conflict.tracker);
          }}
        />
      );
  }
}

/** Renders the sheet that `useLogging` opened, above any screen. */
export function LoggingSheets(): ReactNode {
  const navigation = useNavigation();
  const store = useLoggingStore();
  const sheet = useStore(store, (state) => state.sheet);

  // Quick Log would cover the screen that a link or notification opens. A form stays, since it holds input.
  useEffect(
    () =>
      navigation.addListener("state", () => {
        if (store.getState().sheet?.type === "quickLog")
          store.setState({ sheet: null });
      }),
    [navigation, store],
  );

  return sheet && <OpenSheet sheet={sheet} />;
}
