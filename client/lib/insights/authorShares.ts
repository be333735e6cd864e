import type { Entry } from "@/api/types";

export interface AuthorShare {
  authorName: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Returns each author's share of `entries`, largest first. An imported entry counts for the member of its name. */
export function computeAuthorShares(entries: readonly Entry[]): AuthorShare[] {
  const userIdsByName = new Map<string, string>();
  for (const { authorUserId, authorName } of entries) {
    if (authorUserId !== null) userIdsByName.set(authorName, authorUserId);
  }

  const authors = new Map<string, { authorName: string; count: number }>();
  for (const { authorUserId, guestLinkId, authorName } of entries) {
    const userId =
      authorUserId ?? (guestLinkId ? null : userIdsByName.get(authorName));
    const key = userId ?? authorName;
    const author = authors.get(key);
    if (author) {
      author.count += 1;
    } else {
      authors.set(key, { authorName, count: 1 });
    }
  }
  return [...authors.values()]
    .map(({ authorName, count }) => ({
      authorName,
      fraction: count / entries.length,
    }))
    .sort((first, second) => second.fraction - first.fraction);
}
