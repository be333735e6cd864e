// Adds to app.json what is computed or depends on the deployment.
import type { ConfigContext, ExpoConfig } from "expo/config";

const APP_LINK_PATHS = ["/sign-in/", "/join/", "/visit/"];

const COLLECTED_DATA_TYPES = [
  "Name",
  "EmailAddress",
  "UserID",
  "PhotosorVideos",
  "OtherUserContent",
].map((name) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    "NSPrivacyCollectedDataTypePurposeAppFunctionality",
  ],
}));

export default function createAppConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  // The server's PUBLIC_URL. Without it, links open the app only through the tended:// scheme.
  const publicUrl = process.env.EXPO_PUBLIC_API_URL;
  const appLinkHosts = publicUrl ? [new URL(publicUrl).hostname] : [];

  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: process.env.APPLE_TEAM_ID,
      associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
      privacyManifests: {
        ...config.ios?.privacyManifests,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES,
      },
    },
    android: {
      ...config.android,
      intentFilters: appLinkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: APP_LINK_PATHS.map((pathPrefix) => ({
          scheme: "https",
          host,
          pathPrefix,
        })),
      })),
    },
  };
}
