import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

const resources = { en };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLocales()[0].languageTag,
  supportedLngs: Object.keys(resources),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, never as HTML.
  interpolation: { escapeValue: false },
});
