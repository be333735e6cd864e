import type { components } from "@/api/schema";

export type Schemas = components["schemas"];

export type ApiError = Schemas["ApiError"];
export type EditConflict = Schemas["EditConflict"];
export type Entry = Schemas["Entry"];
export type EntryPhoto = Schemas["EntryPhoto"];
export type ErrorCode = Schemas["ErrorCode"];
export type GuestEntry = Schemas["GuestEntry"];
export type GuestLink = Schemas["GuestLink"];
export type GuestTracker = Schemas["GuestTracker"];
export type GuestView = Schemas["GuestView"];
export type Invite = Schemas["Invite"];
export type Member = Schemas["Member"];
export type Nest = Schemas["Nest"];
export type NestSnapshot = Schemas["NestSnapshot"];
export type NewEntry = Schemas["NewEntry"];
export type Reminder = Schemas["Reminder"];
export type Routine = Schemas["Routine"];
export type Session = Schemas["Session"];
export type Subject = Schemas["Subject"];
export type SubjectType = Schemas["SubjectType"];
export type Subscription = Schemas["Subscription"];
export type TimeZoneOption = Schemas["TimezoneOption"];
export type Tracker = Schemas["Tracker"];
export type TrackerColor = Schemas["TrackerColor"];
export type TrackerKind = Schemas["TrackerKind"];
export type User = Schemas["User"];
