import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { ListRow } from "@/components/ListRow";
import { Toggle } from "@/components/Toggle";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useToast } from "@/hooks/useToast";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import { getPinPlacement } from "@/lib/widgets/pinPlacement";

interface PinRowProps {
  tracker: Tracker;
  disabled: boolean;
}

export function PinRow({ tracker, disabled }: PinRowProps): ReactNode {
  const { t } = useTranslation("widgets");
  const { activeTrackers, subjectsById } = useNest();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const pinning = useNestMutation((api, pinned: boolean) =>
    api.patch("/trackers/{trackerId}", {
      path: { trackerId: tracker.id },
      body: { pinned },
    }),
  );
  const title = formatTrackerTitle(tracker, subjectsById);

  function changePin(pinned: boolean): void {
    if (pinning.isPending) return;
    pinning.mutate(pinned, {
      onError: (error) =>
        showToast({ tone: "error", message: getErrorMessage(error) }),
    });
  }

  return (
    <ListRow
      leading={<TrackerIcon tracker={tracker} />}
      title={title}
      subtitle={
        tracker.pinned
          ? t(`pins.placement.${getPinPlacement(tracker, activeTrackers)}`)
          : undefined
      }
      trailing={
        <Toggle
          label={t("pins.toggle", { title })}
          value={pinning.isPending ? pinning.variables : tracker.pinned}
          disabled={disabled}
          onChange={changePin}
        />
      }
    />
  );
}
