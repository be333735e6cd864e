import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardSegment, getCardPosition } from "@/components/CardSegment";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { SearchField } from "@/components/SearchField";
import { SPACING } from "@/constants/theme";
import { useListPadding } from "@/hooks/useBottomInset";
import { useNow } from "@/hooks/useNow";
import { joinCaption } from "@/lib/joinCaption";
import {
  findTimeZone,
  formatUtcOffset,
  searchTimeZones,
} from "@/lib/time/timeZones";

interface TimeZoneListProps {
  timeZone: string;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneList({
  timeZone,
  onSelect,
}: TimeZoneListProps): ReactNode {
  const { t } = useTranslation("nest");
  const listPadding = useListPadding();
  const now = useNow();
  const [query, setQuery] = useState("");
  const selected = findTimeZone(timeZone);
  const matches = searchTimeZones(query);
  const options =
    selected && query === ""
      ? [selected, ...matches.filter((option) => option !== selected)]
      : matches;

  return (
    <>
      <View style={styles.padded}>
        <SearchField
          label={t("timeZone.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={options}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listPadding}
        renderItem={({ item, index }) => (
          <CardSegment position={getCardPosition(index, options.length)}>
            <ListRow
              role="radio"
              selected={item === selected}
              title={item.city}
              subtitle={joinCaption(
                item.country,
                formatUtcOffset(now, item.name),
              )}
              onPress={() => onSelect(item.name)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t("timeZone.noMatches")}
            message={t("timeZone.noMatchesHint")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
