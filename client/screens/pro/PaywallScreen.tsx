import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import type { ScreenProps } from "@/navigation/types";
import { AskOwner } from "@/screens/pro/AskOwner";
import { OwnPlan } from "@/screens/pro/OwnPlan";
import { selectNestView } from "@/stores/nestView";

export function PaywallScreen({ route }: ScreenProps<"Paywall">): ReactNode {
  const { t } = useTranslation("pro");
  const { user } = useSession();
  const view = useSyncState((state) =>
    state.currentNestId ? selectNestView(state, state.currentNestId) : null,
  );
  const feature = route.params?.feature;
  const owner = view?.members.find(
    ({ userId }) => userId === view.nest.ownerId,
  );

  if (!view || !owner || owner.userId === user.id || feature === "nests")
    return <OwnPlan feature={feature} coverage={t("coverage")} />;
  if (feature)
    return <AskOwner nestName={view.nest.name} ownerName={owner.displayName} />;
  return (
    <OwnPlan
      feature={feature}
      coverage={t("otherOwner", {
        nest: view.nest.name,
        owner: owner.displayName,
      })}
    />
  );
}
