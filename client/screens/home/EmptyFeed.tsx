import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";

interface EmptyFeedProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function EmptyFeed({
  isFiltered,
  onClearFilter,
}: EmptyFeedProps): ReactNode {
  const { t } = useTranslation(["home", "entries"]);
  const navigation = useNavigation();
  const { activeTrackers } = useNest();
  const { isReadOnly } = useNestAccess();

  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t("noMatches.title")}
        message={t("noMatches.message")}
        action={{ label: t("entries:filters.clear"), onPress: onClearFilter }}
      />
    );
  }

  if (isReadOnly) {
    return (
      <EmptyState
        illustration="activity"
        title={t("empty.title")}
        message={t("empty.readOnly")}
      />
    );
  }

  const createAction = {
    label: t("empty.action"),
    onPress: () => navigation.navigate("AddTrackers"),
  };
  const hasTrackers = activeTrackers.length > 0;
  return (
    <EmptyState
      illustration="activity"
      title={t("empty.title")}
      message={t(hasTrackers ? "empty.withTrackers" : "empty.withoutTrackers")}
      action={hasTrackers ? undefined : createAction}
      secondaryAction={
        hasTrackers
          ? createAction
          : {
              label: t("empty.addSubject"),
              onPress: () => navigation.navigate("SubjectEditor"),
            }
      }
    />
  );
}
