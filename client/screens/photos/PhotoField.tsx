import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { DraftPhoto } from "@/screens/photos/draftPhotos";
import { PhotoSourceChips } from "@/screens/photos/PhotoSourceChips";
import { PhotoTile } from "@/screens/photos/PhotoTile";
import { PhotoViewer } from "@/screens/photos/PhotoViewer";
import type { PhotoPicker } from "@/screens/photos/usePhotoPicker";

interface PhotoFieldProps {
  picker: PhotoPicker;
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
}

/** The photos of an entry that is not saved yet. */
export function PhotoField({
  picker,
  photos,
  onChange,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <View style={styles.field}>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={styles.item}>
              <PhotoTile
                photo={photo}
                label={t("position", {
                  position: index + 1,
                  total: photos.length,
                })}
                onPress={() => setOpenIndex(index)}
                style={styles.tile}
              />
              <AppPressable
                label={t("removeAt", { position: index + 1 })}
                onPress={() =>
                  onChange(photos.filter(({ id }) => id !== photo.id))
                }
                style={styles.removeButton}
              >
                <View
                  style={[
                    styles.removeMark,
                    {
                      backgroundColor: colors.text,
                      borderColor: colors.background,
                    },
                  ]}
                >
                  <XIcon size={14} strokeWidth={3} color={colors.background} />
                </View>
              </AppPressable>
            </View>
          ))}
        </View>
      )}
      <PhotoSourceChips picker={picker} photoCount={photos.length} />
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
  field: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  item: { flexBasis: "25%", paddingTop: SPACING.sm, paddingRight: SPACING.sm },
  tile: { width: "100%", aspectRatio: 1 },
  removeButton: {
    position: "absolute",
    top: -SPACING.sm,
    right: -SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  removeMark: { padding: SPACING.xs, borderWidth: 2, borderRadius: RADII.pill },
});
