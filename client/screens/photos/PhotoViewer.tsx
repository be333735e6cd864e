import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import TrashIcon from "lucide-react-native/icons/trash";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
} from "react-native-zoom-toolkit";

import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { SIZES, SPACING, THEMES } from "@/constants/theme";
import { FullScreenOverlay } from "@/screens/photos/FullScreenOverlay";
import { PhotoImage } from "@/screens/photos/PhotoImage";
import type { DisplayPhoto } from "@/screens/photos/useEntryPhotos";

interface PhotoViewerProps {
  photos: DisplayPhoto[];
  initialIndex: number;
  onRemove?: (photo: DisplayPhoto) => void;
  onClose: () => void;
}

const MAX_ZOOM_SCALE = 4;

export function PhotoViewer({
  photos,
  initialIndex,
  onRemove,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation("photos");
  const galleryRef = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<Size<number>>({ width: 0, height: 0 });
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // Another member can remove a photo while the viewer is open.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  function renderPhoto(item: DisplayPhoto) {
    return (
      <View
        style={[styles.frame, fitContainer(item.width / item.height, stage)]}
      >
        <PhotoImage photo={item} />
        <PhotoImage
          photo={item}
          size="full"
          fallback={
            <View style={styles.problem}>
              <Banner tone="warning" message={t("viewer.loadFailed")} />
            </View>
          }
        />
      </View>
    );
  }

  if (!photo) return null;
  return (
    <FullScreenOverlay
      title={t("position", { position: index + 1, total: photos.length })}
      headerAction={
        onRemove && (
          <IconButton
            icon={TrashIcon}
            label={t("remove")}
            onPress={() => onRemove(photo)}
          />
        )
      }
      onClose={onClose}
    >
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        <Gallery
          key={photos.length}
          ref={galleryRef}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={renderPhoto}
          initialIndex={index}
          gap={SPACING.lg}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={setSelectedIndex}
          onSwipe={(direction) => direction === "down" && onClose()}
        />
      </View>
      <View style={styles.footer}>
        {photos.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeftIcon}
              label={t("viewer.previous")}
              disabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <IconButton
              icon={ChevronRightIcon}
              label={t("viewer.next")}
              disabled={index === photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </>
        )}
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  frame: {
    justifyContent: "center",
    backgroundColor: THEMES.dark.colors.surface,
  },
  problem: { padding: SPACING.lg },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxl,
    height: SIZES.header,
  },
});
