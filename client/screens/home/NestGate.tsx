import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/ErrorState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import { HomeSkeleton } from "@/screens/home/HomeSkeleton";
import { NestHeader } from "@/screens/home/NestHeader";
import { NestSwitcherProvider } from "@/screens/nest/NestSwitcherProvider";

interface NestGateProps {
  children: ReactNode;
}

/** Its header leads to the other nests and the account, so that a nest that does not load is no dead end. */
function UnloadedNest(): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const { engine } = useSession();
  const isOnline = useSyncState((state) => state.isOnline);
  const nestName = useSyncState(
    ({ nests, currentNestId }) =>
      nests?.find(({ id }) => id === currentNestId)?.name,
  );
  const retry = useMutation({ mutationFn: () => engine.syncAll() });

  return (
    <Screen
      header={
        <NestHeader
          name={nestName ?? t("common:appName")}
          trailing={
            <IconButton
              icon={UserIcon}
              label={t("gate.account")}
              onPress={() => navigation.navigate("Account")}
            />
          }
        />
      }
    >
      {isOnline ? (
        <HomeSkeleton />
      ) : (
        <ErrorState
          isOffline
          title={t("gate.title")}
          message={t("gate.message")}
          isRetrying={retry.isPending}
          onRetry={() => retry.mutate()}
        />
      )}
    </Screen>
  );
}

/** Renders `children` once the current nest is loaded. */
export function NestGate({ children }: NestGateProps): ReactNode {
  const isLoaded = useSyncState(
    ({ cachedNests, currentNestId }) =>
      currentNestId !== null && currentNestId in cachedNests,
  );
  return (
    <NestSwitcherProvider>
      {isLoaded ? children : <UnloadedNest />}
    </NestSwitcherProvider>
  );
}
