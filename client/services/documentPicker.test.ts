import { getDocumentAsync } from "expo-document-picker";

import { deviceDocumentPicker } from "@/services/documentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns the file as a form part that React Native can stream", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/1.csv", name: "Ivy.csv", size: 120 }],
  });

  expect(await deviceDocumentPicker.pickCsv()).toEqual({
    name: "Ivy.csv",
    byteCount: 120,
    formPart: { uri: "file:///cache/1.csv", name: "Ivy.csv", type: "text/csv" },
  });
});

it("resolves to null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickCsv()).toBeNull();
});
