import SwitchCameraIcon from "lucide-react-native/icons/switch-camera";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { RADII, SPACING, THEMES } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { FullScreenOverlay } from "@/screens/photos/FullScreenOverlay";
import type { ViewfinderHandle } from "@/services/Viewfinder";

interface CameraOverlayProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

type CameraStatus =
  "starting" | "ready" | "capturing" | "captureFailed" | "unavailable";

const SHUTTER_SIZE = 76;

export function CameraOverlay({
  onCapture,
  onClose,
}: CameraOverlayProps): ReactNode {
  const { t } = useTranslation("photos");
  const { Viewfinder } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isFacingFront, setIsFacingFront] = useState(false);
  const [status, setStatus] = useState<CameraStatus>("starting");
  const canCapture = status === "ready" || status === "captureFailed";

  function takePicture(): void {
    setStatus("capturing");
    viewfinderRef.current
      ?.takePicture()
      .then(onCapture, () => setStatus("captureFailed"));
  }

  return (
    <FullScreenOverlay
      title={t("camera.title")}
      headerAction={
        <IconButton
          icon={SwitchCameraIcon}
          label={t("camera.switch")}
          disabled={status === "capturing"}
          onPress={() => setIsFacingFront(!isFacingFront)}
        />
      }
      onClose={onClose}
    >
      <View style={styles.stage}>
        <View style={styles.viewfinder}>
          <Viewfinder
            ref={viewfinderRef}
            facing={isFacingFront ? "front" : "back"}
            onReady={() => setStatus("ready")}
            onError={() => setStatus("unavailable")}
          />
          {(status === "captureFailed" || status === "unavailable") && (
            <View style={styles.problem}>
              <Banner tone="danger" message={t(`camera.${status}`)} />
            </View>
          )}
        </View>
      </View>
      <AppPressable
        label={t("camera.shutter")}
        disabled={!canCapture}
        onPress={takePicture}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </AppPressable>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "center" },
  viewfinder: {
    alignSelf: "center",
    flexShrink: 1,
    width: "100%",
    aspectRatio: 3 / 4,
    overflow: "hidden",
    backgroundColor: THEMES.dark.colors.surface,
  },
  problem: { padding: SPACING.lg },
  shutter: {
    alignSelf: "center",
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    marginVertical: SPACING.xl,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: THEMES.dark.colors.text,
    borderRadius: RADII.pill,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: THEMES.dark.colors.text,
  },
});
