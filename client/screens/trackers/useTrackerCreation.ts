import type { Tracker } from "@/api/types";
import { useNest } from "@/hooks/useNest";
import { useRetryableCreate } from "@/hooks/useRetryableCreate";
import { useSession } from "@/hooks/useSession";
import type { TrackerFields } from "@/screens/trackers/trackerForm";

export function useTrackerCreation(
  trackerId: string,
): (fields: TrackerFields) => Promise<Tracker> {
  const { api } = useSession();
  const { nest } = useNest();
  return useRetryableCreate({
    sendCreate: (fields: TrackerFields) =>
      api.post("/trackers", {
        body: { ...fields, id: trackerId, nestId: nest.id },
      }),
    sendUpdate: (body) =>
      api.patch("/trackers/{trackerId}", { path: { trackerId }, body }),
  });
}
