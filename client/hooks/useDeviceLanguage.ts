import { useLocales } from "expo-localization";
import { useEffect } from "react";

import { applyDeviceLanguage } from "@/locales/i18n";

/** Follows the device's language while mounted. Android changes it without restarting the app. */
export function useDeviceLanguage(): void {
  const locales = useLocales();
  useEffect(() => {
    applyDeviceLanguage(locales);
  }, [locales]);
}
