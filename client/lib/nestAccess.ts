import type { Nest } from "@/api/types";

/** Whether the nest's owner has Pro at `now`. */
export function isNestPro(
  nest: Pick<Nest, "proExpiresAt">,
  now: number,
): boolean {
  return nest.proExpiresAt !== null && Date.parse(nest.proExpiresAt) > now;
}

export function isNestReadOnly(
  nest: Pick<Nest, "isPrimary" | "proExpiresAt">,
  now: number,
): boolean {
  return !nest.isPrimary && !isNestPro(nest, now);
}
