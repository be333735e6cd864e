import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { useSessionState } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import { MainTabNavigator } from "@/navigation/MainTabNavigator";
import type { RootStackParamList } from "@/navigation/types";
import { useNestSwitchCount } from "@/navigation/useNestSwitchCount";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { EntryDetailScreen } from "@/screens/entries/EntryDetailScreen";
import { GuestLinkEditorScreen } from "@/screens/guests/GuestLinkEditorScreen";
import { GuestLinksScreen } from "@/screens/guests/GuestLinksScreen";
import { GuestLogScreen } from "@/screens/guests/GuestLogScreen";
import { NestGate } from "@/screens/home/NestGate";
import { ImportScreen } from "@/screens/import/ImportScreen";
import { LogTrackerScreen } from "@/screens/logging/LogTrackerScreen";
import { MembersScreen } from "@/screens/members/MembersScreen";
import { NestSettingsScreen } from "@/screens/nest/NestSettingsScreen";
import { CheckMailScreen } from "@/screens/onboarding/CheckMailScreen";
import { CreateNestScreen } from "@/screens/onboarding/CreateNestScreen";
import { DisplayNameScreen } from "@/screens/onboarding/DisplayNameScreen";
import { JoinNestScreen } from "@/screens/onboarding/JoinNestScreen";
import { SignInLinkScreen } from "@/screens/onboarding/SignInLinkScreen";
import { StartScreen } from "@/screens/onboarding/StartScreen";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import { PaywallScreen } from "@/screens/pro/PaywallScreen";
import { ReminderEditorScreen } from "@/screens/reminders/ReminderEditorScreen";
import { RemindersScreen } from "@/screens/reminders/RemindersScreen";
import { ReportsScreen } from "@/screens/reports/ReportsScreen";
import { RoutineEditorScreen } from "@/screens/routines/RoutineEditorScreen";
import { RoutinesScreen } from "@/screens/routines/RoutinesScreen";
import { SearchScreen } from "@/screens/search/SearchScreen";
import { SubjectEditorScreen } from "@/screens/subjects/SubjectEditorScreen";
import { SubjectsScreen } from "@/screens/subjects/SubjectsScreen";
import { TourScreen } from "@/screens/tour/TourScreen";
import { AddTrackersScreen } from "@/screens/trackers/AddTrackersScreen";
import { TrackerDetailScreen } from "@/screens/trackers/TrackerDetailScreen";
import { TrackerEditorScreen } from "@/screens/trackers/TrackerEditorScreen";
import { WidgetsScreen } from "@/screens/widgets/WidgetsScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Not a native modal, which would cover the sheets and toasts of the portal host. */
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};

function useStage(): "signedOut" | "unnamed" | "withoutNest" | "inNest" {
  const { session } = useSessionState();
  const hasNoNest = useSyncState(({ nests }) => nests?.length === 0);
  if (!session) return "signedOut";
  if (session.user.displayName === null) return "unnamed";
  return hasNoNest ? "withoutNest" : "inNest";
}

export function RootNavigator(): ReactNode {
  const stage = useStage();
  const { session } = useSessionState();
  const nestSwitchCount = useNestSwitchCount();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === "signedOut" && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CheckMail" component={CheckMailScreen} />
        </>
      )}
      {stage === "unnamed" && (
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      )}
      {stage === "withoutNest" && (
        <Stack.Screen name="Start" component={StartScreen} />
      )}
      {stage === "inNest" && (
        <Stack.Group
          screenLayout={({ children }) => <NestGate>{children}</NestGate>}
        >
          <Stack.Screen name="Main" component={MainTabNavigator} />
          <Stack.Screen name="LogTracker" component={LogTrackerScreen} />
          {/* The key closes these screens when the current nest changes. */}
          <Stack.Group navigationKey={String(nestSwitchCount)}>
            <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen
              name="TrackerDetail"
              component={TrackerDetailScreen}
            />
            <Stack.Screen name="Subjects" component={SubjectsScreen} />
            <Stack.Screen name="Members" component={MembersScreen} />
            <Stack.Screen name="NestSettings" component={NestSettingsScreen} />
            <Stack.Screen name="Reports" component={ReportsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Routines" component={RoutinesScreen} />
            <Stack.Screen name="GuestLinks" component={GuestLinksScreen} />
            <Stack.Screen name="Widgets" component={WidgetsScreen} />
            <Stack.Screen name="AddTrackers" component={AddTrackersScreen} />
            <Stack.Group screenOptions={EDITOR_OPTIONS}>
              <Stack.Screen
                name="TrackerEditor"
                component={TrackerEditorScreen}
              />
              <Stack.Screen
                name="SubjectEditor"
                component={SubjectEditorScreen}
              />
              <Stack.Screen
                name="ReminderEditor"
                component={ReminderEditorScreen}
              />
              <Stack.Screen
                name="RoutineEditor"
                component={RoutineEditorScreen}
              />
              <Stack.Screen
                name="GuestLinkEditor"
                component={GuestLinkEditorScreen}
              />
              <Stack.Screen name="Import" component={ImportScreen} />
            </Stack.Group>
          </Stack.Group>
        </Stack.Group>
      )}
      {(stage === "withoutNest" || stage === "inNest") && (
        <>
          <Stack.Screen name="CreateNest" component={CreateNestScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={EDITOR_OPTIONS}
          />
        </>
      )}
      {/* The key closes this screen when its link has signed the user in. */}
      <Stack.Screen
        name="SignInLink"
        component={SignInLinkScreen}
        navigationKey={session?.sessionToken}
      />
      <Stack.Screen name="JoinNest" component={JoinNestScreen} />
      <Stack.Screen name="GuestLog" component={GuestLogScreen} />
      <Stack.Screen
        name="Tour"
        component={TourScreen}
        options={EDITOR_OPTIONS}
      />
    </Stack.Navigator>
  );
}
