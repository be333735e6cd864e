import { useQuery } from "@tanstack/react-query";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/BackHeader";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { useReminders } from "@/hooks/useReminders";
import { useSession } from "@/hooks/useSession";
import { buildSchedule } from "@/lib/reminders/schedule";
import type { ScreenProps } from "@/navigation/types";
import { PermissionNotice } from "@/screens/reminders/PermissionNotice";
import { ReminderRow } from "@/screens/reminders/ReminderRow";

export function RemindersScreen({
  navigation,
}: ScreenProps<"Reminders">): ReactNode {
  const { t } = useTranslation(["reminders", "trackers"]);
  const { reminders } = useSession();
  const { nest, activeTrackers } = useNest();
  const { getTrackerTitle } = useEntryLabels();
  const views = useReminders();
  const now = useNow();
  const refresh = useQuery({
    queryKey: ["reminders"],
    queryFn: () => reminders.refreshReminders(),
  });
  const groups = activeTrackers
    .map((tracker) => ({
      tracker,
      views: (views ?? []).filter(
        ({ reminder }) => reminder.trackerId === tracker.id,
      ),
    }))
    .filter((group) => group.views.length > 0);
  const addAction =
    activeTrackers.length > 0
      ? {
          label: t("add"),
          onPress: () => navigation.navigate("ReminderEditor"),
        }
      : {
          label: t("trackers:empty.action"),
          onPress: () => navigation.navigate("AddTrackers"),
        };

  function renderContent() {
    if (views === null)
      return refresh.isFetching ? (
        <SkeletonList />
      ) : (
        <ErrorState isOffline onRetry={() => void refresh.refetch()} />
      );
    if (groups.length === 0)
      return (
        <EmptyState
          illustration="reminders"
          title={t("empty.title")}
          message={t("empty.message")}
          action={addAction}
        />
      );
    return (
      <>
        <PermissionNotice />
        {buildSchedule(views, nest.timezone, now).deferredCount > 0 && (
          <Banner tone="warning" message={t("tooMany")} />
        )}
        {groups.map((group) => (
          <ListGroup
            key={group.tracker.id}
            label={getTrackerTitle(group.tracker)}
          >
            {group.views.map((view) => (
              <ReminderRow key={view.reminder.id} view={view} />
            ))}
          </ListGroup>
        ))}
        <AppText variant="secondary" color="textSecondary">
          {t("onlyYou")}
        </AppText>
      </>
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t("title")}
          onBack={navigation.goBack}
          trailing={
            groups.length > 0 && <IconButton icon={PlusIcon} {...addAction} />
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
