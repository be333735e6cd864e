import { type ReactNode, useEffect, useEffectEvent } from "react";

import { useCloseScreen } from "@/hooks/useCloseScreen";
import { savePendingInvite } from "@/hooks/usePendingInvite";
import { useServices } from "@/hooks/useServices";
import { useSessionState } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/types";
import { JoinNestForm } from "@/screens/onboarding/JoinNestForm";

/** An invite link opens this screen at any stage. Until the user is signed in and named, it only saves the code. */
export function JoinNestScreen({ route }: ScreenProps<"JoinNest">): ReactNode {
  const code = route.params?.code;
  const { storage } = useServices();
  const { session } = useSessionState();
  const closeScreen = useCloseScreen();
  const canJoin = Boolean(session?.user.displayName);

  const deferInvite = useEffectEvent(async () => {
    if (code) await savePendingInvite(storage, code);
    closeScreen();
  });
  useEffect(() => {
    if (!canJoin) void deferInvite();
  }, [canJoin]);

  return canJoin && <JoinNestForm key={code} linkCode={code} />;
}
