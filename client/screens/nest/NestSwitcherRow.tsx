import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Nest } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { useSyncState } from "@/hooks/useSyncState";
import { useUnsentEntryCount } from "@/hooks/useUnsentEntryCount";
import { joinLabels } from "@/lib/joinLabels";
import { isNestReadOnly } from "@/lib/nestAccess";

interface NestSwitcherRowProps {
  nest: Nest;
  onPress: () => void;
}

export function NestSwitcherRow({
  nest,
  onPress,
}: NestSwitcherRowProps): ReactNode {
  const { t } = useTranslation(["nest", "members"]);
  const { user } = useSession();
  const now = useNow();
  const isCurrent = useSyncState((state) => state.currentNestId === nest.id);
  const unsentCount = useUnsentEntryCount(nest.id);

  const role = t(
    nest.ownerId === user.id ? "members:roles.owner" : "members:roles.member",
  );
  const readOnlyLabel = isNestReadOnly(nest, now)
    ? t("switcher.readOnly")
    : undefined;
  const unsentLabel =
    unsentCount > 0 ? t("switcher.unsent", { count: unsentCount }) : undefined;

  return (
    <ListRow
      role="radio"
      selected={isCurrent}
      leading={<Avatar name={nest.name} />}
      title={nest.name}
      subtitle={role}
      badge={
        <>
          {readOnlyLabel && <Badge icon={LockIcon} label={readOnlyLabel} />}
          {unsentLabel && (
            <Badge tone="warning" icon={CloudOffIcon} label={unsentLabel} />
          )}
        </>
      }
      accessibilityLabel={joinLabels(
        nest.name,
        role,
        readOnlyLabel,
        unsentLabel,
      )}
      onPress={onPress}
    />
  );
}
