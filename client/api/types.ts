export type TrackerKind = "completion" | "number" | "text" | "yesno";
export type SubjectType = "person" | "pet" | "plant" | "thing";
export type TrackerColor =
  | "#C0362C"
  | "#B24A0B"
  | "#8F6200"
  | "#587310"
  | "#1E7A43"
  | "#0B766E"
  | "#0E7194"
  | "#2563C9"
  | "#5850CF"
  | "#8B3FC0"
  | "#BD2F76"
  | "#825B42";
export interface Nest {
  id: string;
  name: string;
  ownerId: string;
  timezone: string;
  createdAt: string;
  proExpiresAt: string | null;
  isPrimary: boolean;
}
export interface Member {
  userId: string;
  displayName: string;
  avatarPhotoId: string | null;
  role: "owner" | "member";
  status: "active" | "removed";
  joinedAt: string;
}
export interface Subject {
  id: string;
  nestId: string;
  type: SubjectType;
  name: string;
  photoId: string | null;
  archived: boolean;
  createdBy: string | null;
}
export interface Tracker {
  id: string;
  nestId: string;
  subjectId: string | null;
  name: string;
  kind: TrackerKind;
  unit: string | null;
  color: TrackerColor;
  icon: string;
  archived: boolean;
  sortOrder: number;
  pinned: boolean;
  minIntervalMinutes: number | null;
  createdBy: string | null;
}
export interface Routine {
  id: string;
  nestId: string;
  name: string;
  trackerIds: string[];
  createdBy: string | null;
}
export interface EntryPhoto {
  id: string;
  width: number;
  height: number;
}
export interface Entry {
  id: string;
  nestId: string;
  trackerId: string;
  occurredAt: string;
  loggedAt: string;
  updatedAt: string;
  authorUserId: string | null;
  guestLinkId: string | null;
  authorName: string;
  valueNumber: number | null;
  valueText: string | null;
  valueBool: boolean | null;
  note: string | null;
  routineRunId: string | null;
  deletedAt: string | null;
  revision: number;
  photos: EntryPhoto[];
}
export interface Reminder {
  id: string;
  nestId: string;
  trackerId: string;
  userId: string;
  mode: "time" | "weekdays" | "overdue";
  time: string | null;
  weekdays: number[] | null;
  overdueHours: number | null;
  enabled: boolean;
  createdAt: string;
}
