import "@/polyfills";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";

import { App } from "@/App";
import { i18n } from "@/locales/i18n";
import { connectReminders } from "@/reminders/connectReminders";
import type { Services } from "@/services/types";
import { AppRuntime } from "@/stores/AppRuntime";
import { connectImageCache } from "@/stores/connectImageCache";
import { removeOrphanPhotos } from "@/sync/outbox/removeOrphanPhotos";
import { tolerateFailure } from "@/sync/tolerateFailure";
import { connectWidgets } from "@/widgets/connectWidgets";

/** Called once by an entry point. `Overlay` is rendered above the navigator. */
export function registerApp(
  services: Services,
  Overlay?: ComponentType,
): AppRuntime {
  const runtime = new AppRuntime(services, {
    getLanguage: () => i18n.language,
  });
  connectImageCache(runtime);
  connectReminders(runtime, services);
  connectWidgets(runtime, services);
  void tolerateFailure("remove orphan photos", removeOrphanPhotos(services));
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <App services={services} runtime={runtime}>
      {Overlay && <Overlay />}
    </App>
  ));
  return runtime;
}
