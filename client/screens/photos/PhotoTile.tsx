import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { ProgressBar } from "@/components/ProgressBar";
import { RADII, SPACING, TONE_COLORS } from "@/constants/theme";
import { useSyncState } from "@/hooks/useSyncState";
import { useTheme } from "@/hooks/useTheme";
import { joinLabels } from "@/lib/joinLabels";
import { PhotoImage } from "@/screens/photos/PhotoImage";
import type { DisplayPhoto } from "@/screens/photos/useEntryPhotos";

interface PhotoTileProps {
  photo: DisplayPhoto;
  label: string;
  onPress: () => void;
  /** Sets the tile's size. */
  style: StyleProp<ViewStyle>;
  imageSize?: "thumbnail" | "full";
}

const UPLOAD_MARKS = {
  pending: { Icon: CloudUploadIcon, ...TONE_COLORS.warning },
  failed: { Icon: CircleAlertIcon, ...TONE_COLORS.danger },
};

export function PhotoTile({
  photo,
  label,
  onPress,
  style,
  imageSize,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  const progress = useSyncState((state) => state.uploadProgress[photo.id]);
  const status = progress === undefined ? photo.uploadState : "uploading";
  const mark = status && status !== "uploading" && UPLOAD_MARKS[status];

  return (
    <AppPressable
      label={joinLabels(label, status && t(`uploadStates.${status}`))}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceRaised }, style]}
    >
      <PhotoImage
        photo={photo}
        size={imageSize}
        fallback={<ImageOffIcon size={20} color={colors.textSecondary} />}
      />
      {mark && (
        <View style={[styles.mark, { backgroundColor: colors[mark.fill] }]}>
          <mark.Icon size={14} color={colors[mark.content]} />
        </View>
      )}
      {progress !== undefined && (
        <View style={[styles.progress, { backgroundColor: colors.background }]}>
          <ProgressBar
            label={t("uploadStates.uploading")}
            progress={progress}
          />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.input,
  },
  mark: {
    position: "absolute",
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
  progress: {
    position: "absolute",
    left: 6,
    right: 6,
    bottom: 6,
    padding: 2,
    borderRadius: RADII.pill,
  },
});
