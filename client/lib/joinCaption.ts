/** Joins the parts of a one-line caption, as in `Sam · 2 h ago`. Absent parts are omitted. */
export function joinCaption(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
