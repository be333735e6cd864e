import { useQuery, type DefinedUseQueryResult } from "@tanstack/react-query";

import { useSession } from "@/hooks/useSession";
import { getImportsQueryKey } from "@/screens/import/importRequests";
import type { CsvImport } from "@/screens/import/types";

const IMPORT_POLL_INTERVAL_MS = 1_000;

/** Polls the import while it runs, and reloads the nest when it has completed. */
export function useImportProgress(
  initialImport: CsvImport,
): DefinedUseQueryResult<CsvImport> {
  const { api, engine } = useSession();
  const { id: importId, nestId } = initialImport;
  return useQuery({
    queryKey: [...getImportsQueryKey(nestId), importId],
    queryFn: async () => {
      const csvImport = await api.get("/imports/{importId}", {
        path: { importId },
      });
      if (csvImport.state === "completed") void engine.syncNest(nestId);
      return csvImport;
    },
    initialData: initialImport,
    // A failed import that is confirmed again keeps its id, so its old state must not be cached.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.state === "running" && IMPORT_POLL_INTERVAL_MS,
  });
}
