import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";

/** Returns the `refreshControl` that sends the outbox and syncs the current nest. */
export function useNestRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { engine } = useSession();
  const { nest } = useNest();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshNest(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([engine.sendOutbox(), engine.syncNest(nest.id)]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshNest()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
