import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ReorderButtons } from "@/components/ReorderButtons";
import { Sheet } from "@/components/Sheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";

interface TrackerOrderSheetProps {
  onClose: () => void;
}

export function TrackerOrderSheet({
  onClose,
}: TrackerOrderSheetProps): ReactNode {
  const { t } = useTranslation(["trackers", "common"]);
  const { nest, activeTrackers } = useNest();
  const { getTrackerTitle } = useEntryLabels();
  const getErrorMessage = useErrorMessage();
  const [trackers, setTrackers] = useState(activeTrackers);
  const saving = useNestMutation((api) =>
    api.put("/nests/{nestId}/tracker-order", {
      path: { nestId: nest.id },
      body: { trackerIds: trackers.map(({ id }) => id) },
    }),
  );

  return (
    <Sheet
      title={t("order.title")}
      subtitle={t("order.message")}
      onClose={onClose}
      footer={
        <>
          {saving.error && (
            <Banner tone="danger" message={getErrorMessage(saving.error)} />
          )}
          <Button
            label={t("common:save")}
            busy={saving.isPending}
            onPress={() => saving.mutate(undefined, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ListGroup>
        {trackers.map((tracker, index) => (
          <ListRow
            key={tracker.id}
            title={getTrackerTitle(tracker)}
            leading={<TrackerIcon tracker={tracker} size={32} />}
            trailing={
              <ReorderButtons
                name={getTrackerTitle(tracker)}
                items={trackers}
                index={index}
                onReorder={setTrackers}
              />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
