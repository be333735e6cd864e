import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { LIMITS } from "@/constants/limits";
import { useTheme } from "@/hooks/useTheme";
import { PhotoPickerOutlet } from "@/screens/photos/PhotoPickerOutlet";
import type { PhotoPicker } from "@/screens/photos/usePhotoPicker";

interface PhotoSourceChipsProps {
  picker: PhotoPicker;
  photoCount: number;
}

/** The buttons that add photos to an entry. */
export function PhotoSourceChips({
  picker,
  photoCount,
}: PhotoSourceChipsProps): ReactNode {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();

  return (
    <>
      <PhotoPickerOutlet picker={picker} />
      {photoCount >= LIMITS.photosPerEntry ? (
        <AppText variant="secondary" color="textSecondary">
          {t("limitReached", { maxCount: LIMITS.photosPerEntry })}
        </AppText>
      ) : (
        <ChipRow>
          <Chip
            icon={CameraIcon}
            label={t("sources.camera")}
            disabled={picker.isPreparing}
            onPress={picker.openCamera}
          />
          <Chip
            icon={ImageIcon}
            label={t("sources.library")}
            disabled={picker.isPreparing}
            onPress={picker.openLibrary}
          />
          {picker.isPreparing && (
            <ActivityIndicator
              aria-label={t("preparing")}
              color={colors.primary}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}
