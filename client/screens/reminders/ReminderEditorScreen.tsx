import Trash2Icon from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Reminder } from "@/api/types";
import { Button } from "@/components/Button";
import { EditorScreen } from "@/components/EditorScreen";
import { FormSection } from "@/components/FormSection";
import { FormTextField } from "@/components/FormTextField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/types";
import {
  ClockTimeField,
  TrackerField,
  WeekdaysField,
} from "@/screens/reminders/ReminderFields";
import {
  isValidOverdueHours,
  buildFormValues,
  buildRule,
} from "@/screens/reminders/reminderForm";
import { ReminderPreview } from "@/screens/reminders/ReminderPreview";
import { useReminderSaving } from "@/screens/reminders/useReminderSaving";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

const MODES: Reminder["mode"][] = ["time", "weekdays", "overdue"];

export function ReminderEditorScreen({
  route,
}: ScreenProps<"ReminderEditor">): ReactNode {
  const { t } = useTranslation(["reminders", "common"]);
  const { reminders } = useSession();
  const { activeTrackers } = useNest();
  const { createId } = useServices();
  const getErrorMessage = useErrorMessage();
  const [reminderId] = useState(() => route.params?.reminderId ?? createId());
  const [reminder] = useState(() =>
    reminders.store.getState().reminders?.find(({ id }) => id === reminderId),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  const trackerId =
    reminder?.trackerId ??
    route.params?.trackerId ??
    activeTrackers[0]?.id ??
    "";
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildFormValues(trackerId, reminder),
  });
  const { field: mode } = useController({ control, name: "mode" });
  const isEnabled = reminder?.enabled ?? true;
  const saving = useReminderSaving(reminderId);

  return (
    <EditorScreen
      title={t(reminder ? "editor.editTitle" : "editor.newTitle")}
      isDirty={formState.isDirty}
      isSaving={saving.isPending}
      isDone={saving.isSuccess || isDeleted}
      error={saving.error ? getErrorMessage(saving.error) : undefined}
      onSave={handleSubmit((values) =>
        saving.mutate({
          ...buildRule(values),
          trackerId: values.trackerId,
          enabled: isEnabled,
        }),
      )}
    >
      <TrackerField control={control} />
      <FormSection label={t("editor.mode")}>
        <SegmentedControl
          label={t("editor.mode")}
          options={MODES.map((value) => ({
            value,
            label: t(`editor.modes.${value}`),
          }))}
          value={mode.value}
          onChange={mode.onChange}
        />
      </FormSection>
      {mode.value === "weekdays" && <WeekdaysField control={control} />}
      {mode.value === "overdue" ? (
        <FormTextField
          control={control}
          name="overdueHours"
          label={t("editor.hours")}
          hint={t("editor.hoursHint")}
          inputMode="numeric"
          validate={(text) =>
            isValidOverdueHours(text)
              ? undefined
              : t("editor.hoursInvalid", { maximum: LIMITS.overdueMaxHours })
          }
        />
      ) : (
        <ClockTimeField control={control} />
      )}
      {isEnabled && (
        <ReminderPreview control={control} createdAt={reminder?.createdAt} />
      )}
      {reminder && (
        <Button
          variant="dangerText"
          icon={Trash2Icon}
          label={t("editor.delete")}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <ConfirmRequestSheet
          icon={Trash2Icon}
          title={t("editor.deleteTitle")}
          message={t("editor.deleteMessage")}
          confirmLabel={t("common:delete")}
          sendRequest={() =>
            reminders.deleteReminder(reminderId).then(() => setIsDeleted(true))
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </EditorScreen>
  );
}
