import Trash2Icon from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import type { Routine } from "@/api/types";
import { Button } from "@/components/Button";
import { EditorScreen } from "@/components/EditorScreen";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useProGate } from "@/hooks/useProGate";
import { useRetryableCreate } from "@/hooks/useRetryableCreate";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/types";
import { RoutineTrackersField } from "@/screens/routines/RoutineTrackersField";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";
import { NameField } from "@/screens/shared/NameField";

type RoutineFields = Pick<Routine, "name" | "trackerIds">;

export function RoutineEditorScreen({
  route,
}: ScreenProps<"RoutineEditor">): ReactNode {
  const { t } = useTranslation(["routines", "common"]);
  const { nest, routines } = useNest();
  const { api } = useSession();
  const { canManage } = useNestAccess();
  const { createId } = useServices();
  const getErrorMessage = useErrorMessage();
  const requirePro = useProGate();
  const [routineId] = useState(() => route.params?.routineId ?? createId());
  const [routine] = useState(routines.find(({ id }) => id === routineId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const { control, formState, handleSubmit } = useForm<RoutineFields>({
    defaultValues: {
      name: routine?.name ?? "",
      trackerIds: routine?.trackerIds ?? [],
    },
  });
  const trackerIds = useController({
    control,
    name: "trackerIds",
    rules: { required: t("editor.trackersRequired") },
  });

  const path = { routineId };
  const sendUpdate = (body: RoutineFields) =>
    api.patch("/routines/{routineId}", { path, body });
  const createRoutine = useRetryableCreate({
    sendCreate: (fields) =>
      api.post("/routines", {
        body: { ...fields, id: routineId, nestId: nest.id },
      }),
    sendUpdate,
  });
  const saving = useNestMutation((_api, fields: RoutineFields) =>
    routine ? sendUpdate(fields) : createRoutine(fields),
  );
  const deletion = useNestMutation(() =>
    api.delete("/routines/{routineId}", { path }),
  );
  const submitForm = handleSubmit((fields) =>
    requirePro("routines", () =>
      saving.mutate({ ...fields, name: fields.name.trim() }),
    ),
  );

  function describeError(error: Error): string {
    return hasErrorCode(error, "limit_reached")
      ? t("editor.limitReached", { limit: LIMITS.routinesPerNest })
      : getErrorMessage(error);
  }

  return (
    <EditorScreen
      title={t(routine ? "editor.editTitle" : "editor.newTitle")}
      isDirty={formState.isDirty}
      isSaving={saving.isPending}
      isDone={saving.isSuccess || deletion.isSuccess}
      error={saving.error ? describeError(saving.error) : undefined}
      onSave={submitForm}
    >
      <NameField
        control={control}
        name="name"
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        maxLength={LIMITS.routineNameMaxLength}
        autoCapitalize="sentences"
        autoFocus={!routine}
      />
      <RoutineTrackersField
        trackerIds={trackerIds.field.value}
        error={trackerIds.fieldState.error?.message}
        onChange={trackerIds.field.onChange}
      />
      {routine && canManage(routine.createdBy) && (
        <Button
          variant="dangerText"
          icon={Trash2Icon}
          label={t("deletion.action")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {routine && isConfirmingDelete && (
        <ConfirmRequestSheet
          icon={Trash2Icon}
          title={t("deletion.title", { name: routine.name })}
          message={t("deletion.message")}
          confirmLabel={t("common:delete")}
          successMessage={t("deletion.done", { name: routine.name })}
          sendRequest={deletion.mutateAsync}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </EditorScreen>
  );
}
