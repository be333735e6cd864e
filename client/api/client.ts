import {
  create as createAxios,
  isAxiosError,
  type AxiosAdapter,
  type AxiosResponse,
} from "axios";

import { RequestError } from "@/api/errors";
import type {
  ArgumentsOf,
  HttpMethod,
  PathOf,
  ResponseOf,
  TransportOptions,
} from "@/api/requestTypes";
import type { paths } from "@/api/schema";
import type { ApiError } from "@/api/types";

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = {
  [Method in HttpMethod]: <Path extends PathOf<Method>>(
    path: Path,
    ...options: ArgumentsOf<paths[Path][Method]>
  ) => Promise<ResponseOf<paths[Path][Method]>>;
};

export interface ApiClientOptions {
  baseUrl: string;
  sessionToken?: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
  getLanguage?: () => string;
  onServerTime?: (serverTime: number, requestedAt: number) => void;
  onUnauthorized?: () => void;
}

interface RequestOptions extends TransportOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  form?: FormData;
}

function expandPath(
  template: string,
  parameters: Record<string, string> = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

/** A client is bound to one session token, so a late request never runs as another user. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createAxios({
    baseURL: options.baseUrl,
    headers: options.sessionToken
      ? { Authorization: `Bearer ${options.sessionToken}` }
      : {},
    paramsSerializer: { indexes: null },
    validateStatus: null,
    ...(options.adapter && { adapter: options.adapter }),
  });

  function readResponse(
    response: AxiosResponse<unknown>,
    requestedAt: number,
  ): unknown {
    const serverTime = Number(response.headers["x-server-time"]);
    if (!serverTime) {
      throw new RequestError(
        "unreachable",
        `status=${response.status} has no X-Server-Time header`,
      );
    }
    options.onServerTime?.(serverTime, requestedAt);
    if (response.status < 400) return response.data;
    if (response.status === 401) options.onUnauthorized?.();
    const { code, message } = response.data as ApiError;
    throw new RequestError(code, message, response.status, response.data);
  }

  async function sendRequest(
    method: HttpMethod,
    template: string,
    request: RequestOptions = {},
  ) {
    const requestedAt = Date.now();
    const { onUploadProgress } = request;
    try {
      const response = await http.request<unknown>({
        method,
        url: expandPath(template, request.path),
        params: request.query,
        data: request.form ?? request.body,
        headers: {
          "Accept-Language": options.getLanguage?.(),
          ...(request.form && {
            "Content-Type": "multipart/form-data",
          }),
        },
        signal: request.signal,
        timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        onUploadProgress:
          onUploadProgress &&
          (({ progress }) => onUploadProgress(progress ?? 0)),
      });
      return readResponse(response, requestedAt);
    } catch (error) {
      throw isAxiosError(error)
        ? new RequestError("unreachable", error.message)
        : error;
    }
  }

  const bindMethod =
    (method: HttpMethod) => (template: string, request?: RequestOptions) =>
      sendRequest(method, template, request);

  return {
    get: bindMethod("get"),
    post: bindMethod("post"),
    put: bindMethod("put"),
    patch: bindMethod("patch"),
    delete: bindMethod("delete"),
  } as ApiClient;
}
