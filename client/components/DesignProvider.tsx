import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { ThemeProvider } from "@/components/ThemeProvider";
import type { ThemePreference } from "@/constants/theme";

interface DesignProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function DesignProvider({
  preference,
  children,
}: DesignProviderProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={preference}>{children}</ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
