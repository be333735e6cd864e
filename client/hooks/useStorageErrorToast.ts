import { useTranslation } from "react-i18next";

import { useToast } from "@/hooks/useToast";

/** Returns the handler for a rejected entry command, which means that the phone's storage failed. */
export function useStorageErrorToast(): () => void {
  const { t } = useTranslation("logging");
  const { showToast } = useToast();
  return () => showToast({ tone: "error", message: t("storageFailed") });
}
