import { i18n } from "@/locales/i18n";

import appConfig from "../../app.json";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const LANGUAGES = Object.keys(i18n.options.resources);

function flattenStrings(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getStrings(language) {
  return new Map(flattenStrings(i18n.getDataByLanguage(language)));
}

/** The English keys, with each plural key in every CLDR category of `language`. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...getStrings("en").keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)];
}

function listVariables(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

describe.each(LANGUAGES)("%s", (language) => {
  const strings = getStrings(language);
  const expectedKeys = listExpectedKeys(language);

  it("has no missing key or plural form", () => {
    expect(expectedKeys.filter((key) => !strings.get(key))).toEqual([]);
  });

  it("has no surplus key or plural form", () => {
    expect(
      [...strings.keys()].filter((key) => !expectedKeys.includes(key)),
    ).toEqual([]);
  });

  it("uses the interpolation variables of the English strings", () => {
    const englishStrings = getStrings("en");

    const mismatches = [...strings].filter(([key, text]) => {
      const englishText =
        englishStrings.get(key) ??
        englishStrings.get(key.replace(PLURAL_SUFFIX, "_other"));
      return englishText && listVariables(text) !== listVariables(englishText);
    });

    expect(mismatches).toEqual([]);
  });
});

describe("app.json", () => {
  it("declares every language as a supported locale", () => {
    expect(appConfig.expo.plugins).toContainEqual([
      "expo-localization",
      { supportedLocales: LANGUAGES },
    ]);
  });

  it.each(LANGUAGES.filter((language) => language !== "en"))(
    "translates the iOS permission texts into %s",
    (language) => {
      expect(Object.keys(appConfig.expo.locales[language].ios)).toEqual([
        "NSCameraUsageDescription",
        "NSPhotoLibraryUsageDescription",
      ]);
    },
  );
});
