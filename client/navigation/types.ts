import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EntryFilter } from "@/lib/entries/entryFilter";

export type MainTabParamList = {
  Home: undefined;
  Trackers: undefined;
  Insights: undefined;
  Nest: undefined;
};

/** `nests` is the creation of another nest, and `readOnly` a change to one that is read-only after a lapse. */
export type ProFeature =
  "nests" | "readOnly" | "forecasts" | "routines" | "guestLinks";

export type RootStackParamList = {
  // Before the first nest
  Welcome: undefined;
  CheckMail: { email: string };
  DisplayName: undefined;
  Start: undefined;

  // With or without a session
  SignInLink: { token: string };
  JoinNest: { code?: string } | undefined;
  Tour: undefined;
  GuestLog: { token: string };

  // Signed in
  CreateNest: undefined;
  Account: undefined;
  Paywall: { feature?: ProFeature } | undefined;

  // In the current nest
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  LogTracker: { trackerId: string };
  EntryDetail: { entryId: string };
  Search: { filter: EntryFilter } | undefined;
  TrackerDetail: { trackerId: string };
  AddTrackers: { subjectId?: string } | undefined;
  TrackerEditor: { trackerId?: string; subjectId?: string } | undefined;
  Subjects: undefined;
  SubjectEditor: { subjectId?: string } | undefined;
  Members: undefined;
  NestSettings: undefined;
  Reports: { trackerId?: string } | undefined;
  Reminders: undefined;
  ReminderEditor: { reminderId?: string; trackerId?: string } | undefined;
  Routines: undefined;
  RoutineEditor: { routineId?: string } | undefined;
  GuestLinks: { guestLinkId?: string } | undefined;
  GuestLinkEditor: undefined;
  Widgets: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this merged interface.
    interface RootParamList extends RootStackParamList {}
  }
}
