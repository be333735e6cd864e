import type { Reminder, Subject, Tracker } from "@/api/types";

/** Each `id` is also the key of the name under `tour:household`. */
export const SAMPLE_SUBJECTS = [
  { id: "dog", type: "pet" },
  { id: "baby", type: "person" },
  { id: "plant", type: "plant" },
] as const satisfies Pick<Subject, "id" | "type">[];

export interface SampleSchedule {
  id: "feed" | "walk" | "bottle" | "vitamin" | "water";
  fields: Pick<Tracker, "subjectId" | "kind" | "unit" | "color" | "icon">;
  clockTimes: readonly string[];
  dayInterval: number;
  reminder?: Pick<Reminder, "mode" | "time" | "weekdays" | "overdueHours">;
}

export const SAMPLE_SCHEDULES: readonly SampleSchedule[] = [
  {
    id: "feed",
    fields: {
      subjectId: "dog",
      kind: "completion",
      unit: null,
      color: "#B24A0B",
      icon: "bone",
    },
    clockTimes: ["07:10", "18:40"],
    dayInterval: 1,
    reminder: { mode: "overdue", time: null, weekdays: null, overdueHours: 14 },
  },
  {
    id: "bottle",
    fields: {
      subjectId: "baby",
      kind: "number",
      unit: "ml",
      color: "#2563C9",
      icon: "milk",
    },
    clockTimes: ["02:20", "06:20", "10:20", "14:20", "18:20", "22:20"],
    dayInterval: 1,
  },
  {
    id: "vitamin",
    fields: {
      subjectId: "baby",
      kind: "yesno",
      unit: null,
      color: "#8B3FC0",
      icon: "pill",
    },
    clockTimes: ["09:00"],
    dayInterval: 1,
    reminder: {
      mode: "time",
      time: "09:00",
      weekdays: null,
      overdueHours: null,
    },
  },
  {
    id: "water",
    fields: {
      subjectId: "plant",
      kind: "completion",
      unit: null,
      color: "#1E7A43",
      icon: "sprout",
    },
    clockTimes: ["17:30"],
    dayInterval: 4,
    reminder: {
      mode: "weekdays",
      time: "17:30",
      weekdays: [0, 4],
      overdueHours: null,
    },
  },
  {
    id: "walk",
    fields: {
      subjectId: "dog",
      kind: "completion",
      unit: null,
      color: "#0B766E",
      icon: "footprints",
    },
    clockTimes: ["08:15", "16:45"],
    dayInterval: 1,
  },
];
