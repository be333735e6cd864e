import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useLogging } from "@/hooks/useLogging";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import type { ScreenProps } from "@/navigation/types";

/** The target of a `log/:trackerId` link. Any app can open a link, so it only ever opens a sheet. */
export function LogTrackerScreen({
  route,
}: ScreenProps<"LogTracker">): ReactNode {
  const { t } = useTranslation("logging");
  const { trackerId } = route.params;
  const { engine } = useSession();
  const { confirmTracker } = useLogging();
  const closeScreen = useCloseScreen();
  const currentNest = useNest().nest;
  const metadata = useSyncState(
    ({ cachedNests }) =>
      Object.values(cachedNests).find((cached) =>
        cached.metadata.trackers.some(
          ({ id, archived }) => id === trackerId && !archived,
        ),
      )?.metadata,
  );
  const isInCurrentNest = metadata?.nest.id === currentNest.id;
  const isAvailable = metadata !== undefined;

  const followLink = useEffectEvent(() => {
    const tracker = metadata?.trackers.find(({ id }) => id === trackerId);
    if (!metadata || !tracker) return;
    if (isInCurrentNest) {
      closeScreen();
      confirmTracker(tracker);
    } else {
      void engine.selectNest(metadata.nest);
    }
  });

  useEffect(() => followLink(), [trackerId, isAvailable, isInCurrentNest]);

  return (
    <Screen>
      {!isAvailable && (
        <EmptyState
          illustration="trackers"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
          action={{ label: t("unavailable.action"), onPress: closeScreen }}
        />
      )}
    </Screen>
  );
}
