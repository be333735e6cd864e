import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";

import { DesignProvider } from "@/components/DesignProvider";
import {
  PreferencesContext,
  RuntimeContext,
  ServicesContext,
} from "@/hooks/contexts";
import { UnsavedFormsContext } from "@/hooks/useUnsavedInput";
import { SessionProvider } from "@/providers/SessionProvider";
import type { Services } from "@/services/types";
import type { AppRuntime } from "@/stores/AppRuntime";
import { createPreferencesStore } from "@/stores/preferencesStore";

interface AppProvidersProps {
  services: Services;
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({
  services,
  runtime,
  children,
}: AppProvidersProps): ReactNode {
  const [preferencesStore] = useState(() =>
    createPreferencesStore(services.storage),
  );
  const [unsavedFormIds] = useState(() => new Set<string>());
  const themePreference = useStore(preferencesStore, ({ theme }) => theme);

  useEffect(() => {
    services.setColorScheme(
      themePreference === "system" ? "unspecified" : themePreference,
    );
  }, [services, themePreference]);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <PreferencesContext value={preferencesStore}>
          <DesignProvider preference={themePreference}>
            <SessionProvider>
              <UnsavedFormsContext value={unsavedFormIds}>
                {children}
              </UnsavedFormsContext>
            </SessionProvider>
          </DesignProvider>
        </PreferencesContext>
      </RuntimeContext>
    </ServicesContext>
  );
}
