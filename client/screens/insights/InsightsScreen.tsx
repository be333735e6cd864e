import { useNavigation } from "@react-navigation/native";
import FileTextIcon from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { InsightList } from "@/screens/insights/InsightList";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";

const MIN_HEADER_WIDTH = 280;

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation("insights");
  const navigation = useNavigation();
  const { activeTrackers } = useNest();
  const { isReadOnly } = useNestAccess();
  const hasLargeText = useIsCompact(MIN_HEADER_WIDTH);
  const hasTrackers = activeTrackers.length > 0;
  const createAction = {
    label: t("empty.action"),
    onPress: () => navigation.navigate("AddTrackers"),
  };

  return (
    <Screen
      scrollable={!hasTrackers}
      header={
        <TabHeader
          title={t("title")}
          trailing={
            <Chip
              label={t("reports")}
              icon={FileTextIcon}
              isLabelHidden={hasLargeText}
              onPress={() => navigation.navigate("Reports")}
            />
          }
        />
      }
    >
      {!hasTrackers && <ReadOnlyBanner />}
      {hasTrackers ? (
        <InsightList />
      ) : (
        <EmptyState
          illustration="insights"
          title={t("empty.title")}
          message={t("empty.message")}
          action={isReadOnly ? undefined : createAction}
        />
      )}
    </Screen>
  );
}
