import { useRef } from "react";

interface CreateRequests<Fields, Result> {
  sendCreate: (fields: Fields) => Promise<Result>;
  sendUpdate: (fields: Fields) => Promise<Result>;
}

/**
 * A create that failed may still have committed, and the server answers a repeated id with what it
 * stored then. So the returned function follows the create with an update once the fields have changed.
 */
export function useRetryableCreate<Fields, Result>({
  sendCreate,
  sendUpdate,
}: CreateRequests<Fields, Result>): (fields: Fields) => Promise<Result> {
  const sentVersionsRef = useRef(new Set<string>());
  const isStoredRef = useRef(false);
  return async (fields) => {
    if (isStoredRef.current) return sendUpdate(fields);
    sentVersionsRef.current.add(JSON.stringify(fields));
    const result = await sendCreate(fields);
    isStoredRef.current = true;
    return sentVersionsRef.current.size > 1 ? sendUpdate(fields) : result;
  };
}
