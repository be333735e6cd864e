import { useTranslation } from "react-i18next";

import { RequestError } from "@/api/errors";

/** Returns the function that turns an error into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation("errors");
  return (error) =>
    error instanceof RequestError
      ? t(`codes.${error.code}`, { defaultValue: t("unexpected") })
      : t("unexpected");
}
