import type { paths } from "@/api/schema";

export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

/** The paths that have an operation for `Method`. */
export type PathOf<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type JsonOf<Response> = Response extends {
  content: { "application/json": infer Body };
}
  ? Body
  : void;

export type ResponseOf<Operation> = Operation extends {
  responses: infer Responses;
}
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type ParametersOf<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, "header" | "cookie">
  : never;

type BodyOf<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? Content extends { "application/json": infer Body }
    ? { body: Body }
    : { form: FormData }
  : { body?: never };

export interface TransportOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the uploaded fraction of the body, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

type OptionsOf<Operation> = ParametersOf<Operation> &
  BodyOf<Operation> &
  TransportOptions;

/** The options argument, which is optional when the operation requires nothing. */
export type ArgumentsOf<Operation> =
  object extends OptionsOf<Operation>
    ? [options?: OptionsOf<Operation>]
    : [options: OptionsOf<Operation>];
