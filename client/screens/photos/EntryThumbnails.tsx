import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { FailedUploadBanner } from "@/screens/photos/FailedUploadBanner";
import { PhotoTile } from "@/screens/photos/PhotoTile";
import { PhotoViewer } from "@/screens/photos/PhotoViewer";
import { useEntryPhotos } from "@/screens/photos/useEntryPhotos";
import type { LocalEntry } from "@/sync/types";

interface EntryThumbnailsProps {
  entry: LocalEntry;
}

/** The photos of a feed row. */
export function EntryThumbnails({ entry }: EntryThumbnailsProps): ReactNode {
  const { t } = useTranslation("photos");
  const photos = useEntryPhotos(entry);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            label={t("position", { position: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
          />
        ))}
      </View>
      {entry.unsentPhotos && <FailedUploadBanner entry={entry} />}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: "row", gap: 6 },
  tile: { flex: 1, maxWidth: 64, aspectRatio: 1 },
});
