import ArchiveIcon from "lucide-react-native/icons/archive";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { EditorScreen } from "@/components/EditorScreen";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useTrackerEntries } from "@/hooks/useEntries";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useServices } from "@/hooks/useServices";
import { selectChangedFields } from "@/lib/selectChangedFields";
import type { ScreenProps } from "@/navigation/types";
import {
  getNewTrackerFields,
  buildFormValues,
  buildTrackerFields,
  type TrackerFields,
} from "@/screens/trackers/trackerForm";
import {
  AppearanceFields,
  BehaviorFields,
  IdentityFields,
  KindFields,
} from "@/screens/trackers/TrackerFormFields";
import { useTrackerArchiving } from "@/screens/trackers/useTrackerArchiving";
import { useTrackerCreation } from "@/screens/trackers/useTrackerCreation";

export function TrackerEditorScreen({
  navigation,
  route,
}: ScreenProps<"TrackerEditor">): ReactNode {
  const { t } = useTranslation("trackers");
  const { trackersById, activeTrackers } = useNest();
  const { canManage } = useNestAccess();
  const { createId } = useServices();
  const getErrorMessage = useErrorMessage();
  const [trackerId] = useState(() => route.params?.trackerId ?? createId());
  const [tracker] = useState(trackersById.get(trackerId));
  const hasEntries = useTrackerEntries(trackerId).length > 0;
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const [fieldsWithNewUnit, setFieldsWithNewUnit] =
    useState<TrackerFields | null>(null);

  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildFormValues(
      tracker ??
        getNewTrackerFields(route.params?.subjectId ?? null, activeTrackers),
    ),
  });
  const archiving = useTrackerArchiving();
  const createTracker = useTrackerCreation(trackerId);
  const saving = useNestMutation((api, fields: TrackerFields) =>
    tracker
      ? api.patch("/trackers/{trackerId}", {
          path: { trackerId },
          body: selectChangedFields(tracker, fields),
        })
      : createTracker(fields),
  );

  function saveFields(fields: TrackerFields): void {
    setFieldsWithNewUnit(null);
    saving.mutate(fields);
  }

  const submitForm = handleSubmit((values) => {
    const fields = buildTrackerFields(values);
    if (hasEntries && fields.unit !== tracker?.unit)
      setFieldsWithNewUnit(fields);
    else saveFields(fields);
  });

  const trackerIcon = tracker && <TrackerIcon tracker={tracker} size={72} />;

  return (
    <EditorScreen
      title={t(tracker ? "editor.editTitle" : "editor.newTitle")}
      isDirty={formState.isDirty}
      isSaving={saving.isPending}
      isDone={saving.isSuccess || archiving.isSuccess}
      error={saving.error ? getErrorMessage(saving.error) : undefined}
      onSave={submitForm}
      onDone={tracker ? undefined : navigation.popToTop}
    >
      <IdentityFields control={control} autoFocus={!tracker} />
      <KindFields control={control} isLocked={hasEntries} />
      <AppearanceFields control={control} />
      <BehaviorFields control={control} />
      {tracker && !tracker.archived && canManage(tracker.createdBy) && (
        <Button
          variant="dangerText"
          icon={ArchiveIcon}
          label={t("editor.archive")}
          onPress={() => setIsConfirmingArchive(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirmingArchive && !archiving.isSuccess}
        intent="destructive"
        icon={trackerIcon}
        title={t("editor.archiveTitle", { name: tracker?.name })}
        message={t("editor.archiveMessage")}
        confirmLabel={t("editor.archiveConfirm")}
        busy={archiving.isPending}
        error={archiving.error ? getErrorMessage(archiving.error) : undefined}
        onConfirm={() => archiving.mutate({ trackerId, archived: true })}
        onCancel={() => setIsConfirmingArchive(false)}
      />
      {fieldsWithNewUnit && (
        <ConfirmSheet
          icon={trackerIcon}
          title={t("editor.unitChangeTitle")}
          message={t("editor.unitChangeMessage")}
          confirmLabel={t("editor.unitChangeConfirm")}
          onConfirm={() => saveFields(fieldsWithNewUnit)}
          onCancel={() => setFieldsWithNewUnit(null)}
        />
      )}
    </EditorScreen>
  );
}
