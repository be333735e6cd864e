import CameraOffIcon from "lucide-react-native/icons/camera-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { LIMITS } from "@/constants/limits";
import { BYTES_PER_MEGABYTE } from "@/constants/units";
import { useServices } from "@/hooks/useServices";
import { CameraOverlay } from "@/screens/photos/CameraOverlay";
import type { PhotoPicker } from "@/screens/photos/usePhotoPicker";

interface PhotoPickerOutletProps {
  picker: PhotoPicker;
}

/** Shows the picker's camera, or the reason why a photo was not added. */
export function PhotoPickerOutlet({
  picker: { isCameraOpen, problem, acceptPicture, closeCamera },
}: PhotoPickerOutletProps): ReactNode {
  const { t } = useTranslation("photos");
  const { openSettings } = useServices();

  if (isCameraOpen)
    return <CameraOverlay onCapture={acceptPicture} onClose={closeCamera} />;
  if (problem === null) return null;
  if (problem === "cameraDenied") {
    return (
      <Banner
        tone="warning"
        icon={CameraOffIcon}
        title={t("cameraDenied.title")}
        message={t("cameraDenied.message")}
        action={{
          label: t("cameraDenied.action"),
          onPress: () => void openSettings(),
        }}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      message={t(`problems.${problem}`, {
        maxMegabytes: LIMITS.photoMaxBytes / BYTES_PER_MEGABYTE,
      })}
    />
  );
}
