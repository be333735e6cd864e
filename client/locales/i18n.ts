import { getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

const FALLBACK_LANGUAGE = "en";
const resources = { en, de, es };

/** `locales` is in the user's order of preference. */
function selectLanguage(locales: Locale[]): string {
  const supportedLocale = locales.find(
    ({ languageCode }) => languageCode !== null && languageCode in resources,
  );
  return supportedLocale?.languageCode ?? FALLBACK_LANGUAGE;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: selectLanguage(getLocales()),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Switches to the device's preferred language. The resources are bundled, so the change is synchronous. */
export function applyDeviceLanguage(locales: Locale[] = getLocales()): void {
  const language = selectLanguage(locales);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
