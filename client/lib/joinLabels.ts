/** Joins the parts of a row into the one label that a screen reader announces. */
export function joinLabels(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(", ");
}
