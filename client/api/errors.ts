import type { ErrorCode } from "@/api/types";

/** `unreachable`: no response from the Tended server (offline, timeout, proxy error or captive portal). */
export type RequestErrorCode = ErrorCode | "unreachable";

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly status: number | null = null,
    readonly body: unknown = null,
  ) {
    super(message);
    this.name = "RequestError";
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether the server refused the request's content, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.status === null) return false;
  return (
    error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}
