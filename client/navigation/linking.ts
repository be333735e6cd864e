import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";

import type { RootStackParamList } from "@/navigation/types";

/** The server's own links use the same paths, so they open the app where it is installed. */
export function createLinking(
  apiUrl: string,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL("/"), apiUrl],
    config: {
      initialRouteName: "Main",
      screens: {
        Main: { screens: { Home: "" } },
        SignInLink: "sign-in/:token",
        JoinNest: "join/:code?",
        GuestLog: "visit/:token",
        LogTracker: "log/:trackerId",
        EntryDetail: "entries/:entryId",
        TrackerDetail: "trackers/:trackerId",
        Widgets: "widgets",
      },
    },
  };
}
