import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { PhotoPickerOutlet } from "@/screens/photos/PhotoPickerOutlet";
import type { PhotoPicker } from "@/screens/photos/usePhotoPicker";

interface ProfilePhotoFieldProps {
  picker: PhotoPicker;
  hasPhoto: boolean;
  isSaving: boolean;
  onRemove: () => void;
  /** The avatar. */
  children: ReactNode;
}

const BADGE_SIZE = 32;

/** Makes the avatar of a user or a subject the button that changes its photo. */
export function ProfilePhotoField({
  picker,
  hasPhoto,
  isSaving,
  onRemove,
  children,
}: ProfilePhotoFieldProps): ReactNode {
  const { t } = useTranslation("photos");
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isBusy = isSaving || picker.isPreparing;
  const title = t(hasPhoto ? "profile.change" : "profile.add");

  function chooseAction(action: () => void): void {
    setIsMenuOpen(false);
    action();
  }

  return (
    <View style={styles.field}>
      <AppPressable
        label={title}
        disabled={isBusy}
        aria-busy={isBusy}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        {children}
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          {isBusy ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <CameraIcon size={16} color={colors.onPrimary} />
          )}
        </View>
      </AppPressable>
      <PhotoPickerOutlet picker={picker} />
      <Sheet
        visible={isMenuOpen}
        title={title}
        onClose={() => setIsMenuOpen(false)}
      >
        <ListGroup>
          <ListRow
            icon={CameraIcon}
            title={t("profile.camera")}
            onPress={() => chooseAction(picker.openCamera)}
          />
          <ListRow
            icon={ImageIcon}
            title={t("profile.library")}
            onPress={() => chooseAction(picker.openLibrary)}
          />
          {hasPhoto && (
            <ListRow
              destructive
              icon={TrashIcon}
              title={t("remove")}
              onPress={() => chooseAction(onRemove)}
            />
          )}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: "stretch", gap: SPACING.md },
  button: { alignSelf: "center" },
  badge: {
    position: "absolute",
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.pill,
  },
});
