import { useNestMutation } from "@/hooks/useNestMutation";

interface ArchiveChange {
  trackerId: string;
  archived: boolean;
}

export function useTrackerArchiving() {
  return useNestMutation((api, { trackerId, archived }: ArchiveChange) =>
    api.patch("/trackers/{trackerId}", {
      path: { trackerId },
      body: { archived },
    }),
  );
}
