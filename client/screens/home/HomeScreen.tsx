import { useNavigation, useScrollToTop } from "@react-navigation/native";
import SearchIcon from "lucide-react-native/icons/search";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FloatingButton } from "@/components/FloatingButton";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useEntryHistory } from "@/hooks/useEntryHistory";
import { useLogging } from "@/hooks/useLogging";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { type EntryFilter, hasSelection } from "@/lib/entries/entryFilter";
import { EntryFilterBar } from "@/screens/entries/EntryFilterBar";
import { EntryList, type EntryListRef } from "@/screens/entries/EntryList";
import { useNestRefreshControl } from "@/screens/entries/useNestRefreshControl";
import { EmptyFeed } from "@/screens/home/EmptyFeed";
import { FailedEntriesBanner } from "@/screens/home/FailedEntriesBanner";
import { InvitePrompt } from "@/screens/home/InvitePrompt";
import { NestHeader } from "@/screens/home/NestHeader";
import { StatusTiles } from "@/screens/home/StatusTiles";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";
import { ConnectionNotice } from "@/screens/shared/ConnectionNotice";

function NestHome(): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const { nest, activeTrackers } = useNest();
  const { isReadOnly } = useNestAccess();
  const { openQuickLog } = useLogging();
  const [filter, setFilter] = useState<EntryFilter>({});
  const history = useEntryHistory(filter);
  const refreshControl = useNestRefreshControl();
  const listRef = useRef<EntryListRef>(null);
  useScrollToTop(listRef);

  const isFiltered = hasSelection(filter);
  const hasEntries =
    isFiltered || history.entries.length > 0 || history.status !== "complete";
  const canLog = !isReadOnly && activeTrackers.length > 0;
  const overview = (
    <View style={styles.overview}>
      <ReadOnlyBanner />
      <StatusTiles />
      <ConnectionNotice />
      <FailedEntriesBanner />
      {!isReadOnly && <InvitePrompt />}
      {hasEntries && <EntryFilterBar filter={filter} onChange={setFilter} />}
    </View>
  );
  const emptyFeed = (
    <EmptyFeed isFiltered={isFiltered} onClearFilter={() => setFilter({})} />
  );

  return (
    <Screen
      scrollable={!hasEntries}
      refreshControl={refreshControl}
      contentStyle={styles.content}
      header={
        <NestHeader
          name={nest.name}
          trailing={
            hasEntries && (
              <IconButton
                icon={SearchIcon}
                label={t("common:search")}
                onPress={() => navigation.navigate("Search", { filter })}
              />
            )
          }
        />
      }
      floatingButton={
        canLog && (
          <FloatingButton label={t("quickLog")} onPress={openQuickLog} />
        )
      }
    >
      {hasEntries ? (
        <EntryList
          ref={listRef}
          history={history}
          hasFloatingButton={canLog}
          header={overview}
          emptyState={emptyFeed}
        />
      ) : (
        <>
          {overview}
          {emptyFeed}
        </>
      )}
    </Screen>
  );
}

export function HomeScreen(): ReactNode {
  // The key resets the filter and the scroll position when the nest changes.
  return <NestHome key={useNest().nest.id} />;
}

const styles = StyleSheet.create({
  // As in the list, so that the first entry does not move the tiles.
  content: { paddingTop: 0 },
  overview: { gap: SPACING.sm },
});
