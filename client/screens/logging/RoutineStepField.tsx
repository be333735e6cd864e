import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { ListRow } from "@/components/ListRow";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SPACING } from "@/constants/theme";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNow } from "@/hooks/useNow";
import type { TimeInput } from "@/lib/entries/entryForm";
import type { ValueInput } from "@/lib/entries/entryValue";
import { ValueField } from "@/screens/logging/ValueField";

export interface RoutineFormValues {
  time: TimeInput;
  note: string;
  steps: { isIncluded: boolean; value: ValueInput }[];
}

interface RoutineStepFieldProps {
  control: Control<RoutineFormValues>;
  index: number;
  tracker: Tracker;
}

/** One tracker of a routine: a check box that includes it in this run, and its input. */
export function RoutineStepField({
  control,
  index,
  tracker,
}: RoutineStepFieldProps): ReactNode {
  const { describeLastEntry, getTrackerTitle } = useEntryLabels();
  const [lastEntry] = useTrackerEntries(tracker.id);
  const now = useNow();
  const { field } = useController({
    control,
    name: `steps.${index}.isIncluded`,
  });

  return (
    <>
      <ListRow
        role="checkbox"
        title={getTrackerTitle(tracker)}
        subtitle={describeLastEntry(lastEntry, now)}
        leading={<TrackerIcon tracker={tracker} />}
        selected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      {field.value && tracker.kind !== "completion" && (
        <View style={styles.input}>
          <ValueField
            control={control}
            name={`steps.${index}.value`}
            tracker={tracker}
            isSkipped={({ steps }) => !steps[index]?.isIncluded}
            isInline
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { paddingBottom: SPACING.md },
});
