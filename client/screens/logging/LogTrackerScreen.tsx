import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useLogging } from "@/hooks/useLogging";
import { useLoggingStore } from "@/hooks/useLoggingStore";
import { useNest } from "@/hooks/useNest";
import { useNestSwitch } from "@/hooks/useNestSwitch";
import { useSyncState } from "@/hooks/useSyncState";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/types";

/** The target of a `log/:trackerId` link. Any app can open a link, so it only ever opens a sheet. */
export function LogTrackerScreen({
  route,
}: ScreenProps<"LogTracker">): ReactNode {
  const { t } = useTranslation("logging");
  const { trackerId } = route.params;
  const switchNest = useNestSwitch();
  const { confirmTracker } = useLogging();
  const loggingStore = useLoggingStore();
  const { showToast } = useToast();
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

  const followLink = useEffectEvent(async () => {
    const tracker = metadata?.trackers.find(({ id }) => id === trackerId);
    if (!metadata || !tracker) return;
    const sheetType = loggingStore.getState().sheet?.type;
    if (sheetType === "entryForm" || sheetType === "routineForm") {
      // Replacing the open form would discard its input.
      closeScreen();
      showToast({ tone: "info", message: t("formAlreadyOpen") });
    } else if (isInCurrentNest) {
      closeScreen();
      confirmTracker(tracker);
    } else {
      const hasSwitched = await switchNest(metadata.nest);
      if (!hasSwitched) closeScreen();
    }
  });

  useEffect(() => void followLink(), [trackerId, isAvailable, isInCurrentNest]);

  return (
    <Screen>
      {!isAvailable && (
        <EmptyState
          illustration="search"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
          action={{ label: t("unavailable.action"), onPress: closeScreen }}
        />
      )}
    </Screen>
  );
}
