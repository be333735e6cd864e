import type { ReactNode } from "react";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { useDeviceLanguage } from "@/hooks/useDeviceLanguage";
import { AppNavigation } from "@/navigation/AppNavigation";
import { AppProviders } from "@/providers/AppProviders";
import { StartupGate } from "@/providers/StartupGate";
import type { Services } from "@/services/types";
import type { AppRuntime } from "@/stores/AppRuntime";

interface AppProps {
  services: Services;
  runtime: AppRuntime;
  children?: ReactNode;
}

export function App({ services, runtime, children }: AppProps): ReactNode {
  useDeviceLanguage();
  return (
    <AppProviders services={services} runtime={runtime}>
      <ErrorBoundary>
        <StartupGate>
          <AppNavigation>{children}</AppNavigation>
        </StartupGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
