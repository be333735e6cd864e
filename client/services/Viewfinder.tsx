import { type CameraType, CameraView } from "expo-camera";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

export interface ViewfinderHandle {
  /** Resolves to the URI of a file in the cache directory. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraType;
  onReady: () => void;
  onError: () => void;
}

/** The camera's live picture, which fills its parent. */
export function DeviceViewfinder({
  ref,
  facing,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error("CameraView is not mounted");
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash="auto"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
