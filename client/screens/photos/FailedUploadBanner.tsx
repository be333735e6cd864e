import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useSession } from "@/hooks/useSession";
import { useStorageErrorToast } from "@/hooks/useStorageErrorToast";
import { useSyncState } from "@/hooks/useSyncState";
import { selectEntryItems } from "@/sync/outbox/items";
import type { LocalEntry } from "@/sync/types";

interface FailedUploadBannerProps {
  entry: LocalEntry;
}

export function FailedUploadBanner({
  entry,
}: FailedUploadBannerProps): ReactNode {
  const { t } = useTranslation(["photos", "errors"]);
  const { engine } = useSession();
  const showStorageError = useStorageErrorToast();
  const outbox = useSyncState((state) => state.outbox);
  const failureCodes = selectEntryItems(outbox, entry.id).flatMap(
    ({ type, failureCode }) =>
      type === "photoUpload" && failureCode ? [failureCode] : [],
  );
  const [firstCode] = failureCodes;

  if (!firstCode) return null;
  return (
    <Banner
      tone="danger"
      title={t("uploadFailed", { count: failureCodes.length })}
      message={
        // The general sentence for this code asks the user to check a form.
        firstCode === "invalid_request"
          ? t("errors:unexpected")
          : t(`errors:codes.${firstCode}`, {
              defaultValue: t("errors:unexpected"),
            })
      }
      action={{
        label: t("retry"),
        onPress: () =>
          void engine.entries.retryEntry(entry.id).catch(showStorageError),
      }}
    />
  );
}
