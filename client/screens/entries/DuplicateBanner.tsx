import { StackActions, useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/api/types";
import { Banner } from "@/components/Banner";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { useDuplicateOf } from "@/screens/entries/useDuplicateOf";

interface DuplicateBannerProps {
  entry: Entry;
}

export function DuplicateBanner({ entry }: DuplicateBannerProps): ReactNode {
  const { t } = useTranslation("entries");
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { getAuthorName } = useEntryLabels();
  const now = useNow();
  const otherEntry = useDuplicateOf(entry);
  if (!otherEntry) return null;

  return (
    <Banner
      icon={CopyIcon}
      title={t("detail.duplicate.title")}
      message={t("detail.duplicate.message", {
        name: getAuthorName(otherEntry),
        dateTime: formatDateTime(Date.parse(otherEntry.occurredAt), now),
      })}
      action={{
        label: t("detail.duplicate.action"),
        onPress: () =>
          navigation.dispatch(
            StackActions.push("EntryDetail", { entryId: otherEntry.id }),
          ),
      }}
    />
  );
}
