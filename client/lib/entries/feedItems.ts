import type { Entry, Routine } from "@/api/types";
import { type DayNumber, getZonedDay } from "@/lib/time/zonedDays";

export type FeedItem<Item extends Entry> = { key: string } & (
  | { type: "day"; day: DayNumber }
  | { type: "gap" }
  /** The first row of a routine run's card. */
  | { type: "run"; routineName: string | undefined; entryCount: number }
  | { type: "entry"; entry: Item; rowIndex: number; rowCount: number }
);

/** Consecutive entries of one day that share a card: a routine run, or the entries between runs. */
interface Card<Item extends Entry> {
  day: DayNumber;
  runId: string | null;
  entries: [Item, ...Item[]];
}

/** An entry does not store its routine, so this returns the only routine that could have produced the run. */
function findRunRoutine(
  entries: readonly Entry[],
  routines: readonly Routine[],
): Routine | undefined {
  const candidates = routines.filter(({ trackerIds }) =>
    entries.every(({ trackerId }) => trackerIds.includes(trackerId)),
  );
  const exactMatches = candidates.filter(
    ({ trackerIds }) => trackerIds.length === entries.length,
  );
  const matches = exactMatches.length > 0 ? exactMatches : candidates;
  return matches.length === 1 ? matches[0] : undefined;
}

function groupIntoCards<Item extends Entry>(
  entries: readonly Item[],
  timeZone: string,
): Card<Item>[] {
  const cards: Card<Item>[] = [];
  entries.forEach((entry, index) => {
    const day = getZonedDay(Date.parse(entry.occurredAt), timeZone);
    const hasRunNeighbor = [entries[index - 1], entries[index + 1]].some(
      (neighbor) => neighbor?.routineRunId === entry.routineRunId,
    );
    const runId = hasRunNeighbor ? entry.routineRunId : null;
    const card = cards.at(-1);
    if (card?.day === day && card.runId === runId) card.entries.push(entry);
    else cards.push({ day, runId, entries: [entry] });
  });
  return cards;
}

function buildEntryItems<Item extends Entry>(
  entries: Item[],
  headerRowCount: number,
): FeedItem<Item>[] {
  return entries.map((entry, index) => ({
    type: "entry",
    key: entry.id,
    entry,
    rowIndex: headerRowCount + index,
    rowCount: headerRowCount + entries.length,
  }));
}

function buildRunItems<Item extends Entry>(
  entries: Card<Item>["entries"],
  routines: readonly Routine[],
): FeedItem<Item>[] {
  const routine = findRunRoutine(entries, routines);
  const trackerIds = routine?.trackerIds ?? [];
  const orderedEntries = [...entries].sort(
    (first, second) =>
      trackerIds.indexOf(first.trackerId) -
      trackerIds.indexOf(second.trackerId),
  );
  return [
    {
      type: "run",
      key: `run-${entries[0].id}`,
      routineName: routine?.name,
      entryCount: entries.length,
    },
    ...buildEntryItems(orderedEntries, 1),
  ];
}

/** Flattens `entries` (newest first) into list items: a heading for each day, then that day's cards row by row. */
export function buildFeedItems<Item extends Entry>(
  entries: readonly Item[],
  timeZone: string,
  routines: readonly Routine[],
): FeedItem<Item>[] {
  return groupIntoCards(entries, timeZone).flatMap(
    (card, index, cards): FeedItem<Item>[] => [
      cards[index - 1]?.day === card.day
        ? { type: "gap", key: `gap-${card.entries[0].id}` }
        : { type: "day", key: `day-${card.day}`, day: card.day },
      ...(card.runId
        ? buildRunItems(card.entries, routines)
        : buildEntryItems(card.entries, 0)),
    ],
  );
}
