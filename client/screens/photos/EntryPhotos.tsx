import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useStorageErrorToast } from "@/hooks/useStorageErrorToast";
import { storeDraftPhotos } from "@/screens/photos/draftPhotos";
import { FailedUploadBanner } from "@/screens/photos/FailedUploadBanner";
import { PhotoSourceChips } from "@/screens/photos/PhotoSourceChips";
import { PhotoTile } from "@/screens/photos/PhotoTile";
import { PhotoViewer } from "@/screens/photos/PhotoViewer";
import { useEntryPhotos } from "@/screens/photos/useEntryPhotos";
import { usePhotoPicker } from "@/screens/photos/usePhotoPicker";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";
import type { LocalEntry } from "@/sync/types";

interface EntryPhotosProps {
  entry: LocalEntry;
  canEdit: boolean;
}

/** The photos of a saved entry. Additions and removals go straight to the outbox. */
export function EntryPhotos({ entry, canEdit }: EntryPhotosProps): ReactNode {
  const { t } = useTranslation("photos");
  const { engine } = useSession();
  const { photoFiles } = useServices();
  const showStorageError = useStorageErrorToast();
  const photos = useEntryPhotos(entry);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [removedPhotoId, setRemovedPhotoId] = useState<string | null>(null);
  const picker = usePhotoPicker({
    maxCount: LIMITS.photosPerEntry - photos.length,
    onPick: (drafts) =>
      storeDraftPhotos(photoFiles, drafts, () =>
        engine.entries.addPhotos(entry, drafts),
      ).catch(showStorageError),
  });

  async function removePhoto(photoId: string): Promise<void> {
    await engine.entries.removePhoto(entry, photoId);
    setOpenIndex(null);
  }

  if (photos.length === 0 && !canEdit) return null;
  return (
    <Card>
      <SectionLabel>{t("title")}</SectionLabel>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.cell}>
              <PhotoTile
                photo={photo}
                imageSize="full"
                label={t("position", {
                  position: index + 1,
                  total: photos.length,
                })}
                onPress={() => setOpenIndex(index)}
                style={styles.tile}
              />
            </View>
          ))}
        </View>
      )}
      <FailedUploadBanner entry={entry} />
      {canEdit && (
        <PhotoSourceChips picker={picker} photoCount={photos.length} />
      )}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onRemove={canEdit ? ({ id }) => setRemovedPhotoId(id) : undefined}
          onClose={() => setOpenIndex(null)}
        />
      )}
      {removedPhotoId !== null && (
        <ConfirmRequestSheet
          icon={TrashIcon}
          title={t("removal.title")}
          message={t("removal.message")}
          confirmLabel={t("remove")}
          successMessage={t("removal.done")}
          sendRequest={() => removePhoto(removedPhotoId)}
          onClose={() => setRemovedPhotoId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: "40%" },
  tile: { width: "100%", aspectRatio: 4 / 3 },
});
