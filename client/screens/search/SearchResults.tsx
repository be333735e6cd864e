import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { useEntryView } from "@/hooks/useEntries";
import { useEntryHistory } from "@/hooks/useEntryHistory";
import { useFormatter } from "@/hooks/useFormatter";
import { useSyncState } from "@/hooks/useSyncState";
import { type EntryFilter, hasSelection } from "@/lib/entries/entryFilter";
import { EntryList } from "@/screens/entries/EntryList";

interface SearchResultsProps {
  filter: EntryFilter;
  onClearFilter: () => void;
}

export function SearchResults({
  filter,
  onClearFilter,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation(["search", "entries"]);
  const { formatDate } = useFormatter();
  const { completeFrom } = useEntryView();
  const isOnline = useSyncState((state) => state.isOnline);
  const history = useEntryHistory(filter);
  const isFiltered = hasSelection(filter);

  return (
    <EntryList
      history={history}
      header={
        isOnline ? undefined : (
          <Banner
            icon={CloudOffIcon}
            message={t("offline", {
              date: formatDate(Date.parse(completeFrom)),
            })}
          />
        )
      }
      emptyState={
        <EmptyState
          illustration="search"
          title={t("noMatches.title")}
          message={t(
            isFiltered ? "noMatches.filteredMessage" : "noMatches.message",
            { search: filter.search },
          )}
          action={
            isFiltered
              ? { label: t("entries:filters.clear"), onPress: onClearFilter }
              : undefined
          }
        />
      }
    />
  );
}
