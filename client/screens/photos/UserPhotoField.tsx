import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { SPACING } from "@/constants/theme";
import { UPLOAD_TIMEOUT_MS } from "@/constants/timing";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useServices } from "@/hooks/useServices";
import { useRuntime, useSession } from "@/hooks/useSession";
import {
  type DraftPhoto,
  uploadDraftPhoto,
} from "@/screens/photos/draftPhotos";
import { ProfilePhotoField } from "@/screens/photos/ProfilePhotoField";
import { usePhotoPicker } from "@/screens/photos/usePhotoPicker";
import { MemberAvatar } from "@/screens/shared/MemberAvatar";

/** The signed-in user's avatar. A change is saved at once. */
export function UserPhotoField(): ReactNode {
  const { t } = useTranslation("photos");
  const runtime = useRuntime();
  const { api, engine, user } = useSession();
  const { photoFiles } = useServices();
  const getErrorMessage = useErrorMessage();
  const saving = useMutation({
    mutationFn: (draft: DraftPhoto | null) =>
      draft
        ? uploadDraftPhoto(photoFiles, draft, (form) =>
            api.put("/me/avatar", { form, timeoutMs: UPLOAD_TIMEOUT_MS }),
          )
        : api.delete("/me/avatar"),
    onSuccess: async (updatedUser) => {
      await runtime.updateUser(updatedUser);
      void engine.syncAllNests();
    },
  });
  const picker = usePhotoPicker({
    maxCount: 1,
    // The banner below shows a failure.
    onPick: async ([draft]) => {
      await Promise.allSettled([saving.mutateAsync(draft)]);
    },
  });

  return (
    <View style={styles.field}>
      <ProfilePhotoField
        picker={picker}
        hasPhoto={user.avatarPhotoId !== null}
        isSaving={saving.isPending}
        onRemove={() => saving.mutate(null)}
      >
        <MemberAvatar
          member={{ ...user, displayName: user.displayName ?? "" }}
          size={80}
        />
      </ProfilePhotoField>
      {saving.isError && (
        <Banner
          tone="danger"
          title={t("profile.saveFailed")}
          message={getErrorMessage(saving.error)}
          action={{
            label: t("retry"),
            onPress: () => saving.mutate(saving.variables),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: "stretch", gap: SPACING.md },
});
