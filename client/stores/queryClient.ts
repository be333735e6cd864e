import { QueryClient } from "@tanstack/react-query";

/** Requests fail at once when offline, so that a screen can say so and offer Retry. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** The key of a query about one nest. Such queries are removed when the user loses the nest. */
export function getNestQueryKey(
  nestId: string,
  ...parts: unknown[]
): unknown[] {
  return ["nest", nestId, ...parts];
}
