import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { DeviceViewfinder } from "@/services/Viewfinder";

jest.mock("expo-camera", () => ({
  CameraView: jest.fn(({ ref }) => {
    ref.current = { takePictureAsync: async () => ({ uri: "file:///a.jpg" }) };
    return null;
  }),
}));

it("resolves to the URI of the camera's picture", async () => {
  const ref = createRef();
  render(<DeviceViewfinder ref={ref} facing="back" />);

  expect(await ref.current.takePicture()).toBe("file:///a.jpg");
});

it("passes the facing and the callbacks to the camera", () => {
  const [onReady, onError] = [jest.fn(), jest.fn()];

  render(
    <DeviceViewfinder facing="front" onReady={onReady} onError={onError} />,
  );

  expect(CameraView.mock.lastCall[0]).toMatchObject({
    facing: "front",
    onCameraReady: onReady,
    onMountError: onError,
  });
});
