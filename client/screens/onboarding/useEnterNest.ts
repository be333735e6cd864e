import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { Nest } from "@/api/types";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useNestSwitch } from "@/hooks/useNestSwitch";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";

/** For the screens that create or join a nest. */
export function useEnterNest(): {
  /** Whether the user had no nest when the screen opened. */
  isOnboarding: boolean;
  /** Makes `nest` the current one and replaces the stack with its Home tab. Over a form with unsaved input, it returns to that form instead. */
  enterNest: (nest: Nest) => Promise<void>;
} {
  const navigation = useNavigation();
  const { engine } = useSession();
  const switchNest = useNestSwitch();
  const closeScreen = useCloseScreen();
  const hasNoNest = useSyncState(({ nests }) => nests?.length === 0);
  const [isOnboarding] = useState(hasNoNest);
  const [hasEntered, setHasEntered] = useState(false);

  // In an effect, since the Main route exists only after the navigator has rendered with a nest.
  useEffect(() => {
    if (hasEntered) navigation.reset({ routes: [{ name: "Main" }] });
  }, [hasEntered, navigation]);

  async function enterNest(nest: Nest): Promise<void> {
    if (await switchNest(nest)) {
      await engine.syncNest(nest.id);
      setHasEntered(true);
    } else {
      await engine.syncAllNests();
      closeScreen();
    }
  }

  return { isOnboarding, enterNest };
}
