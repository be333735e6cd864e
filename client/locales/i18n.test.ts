import { applyDeviceLanguage, i18n } from "@/locales/i18n";

function buildLocales(languageCodes) {
  return languageCodes.map((languageCode) => ({ languageCode }));
}

it.each([
  [["de", "en"], "de"],
  [["en", "de"], "en"],
  [["ca", "es", "en"], "es"],
  [["fr", "ja"], "en"],
  [[null, "de"], "de"],
])("selects the language of a device that prefers %j", (codes, expected) => {
  applyDeviceLanguage(buildLocales(codes));

  expect(i18n.language).toBe(expected);
});

it.each([
  ["de", 1, "1 Eintrag"],
  ["de", 0, "0 Einträge"],
  ["es", 1, "1 registro"],
  ["es", 2, "2 registros"],
])("uses the plural form of %s for %d", (lng, count, expected) => {
  expect(i18n.t("entries:run.entryCount", { lng, count })).toBe(expected);
});
