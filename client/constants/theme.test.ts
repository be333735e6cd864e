import { THEMES } from "@/constants/theme";
import { getTrackerPalette, TRACKER_COLORS } from "@/constants/trackerColors";

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("the %s theme", (scheme) => {
  const { colors } = THEMES[scheme];

  it.each([
    ["textSecondary", "surfaceRaised"],
    ["primary", "surface"],
    ["onPrimary", "primary"],
    ["warning", "warningSurface"],
    ["danger", "dangerSurface"],
    ["danger", "surface"],
  ])("gives %s on %s a contrast of 4.5", (content, fill) => {
    expect(getContrast(colors[content], colors[fill])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  it.each(TRACKER_COLORS)(
    "gives the tracker color %s a contrast of 4.5 on a card",
    (color) => {
      expect(
        getContrast(getTrackerPalette(color, scheme).solid, colors.surface),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
