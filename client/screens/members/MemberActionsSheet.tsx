import CrownIcon from "lucide-react-native/icons/crown";
import UserMinusIcon from "lucide-react-native/icons/user-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Member } from "@/api/types";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";
import { MemberAvatar } from "@/screens/shared/MemberAvatar";

interface MemberActionsSheetProps {
  member: Member;
  onClose: () => void;
}

const ACTION_APPEARANCES = {
  transfer: { icon: CrownIcon, intent: "default" },
  remove: { icon: UserMinusIcon, intent: "destructive" },
} as const;

/** What the owner can do to another member. */
export function MemberActionsSheet({
  member,
  onClose,
}: MemberActionsSheetProps): ReactNode {
  const { t } = useTranslation("members");
  const { formatDate } = useFormatter();
  const { id: nestId } = useNest().nest;
  const { userId, displayName: name } = member;
  const [action, setAction] = useState<"transfer" | "remove" | null>(null);
  const mutations = {
    transfer: useNestMutation((api) =>
      api.post("/nests/{nestId}/transfer", {
        path: { nestId },
        body: { userId },
      }),
    ),
    remove: useNestMutation((api) =>
      api.delete("/nests/{nestId}/members/{userId}", {
        path: { nestId, userId },
      }),
    ),
  };

  if (action) {
    return (
      <ConfirmRequestSheet
        {...ACTION_APPEARANCES[action]}
        title={t(`${action}.title`, { name })}
        message={t(`${action}.message`, { name })}
        confirmLabel={t(`${action}.confirm`)}
        successMessage={t(`${action}.done`, { name })}
        sendRequest={mutations[action].mutateAsync}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={name}
      subtitle={t("joined", { date: formatDate(Date.parse(member.joinedAt)) })}
      leading={<MemberAvatar member={member} />}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon={CrownIcon}
          title={t("transfer.action")}
          hasChevron={false}
          onPress={() => setAction("transfer")}
        />
        <ListRow
          destructive
          icon={UserMinusIcon}
          title={t("remove.action")}
          onPress={() => setAction("remove")}
        />
      </ListGroup>
    </Sheet>
  );
}
