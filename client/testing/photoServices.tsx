import { useEffect, useEffectEvent, useImperativeHandle } from "react";

/** The library holds `library.heic`, and converting a file appends `.jpg` to its URI. */
export function createTestPhotoSource(overrides = {}) {
  return {
    requestCameraPermission: jest.fn(async () => true),
    pickImages: jest.fn(async () => ["file:///library.heic"]),
    convertToJpeg: jest.fn(async (uri) => ({
      uri: `${uri}.jpg`,
      width: 2048,
      height: 1536,
    })),
    getByteCount: jest.fn(async () => 500_000),
    removeFile: jest.fn(async () => {}),
    ...overrides,
  };
}

export function TestViewfinder({ ref, facing, onReady }) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({
    takePicture: async () => `file:///${facing}-camera`,
  }));
  return null;
}
