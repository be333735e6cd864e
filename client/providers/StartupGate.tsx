import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";

import { useAppFonts } from "@/hooks/useAppFonts";
import { useRuntime, useSessionState } from "@/hooks/useSession";

interface StartupGateProps {
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stored session are loaded. A failure goes to the error boundary. */
export function StartupGate({ children }: StartupGateProps): ReactNode {
  const runtime = useRuntime();
  const { status } = useSessionState();
  const areFontsLoaded = useAppFonts();
  const [failure, setFailure] = useState<unknown>(null);
  const isReady = areFontsLoaded && status !== "loading";

  useEffect(() => {
    runtime.restoreSession().catch((error: unknown) => {
      hideSplashScreen();
      setFailure(error);
    });
  }, [runtime]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (failure) throw failure;
  return isReady ? children : null;
}
