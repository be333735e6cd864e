import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { EditorScreen } from "@/components/EditorScreen";
import { FormTextField } from "@/components/FormTextField";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useProGate } from "@/hooks/useProGate";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { validateRequiredText } from "@/lib/validation";
import type { ScreenProps } from "@/navigation/types";
import { AllowedTrackersField } from "@/screens/guests/AllowedTrackersField";
import { DurationField } from "@/screens/guests/DurationField";
import { useReloadGuestLinks } from "@/screens/guests/useGuestLinks";

type GuestLinkFields = Omit<Schemas["NewGuestLink"], "id" | "nestId">;

const DEFAULT_DAY_COUNT = 3;

export function GuestLinkEditorScreen({
  navigation,
}: ScreenProps<"GuestLinkEditor">): ReactNode {
  const { t } = useTranslation("guests");
  const { api } = useSession();
  const { nest } = useNest();
  const getErrorMessage = useErrorMessage();
  const requirePro = useProGate();
  const reloadLinks = useReloadGuestLinks();
  const { createId } = useServices();
  const idsByInputRef = useRef(new Map<string, string>());

  const { control, formState, handleSubmit } = useForm<GuestLinkFields>({
    defaultValues: {
      guestName: "",
      expiresInDays: DEFAULT_DAY_COUNT,
      trackerIds: [],
    },
  });
  const duration = useController({ control, name: "expiresInDays" });
  const trackerIds = useController({
    control,
    name: "trackerIds",
    rules: { required: t("editor.trackersRequired") },
  });

  /** A link cannot be edited, so a retry repeats the id only while the input is the same. */
  function getLinkId(fields: GuestLinkFields): string {
    const input = JSON.stringify(fields);
    const id = idsByInputRef.current.get(input) ?? createId();
    idsByInputRef.current.set(input, id);
    return id;
  }

  const creation = useMutation({
    mutationFn: (fields: GuestLinkFields) =>
      api.post("/guest-links", {
        body: { ...fields, id: getLinkId(fields), nestId: nest.id },
      }),
    onSuccess: reloadLinks,
  });
  const submitForm = handleSubmit((fields) =>
    requirePro("guestLinks", () =>
      creation.mutate({ ...fields, guestName: fields.guestName.trim() }),
    ),
  );

  function describeError(error: Error): string {
    return hasErrorCode(error, "limit_reached")
      ? t("editor.limitReached", { limit: LIMITS.guestLinksPerNest })
      : getErrorMessage(error);
  }

  return (
    <EditorScreen
      title={t("editor.title")}
      saveLabel={t("editor.create")}
      isDirty={formState.isDirty}
      isSaving={creation.isPending}
      isDone={creation.isSuccess}
      error={creation.error ? describeError(creation.error) : undefined}
      onSave={submitForm}
      onDone={() =>
        navigation.popTo("GuestLinks", { guestLinkId: creation.data?.id })
      }
    >
      <FormTextField
        control={control}
        name="guestName"
        validate={(text) =>
          validateRequiredText(text, LIMITS.guestNameMaxLength)
        }
        label={t("editor.name")}
        hint={t("editor.nameHint")}
        maxLength={LIMITS.guestNameMaxLength}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DurationField
        dayCount={duration.field.value}
        onChange={duration.field.onChange}
      />
      <AllowedTrackersField
        trackerIds={trackerIds.field.value}
        error={trackerIds.fieldState.error?.message}
        onChange={trackerIds.field.onChange}
      />
    </EditorScreen>
  );
}
