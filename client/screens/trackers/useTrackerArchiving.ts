import type { UseMutationResult } from "@tanstack/react-query";

import type { Tracker } from "@/api/types";
import { useNestMutation } from "@/hooks/useNestMutation";

interface ArchiveChange {
  trackerId: string;
  archived: boolean;
}

export function useTrackerArchiving(): UseMutationResult<
  Tracker,
  Error,
  ArchiveChange
> {
  return useNestMutation((api, { trackerId, archived }: ArchiveChange) =>
    api.patch("/trackers/{trackerId}", {
      path: { trackerId },
      body: { archived },
    }),
  );
}
