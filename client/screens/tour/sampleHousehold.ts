import type { TFunction } from "i18next";

import type { Entry, Subject, Tracker } from "@/api/types";
import { formatTrackerTitle } from "@/lib/formatTrackerTitle";
import type { ReminderRule } from "@/lib/reminders/dueTime";
import { parseClockTime } from "@/lib/time/clockTime";
import { MINUTE_MS } from "@/lib/time/durations";
import { getZonedDay, getZonedTime } from "@/lib/time/zonedDays";
import {
  SAMPLE_SCHEDULES,
  SAMPLE_SUBJECTS,
  type SampleSchedule,
} from "@/screens/tour/sampleSchedules";

export interface SampleTracker {
  tracker: Tracker;
  title: string;
  subjectName: string | undefined;
  /** Newest first. */
  entries: Entry[];
  reminder: ReminderRule | undefined;
}

export interface SampleHousehold {
  now: number;
  subjects: Subject[];
  trackers: SampleTracker[];
}

const NEST_ID = "sample";
const HISTORY_DAY_COUNT = 14;
/** Entries take their details from these in rotation, so that the history looks natural. */
const VARIATIONS = [
  { authorName: "Sam", offsetMinutes: -12, amount: 120 },
  { authorName: "Alex", offsetMinutes: 8, amount: 150 },
  { authorName: "Sam", offsetMinutes: 21, amount: 90 },
  { authorName: "Alex", offsetMinutes: -4, amount: 140 },
  { authorName: "Noor", offsetMinutes: 15, amount: 60 },
  { authorName: "Sam", offsetMinutes: -19, amount: 180 },
  { authorName: "Alex", offsetMinutes: 3, amount: 110 },
] as const;

/** The scheduled times of the past days and today, newest first. */
function listScheduledTimes(
  { clockTimes, dayInterval }: SampleSchedule,
  now: number,
  timeZone: string,
): number[] {
  const today = getZonedDay(now, timeZone);
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => today - index)
    .filter((day) => day % dayInterval === 0)
    .flatMap((day) =>
      clockTimes.map((time) =>
        getZonedTime(day, parseClockTime(time), timeZone),
      ),
    )
    .sort((first, second) => second - first);
}

function buildEntry(
  tracker: Tracker,
  scheduledTime: number,
  index: number,
): Entry {
  const { authorName, offsetMinutes, amount } =
    VARIATIONS[(index + tracker.sortOrder) % VARIATIONS.length] ??
    VARIATIONS[0];
  const time = scheduledTime + offsetMinutes * MINUTE_MS;
  const occurredAt = new Date(time).toISOString();
  return {
    id: `${tracker.id}-${index}`,
    nestId: NEST_ID,
    trackerId: tracker.id,
    occurredAt,
    loggedAt: occurredAt,
    updatedAt: occurredAt,
    authorUserId: authorName,
    guestLinkId: null,
    authorName,
    valueNumber: tracker.kind === "number" ? amount : null,
    valueText: null,
    valueBool: tracker.kind === "yesno" ? true : null,
    note: null,
    routineRunId: null,
    deletedAt: null,
    revision: 1,
    photos: [],
  };
}

/** Expands the bundled schedules into two weeks of history that ends at `now`. */
export function buildSampleHousehold(
  t: TFunction<"tour">,
  now: number,
  timeZone: string,
): SampleHousehold {
  const commonFields = { nestId: NEST_ID, archived: false, createdBy: null };
  const subjects = SAMPLE_SUBJECTS.map((subject) => ({
    ...commonFields,
    ...subject,
    name: t(`household.${subject.id}`),
    photoId: null,
  }));
  const subjectsById = new Map<string, Subject>(
    subjects.map((subject) => [subject.id, subject]),
  );
  const createdAt = new Date(now).toISOString();

  const trackers = SAMPLE_SCHEDULES.map((schedule, sortOrder) => {
    const tracker = {
      ...commonFields,
      ...schedule.fields,
      id: schedule.id,
      name: t(`household.${schedule.id}`),
      sortOrder,
      pinned: false,
      minIntervalMinutes: null,
    };
    return {
      tracker,
      title: formatTrackerTitle(tracker, subjectsById),
      subjectName: subjectsById.get(tracker.subjectId ?? "")?.name,
      entries: listScheduledTimes(schedule, now, timeZone)
        .map((time, index) => buildEntry(tracker, time, index))
        .filter(({ occurredAt }) => Date.parse(occurredAt) <= now),
      reminder: schedule.reminder && { ...schedule.reminder, createdAt },
    };
  });
  return { now, subjects, trackers };
}
