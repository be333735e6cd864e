import type { Entry } from "@/api/types";

export interface AuthorShare {
  /** The member's user id, or the name of a guest or an imported author. */
  key: string;
  authorName: string;
  count: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Returns each author's share of `entries`, largest first. */
export function computeAuthorShares(entries: readonly Entry[]): AuthorShare[] {
  const authors = new Map<string, Omit<AuthorShare, "fraction">>();
  for (const { authorUserId, authorName } of entries) {
    const key = authorUserId ?? authorName;
    const author = authors.get(key);
    if (author) {
      author.count += 1;
    } else {
      authors.set(key, { key, authorName, count: 1 });
    }
  }
  return [...authors.values()]
    .map((author) => ({ ...author, fraction: author.count / entries.length }))
    .sort((first, second) => second.count - first.count);
}
