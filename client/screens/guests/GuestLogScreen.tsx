import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { CloseHeader } from "@/components/CloseHeader";
import { EmptyState } from "@/components/EmptyState";
import { FormatterProvider } from "@/components/FormatterProvider";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";
import { RADII } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useServices } from "@/hooks/useServices";
import { useRuntime } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/types";
import { getGuestViewQuery, isLinkInactive } from "@/screens/guests/guestApi";
import { GuestVisit } from "@/screens/guests/GuestVisit";
import { QueryErrorState } from "@/screens/shared/QueryErrorState";

const REFRESH_INTERVAL_MS = 15_000;

/** Uses only the link's token, so it works the same with or without a session. */
export function GuestLogScreen({ route }: ScreenProps<"GuestLog">): ReactNode {
  const { t } = useTranslation(["guests", "common"]);
  const { token } = route.params;
  const { publicApi } = useRuntime();
  const { deviceEvents } = useServices();
  const closeScreen = useCloseScreen();
  const query = useQuery({
    ...getGuestViewQuery(publicApi, token),
    refetchInterval: ({ state }) =>
      state.status === "error" && (!state.data || isLinkInactive(state.error))
        ? false
        : REFRESH_INTERVAL_MS,
  });
  const { data, dataUpdatedAt, error, refetch } = query;

  useEffect(
    () =>
      deviceEvents.onForegroundChange(() => {
        if (deviceEvents.isForeground()) void refetch();
      }),
    [deviceEvents, refetch],
  );

  function renderContent(): ReactNode {
    if (isLinkInactive(error)) {
      return (
        <EmptyState
          illustration="locked"
          title={t("log.inactiveTitle")}
          message={t("log.inactiveMessage")}
          action={{ label: t("common:done"), onPress: closeScreen }}
        />
      );
    }
    if (data) {
      return (
        <FormatterProvider timeZone={data.timezone}>
          <GuestVisit
            key={token}
            token={token}
            view={data}
            staleSince={error ? dataUpdatedAt : undefined}
          />
        </FormatterProvider>
      );
    }
    if (error) return <QueryErrorState query={query} />;
    return (
      <>
        <Skeleton height={104} radius={RADII.card} />
        <SkeletonList />
      </>
    );
  }

  return (
    <Screen
      header={<CloseHeader title={t("log.title")} onClose={closeScreen} />}
    >
      {renderContent()}
    </Screen>
  );
}
