import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { hasErrorCode } from "@/api/errors";
import { ErrorState } from "@/components/ErrorState";

interface QueryErrorStateProps {
  query: Pick<UseQueryResult, "error" | "isFetching" | "refetch">;
}

export function QueryErrorState({
  query: { error, isFetching, refetch },
}: QueryErrorStateProps): ReactNode {
  return (
    <ErrorState
      isOffline={hasErrorCode(error, "unreachable")}
      isRetrying={isFetching}
      onRetry={() => void refetch()}
    />
  );
}
