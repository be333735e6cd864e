import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import type { ReactNode } from "react";

import { OverlayProvider } from "@/components/OverlayProvider";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { createLinking } from "@/navigation/linking";
import { RootNavigator } from "@/navigation/RootNavigator";
import { LoggingProvider } from "@/providers/LoggingProvider";
import { ProProvider } from "@/providers/ProProvider";
import { SyncNoticeSheet } from "@/screens/home/SyncNoticeSheet";
import { LoggingSheets } from "@/screens/logging/LoggingSheets";
import { ReminderResponses } from "@/screens/reminders/ReminderResponses";

interface AppNavigationProps {
  /** Rendered beside the navigator, with access to navigation, sheets and toasts. */
  children?: ReactNode;
}

export function AppNavigation({ children }: AppNavigationProps): ReactNode {
  const { apiUrl } = useServices();
  const { colors, scheme } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, ...colors, card: colors.background },
  };

  return (
    <NavigationContainer theme={theme} linking={createLinking(apiUrl)}>
      <ProProvider>
        <LoggingProvider>
          <OverlayProvider>
            <RootNavigator />
            <LoggingSheets />
            <SyncNoticeSheet />
            <ReminderResponses />
            {children}
          </OverlayProvider>
        </LoggingProvider>
      </ProProvider>
    </NavigationContainer>
  );
}
