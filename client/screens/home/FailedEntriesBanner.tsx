import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/Banner";
import { getCardPosition } from "@/components/CardSegment";
import { Sheet } from "@/components/Sheet";
import { useEntryView } from "@/hooks/useEntries";
import { useNow } from "@/hooks/useNow";
import { EntryListRow } from "@/screens/entries/EntryListRow";

/** Leads to the entries that the server rejected, however far down the feed they are. */
export function FailedEntriesBanner(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const now = useNow();
  const [isListOpen, setIsListOpen] = useState(false);
  const failedEntries = useEntryView().entries.filter(
    ({ syncState }) => syncState === "failed",
  );
  const count = failedEntries.length;
  const [firstEntry] = failedEntries;
  if (!firstEntry) return null;

  function openEntry(entryId: string): void {
    setIsListOpen(false);
    navigation.navigate("EntryDetail", { entryId });
  }

  return (
    <>
      <Banner
        tone="danger"
        message={t("failed.message", { count })}
        action={{
          label: t("failed.action"),
          onPress: () =>
            count === 1 ? openEntry(firstEntry.id) : setIsListOpen(true),
        }}
      />
      <Sheet
        visible={isListOpen}
        title={t("failed.title")}
        subtitle={t("failed.subtitle")}
        onClose={() => setIsListOpen(false)}
      >
        <View>
          {failedEntries.map((entry, index) => (
            <EntryListRow
              key={entry.id}
              entry={entry}
              variant="dated"
              position={getCardPosition(index, count)}
              now={now}
              onPress={openEntry}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
