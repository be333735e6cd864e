import { FlashList } from "@shopify/flash-list";
import { useCalendars } from "expo-localization";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TimeZoneOption } from "@/api/types";
import { CardSegment, getCardPosition } from "@/components/CardSegment";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { SearchField } from "@/components/SearchField";
import { SkeletonList } from "@/components/SkeletonList";
import { SPACING } from "@/constants/theme";
import { useListPadding } from "@/hooks/useBottomInset";
import { useNow } from "@/hooks/useNow";
import { useTimeZones } from "@/hooks/useTimeZones";
import { joinCaption } from "@/lib/joinCaption";
import {
  findTimeZone,
  formatUtcOffset,
  isSupportedTimeZone,
  searchTimeZones,
} from "@/lib/time/timeZones";
import { QueryErrorState } from "@/screens/shared/QueryErrorState";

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
  const [{ timeZone: deviceZone }] = useCalendars();
  const timeZones = useTimeZones();
  const allOptions = timeZones.data ?? [];
  const selected = findTimeZone(allOptions, timeZone);
  const suggestions =
    query === "" ? [selected, findTimeZone(allOptions, deviceZone)] : [];
  const options = [
    ...new Set([...suggestions, ...searchTimeZones(allOptions, query)]),
  ].filter((option) => option !== undefined);

  function renderOption(option: TimeZoneOption): ReactNode {
    const { name, city, country } = option;
    const isSupported = isSupportedTimeZone(name);
    return (
      <ListRow
        role="radio"
        selected={option === selected}
        disabled={!isSupported}
        title={city}
        subtitle={joinCaption(
          country,
          isSupported ? formatUtcOffset(now, name) : undefined,
        )}
        onPress={() => onSelect(name)}
      />
    );
  }

  function renderEmptyList(): ReactElement {
    if (timeZones.isPending) return <SkeletonList />;
    if (timeZones.isError) return <QueryErrorState query={timeZones} />;
    return (
      <EmptyState
        illustration="search"
        title={t("timeZone.noMatches")}
        message={t("timeZone.noMatchesHint")}
      />
    );
  }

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
            {renderOption(item)}
          </CardSegment>
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
