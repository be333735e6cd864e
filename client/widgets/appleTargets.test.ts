import { readFileSync } from "node:fs";
import path from "node:path";

import { globSync } from "tinyglobby";

import { THEMES } from "@/constants/theme";
import { getTrackerPalette, TRACKER_COLORS } from "@/constants/trackerColors";

import palette from "../../targets/tests/fixtures/palette.json";

const TARGETS_DIRECTORY = path.resolve(__dirname, "../../targets");

function readTargetFile(file) {
  return readFileSync(path.join(TARGETS_DIRECTORY, file), "utf8");
}

describe("palette fixture", () => {
  it.each(["light", "dark"])("has the colours of the %s theme", (scheme) => {
    expect(THEMES[scheme].colors).toMatchObject(palette.themes[scheme]);
  });

  it("has the dark variant of every tracker colour", () => {
    const pairs = TRACKER_COLORS.map((color) => [
      color,
      getTrackerPalette(color, "dark").solid,
    ]);

    expect(Object.fromEntries(pairs)).toEqual(palette.darkTrackerColors);
  });
});

describe("string catalog", () => {
  const { strings } = JSON.parse(
    readTargetFile("_shared/UI/Localizable.xcstrings"),
  );

  it("has exactly the keys that the Swift sources use", () => {
    const source = globSync("**/*.swift", { cwd: TARGETS_DIRECTORY })
      .map(readTargetFile)
      .join("\n");
    const usedKeys = source.match(/(?<=")(entry|status|watch|widget)\.\w+/g);
    const catalogKeys = Object.keys(strings).map((key) => key.split(" ")[0]);

    expect(new Set(usedKeys)).toEqual(new Set(catalogKeys));
  });

  it.each(["en", "de", "es"])("has every key in %s", (language) => {
    const missingKeys = Object.keys(strings).filter(
      (key) => !strings[key].localizations[language],
    );

    expect(missingKeys).toEqual([]);
  });
});
