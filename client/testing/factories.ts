import type {
  Entry,
  Member,
  Nest,
  Reminder,
  Session,
  Subject,
  Tracker,
  User,
} from "@/api/types";

export function buildNest(overrides: Partial<Nest> = {}): Nest {
  return {
    id: "nest-1",
    name: "Maple Street",
    ownerId: "user-1",
    timezone: "America/New_York",
    createdAt: "2026-01-01T00:00:00.000Z",
    proExpiresAt: null,
    isPrimary: true,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    userId: "user-1",
    displayName: "Alex",
    avatarPhotoId: null,
    role: "owner",
    status: "active",
    joinedAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
}

export function buildSubject(overrides: Partial<Subject> = {}): Subject {
  return {
    id: "subject-1",
    nestId: "nest-1",
    type: "pet",
    name: "Biscuit",
    photoId: null,
    archived: false,
    createdBy: "user-1",
    ...overrides,
  };
}

export function buildTracker(overrides: Partial<Tracker> = {}): Tracker {
  return {
    id: "tracker-1",
    nestId: "nest-1",
    subjectId: null,
    name: "Feed",
    kind: "completion",
    unit: null,
    color: "#B24A0B",
    icon: "bone",
    archived: false,
    sortOrder: 0,
    pinned: false,
    minIntervalMinutes: null,
    createdBy: "user-1",
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const occurredAt = overrides.occurredAt ?? "2026-03-10T12:00:00.000Z";
  return {
    id: "entry-1",
    nestId: "nest-1",
    trackerId: "tracker-1",
    occurredAt,
    loggedAt: occurredAt,
    updatedAt: occurredAt,
    authorUserId: "user-1",
    guestLinkId: null,
    authorName: "Alex",
    valueNumber: null,
    valueText: null,
    valueBool: null,
    note: null,
    routineRunId: null,
    deletedAt: null,
    revision: 1,
    photos: [],
    ...overrides,
  };
}

export function buildSession(overrides: Partial<User> = {}): Session {
  const user = {
    id: "user-1",
    email: "alex@example.com",
    displayName: "Alex",
    avatarPhotoId: null,
    createdAt: "2026-01-01T00:00:00.000Z",
    ...overrides,
  };
  return { sessionToken: `token-of-${user.id}`, user };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: "reminder-1",
    nestId: "nest-1",
    trackerId: "tracker-1",
    userId: "user-1",
    mode: "time",
    time: "09:00",
    weekdays: null,
    overdueHours: null,
    enabled: true,
    createdAt: "2026-03-01T00:00:00.000Z",
    ...overrides,
  };
}

export function buildTimeZone(overrides = {}) {
  return {
    name: "America/New_York",
    aliases: [],
    city: "New York",
    country: "United States",
    keywords: "",
    ...overrides,
  };
}
