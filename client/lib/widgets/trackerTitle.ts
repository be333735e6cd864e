/** `Feed · Biscuit`, or `Feed` for a tracker without a subject. */
export function formatTrackerTitle(
  name: string,
  subjectName?: string | null,
): string {
  return subjectName ? `${name} · ${subjectName}` : name;
}
