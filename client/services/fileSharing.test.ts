import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { deviceFileSharing } from "@/services/fileSharing";

const mockWrite = jest.fn();
const mockMove = jest.fn();

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    constructor(...segments) {
      this.uri = segments.join("/");
    }
    write = (content) => mockWrite(this.uri, content);
    move = (destination, options) =>
      mockMove(this.uri, destination.uri, options);
  },
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ measurementSystem: "us" }]);
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/random.pdf" });
});

describe("deviceFileSharing", () => {
  it("writes a CSV into the cache directory", async () => {
    await deviceFileSharing.writeCsv("March.csv", "date");

    expect(mockWrite).toHaveBeenCalledWith("file:///cache/March.csv", "date");
  });

  it("renames the printed PDF, replacing an earlier export", async () => {
    await deviceFileSharing.printPdf("March.pdf", "<p>Report</p>");

    expect(mockMove).toHaveBeenCalledWith(
      "file:///cache/Print/random.pdf",
      "file:///cache/March.pdf",
      { overwrite: true },
    );
  });

  it.each([
    ["us", 612, 792],
    ["metric", 595, 842],
  ])(
    "prints for measurementSystem=%s on %i × %i points",
    async (measurementSystem, width, height) => {
      getLocales.mockReturnValue([{ measurementSystem }]);

      await deviceFileSharing.printPdf("March.pdf", "<p>Report</p>");

      expect(printToFileAsync).toHaveBeenCalledWith(
        expect.objectContaining({ html: "<p>Report</p>", width, height }),
      );
    },
  );

  it("rejects when printing fails", async () => {
    printToFileAsync.mockRejectedValue(new Error("Out of memory"));

    await expect(deviceFileSharing.printPdf("March.pdf", "")).rejects.toThrow(
      "Out of memory",
    );
  });

  it.each([
    ["writeCsv", "March.csv", "text/csv", "public.comma-separated-values-text"],
    ["printPdf", "March.pdf", "application/pdf", "com.adobe.pdf"],
  ])(
    "shares the result of %s with its type",
    async (method, name, mimeType, UTI) => {
      const file = await deviceFileSharing[method](name, "");

      await deviceFileSharing.shareFile(file);

      expect(shareAsync).toHaveBeenCalledWith(`file:///cache/${name}`, {
        mimeType,
        UTI,
        dialogTitle: name,
      });
    },
  );
});
