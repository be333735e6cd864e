import { useCalendars, useLocales } from "expo-localization";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { FormatterContext } from "@/hooks/useFormatter";
import { createDeviceFormatter } from "@/locales/createDeviceFormatter";

interface FormatterProviderProps {
  /** The current nest's zone. Without one, times are in the device's zone. */
  timeZone?: string;
  children: ReactNode;
}

export function FormatterProvider({
  timeZone,
  children,
}: FormatterProviderProps): ReactNode {
  const { language } = useTranslation().i18n;
  const [locale] = useLocales();
  const [calendar] = useCalendars();
  // The formatter holds caches, so its identity must not depend on the compiler's memoization.
  const formatter = useMemo(
    () => createDeviceFormatter(timeZone, language, locale, calendar),
    [timeZone, language, locale, calendar],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
