import Trash2Icon from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EditorScreen } from "@/components/EditorScreen";
import { FormSection } from "@/components/FormSection";
import { SegmentedControl } from "@/components/SegmentedControl";
import { LIMITS } from "@/constants/limits";
import { SUBJECT_TYPES } from "@/constants/subjectTypes";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/navigation/types";
import { ProfilePhotoField } from "@/screens/photos/ProfilePhotoField";
import { usePhotoPicker } from "@/screens/photos/usePhotoPicker";
import { NameField } from "@/screens/shared/NameField";
import { SubjectAvatar } from "@/screens/shared/SubjectAvatar";
import { DeleteSubjectSheet } from "@/screens/subjects/DeleteSubjectSheet";
import {
  type SubjectFields,
  useSubjectSaving,
} from "@/screens/subjects/useSubjectSaving";

export function SubjectEditorScreen({
  navigation,
  route,
}: ScreenProps<"SubjectEditor">): ReactNode {
  const { t } = useTranslation("subjects");
  const { subjectsById } = useNest();
  const { canManage } = useNestAccess();
  const { createId } = useServices();
  const getErrorMessage = useErrorMessage();
  const [subjectId] = useState(() => route.params?.subjectId ?? createId());
  const [subject] = useState(subjectsById.get(subjectId));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  const { control, formState, handleSubmit } = useForm<SubjectFields>({
    defaultValues: {
      type: subject?.type ?? "pet",
      name: subject?.name ?? "",
      photo: subject?.photoId ? { id: subject.photoId } : null,
    },
  });
  const { field: type } = useController({ control, name: "type" });
  const { field: photo } = useController({ control, name: "photo" });
  const picker = usePhotoPicker({
    maxCount: 1,
    onPick: ([draft]) => photo.onChange(draft),
  });
  const saving = useSubjectSaving(subjectId, subject);

  return (
    <EditorScreen
      title={t(subject ? "editor.editTitle" : "editor.newTitle")}
      isDirty={formState.isDirty}
      isSaving={saving.isPending || picker.isPreparing}
      isDone={saving.isSuccess || isDeleted}
      error={saving.error ? getErrorMessage(saving.error) : undefined}
      onSave={handleSubmit((values) =>
        saving.mutate({ ...values, name: values.name.trim() }),
      )}
      onDone={
        subject
          ? undefined
          : () => navigation.popTo("AddTrackers", { subjectId })
      }
    >
      <ProfilePhotoField
        picker={picker}
        hasPhoto={photo.value !== null}
        isSaving={saving.isPending && photo.value !== null}
        onRemove={() => photo.onChange(null)}
      >
        <SubjectAvatar
          subject={{ type: type.value, photoId: photo.value?.id ?? null }}
          photoUri={photo.value?.uri}
          size={96}
        />
      </ProfilePhotoField>
      <FormSection label={t("editor.type")}>
        <SegmentedControl
          label={t("editor.type")}
          options={SUBJECT_TYPES.map((value) => ({
            value,
            label: t(`types.${value}`),
          }))}
          value={type.value}
          onChange={type.onChange}
        />
      </FormSection>
      <NameField
        control={control}
        name="name"
        label={t("editor.name")}
        placeholder={t(`editor.namePlaceholder.${type.value}`)}
        maxLength={LIMITS.subjectNameMaxLength}
        autoFocus={!subject}
      />
      {subject && canManage(subject.createdBy) && (
        <Button
          variant="dangerText"
          icon={Trash2Icon}
          label={t("deletion.action")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {subject && isConfirmingDelete && (
        <DeleteSubjectSheet
          subject={subject}
          onDeleted={() => setIsDeleted(true)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </EditorScreen>
  );
}
