import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { getCardPosition } from "@/components/CardSegment";
import { SPACING } from "@/constants/theme";
import { useListPadding } from "@/hooks/useBottomInset";
import type { EntryHistory } from "@/hooks/useEntryHistory";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { buildFeedItems, type FeedItem } from "@/lib/entries/feedItems";
import { EntryListRow } from "@/screens/entries/EntryListRow";
import { HistoryFooter } from "@/screens/entries/HistoryFooter";
import { RunHeaderRow } from "@/screens/entries/RunHeaderRow";
import { useNestRefreshControl } from "@/screens/entries/useNestRefreshControl";
import type { LocalEntry } from "@/sync/types";

export type EntryListRef = FlashListRef<FeedItem<LocalEntry>>;

interface EntryListProps {
  history: EntryHistory;
  /** `tracker` rows lead with the clock time, for a list of one tracker's entries. */
  variant?: "feed" | "tracker";
  header?: ReactElement;
  /** Shown when nothing matches and nothing is loading. */
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
  ref?: Ref<EntryListRef>;
}

/** An endless list of entries by day, with pull to refresh. It scrolls by itself. */
export function EntryList({
  history,
  variant = "feed",
  header,
  emptyState,
  hasFloatingButton,
  ref,
}: EntryListProps): ReactNode {
  const navigation = useNavigation();
  const { nest, routines } = useNest();
  const { formatDayHeading } = useFormatter();
  const padding = useListPadding({ hasFloatingButton });
  const now = useNow();
  const refreshControl = useNestRefreshControl();
  const items = buildFeedItems(history.entries, nest.timezone, routines);

  function openEntry(entryId: string): void {
    navigation.navigate("EntryDetail", { entryId });
  }

  function renderItem({ item }: { item: FeedItem<LocalEntry> }): ReactElement {
    switch (item.type) {
      case "day":
        return (
          <AppText
            role="heading"
            variant={variant === "feed" ? "heading" : "smallLabel"}
            style={styles.day}
          >
            {formatDayHeading(item.day, now)}
          </AppText>
        );
      case "gap":
        return <View style={styles.gap} />;
      case "run":
        return (
          <RunHeaderRow
            routineName={item.routineName}
            entryCount={item.entryCount}
          />
        );
      case "entry":
        return (
          <EntryListRow
            entry={item.entry}
            position={getCardPosition(item.rowIndex, item.rowCount)}
            variant={variant}
            now={now}
            onPress={openEntry}
          />
        );
    }
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      // Anchoring to the first row would scroll a new entry, and the header, out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={history.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListEmptyComponent={history.status === "loading" ? null : emptyState}
      ListFooterComponent={
        <HistoryFooter status={history.status} onRetry={history.retry} />
      }
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  gap: { height: SPACING.sm },
});
