import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { LIMITS } from "@/constants/limits";
import { SIZES, SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import type { EntryFilter } from "@/lib/entries/entryFilter";
import type { ScreenProps } from "@/navigation/types";
import { EntryFilterBar } from "@/screens/entries/EntryFilterBar";
import { SearchResults } from "@/screens/search/SearchResults";
import { useDebouncedValue } from "@/screens/search/useDebouncedValue";

const SEARCH_DELAY_MS = 200;

export function SearchScreen({ route }: ScreenProps<"Search">): ReactNode {
  const { t } = useTranslation(["search", "common"]);
  const closeScreen = useCloseScreen();
  const [text, setText] = useState("");
  const [filter, setFilter] = useState<EntryFilter>(route.params?.filter ?? {});
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  return (
    <Screen
      scrollable={search === ""}
      header={
        <View style={styles.header}>
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeftIcon}
              label={t("common:back")}
              onPress={closeScreen}
            />
            <View style={styles.field}>
              <SearchField
                label={t("label")}
                value={text}
                onChangeText={setText}
                maxLength={LIMITS.searchMaxLength}
                autoFocus
              />
            </View>
          </View>
          <EntryFilterBar filter={filter} onChange={setFilter} />
        </View>
      }
    >
      {search === "" ? (
        <EmptyState
          illustration="search"
          title={t("prompt.title")}
          message={t("prompt.message")}
        />
      ) : (
        <SearchResults
          filter={{ ...filter, search }}
          onClearFilter={() => setFilter({})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.header,
  },
  field: { flex: 1 },
});
