import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Member } from "@/api/types";
import { BackHeader } from "@/components/BackHeader";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { useActiveMembers } from "@/hooks/useActiveMembers";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useSession } from "@/hooks/useSession";
import { InviteButton } from "@/screens/members/InviteButton";
import { MemberActionsSheet } from "@/screens/members/MemberActionsSheet";
import { OpenInvites } from "@/screens/members/OpenInvites";
import { LeaveNestRow } from "@/screens/nest/LeaveNestRow";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";
import { MemberAvatar } from "@/screens/shared/MemberAvatar";

export function MembersScreen(): ReactNode {
  const { t } = useTranslation("members");
  const closeScreen = useCloseScreen();
  const { user } = useSession();
  const members = useActiveMembers();
  const { isOwner } = useNestAccess();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const ownerHint = members.length > 1 ? t("ownerHint") : undefined;

  function renderMember(member: Member): ReactNode {
    const { userId, displayName: name, role } = member;
    const isViewer = userId === user.id;
    return (
      <ListRow
        key={userId}
        leading={<MemberAvatar member={member} />}
        title={isViewer ? t("nameOfViewer", { name }) : name}
        subtitle={t(`roles.${role}`)}
        onPress={
          isOwner && !isViewer ? () => setSelectedMember(member) : undefined
        }
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title={t("title")} onBack={closeScreen} />}
      footer={isOwner && <InviteButton label={t("invites.create")} />}
    >
      <ReadOnlyBanner />
      <ListGroup footer={isOwner ? ownerHint : t("memberHint")}>
        {members.map(renderMember)}
      </ListGroup>
      {isOwner ? (
        <OpenInvites />
      ) : (
        <ListGroup>
          <LeaveNestRow />
        </ListGroup>
      )}
      {selectedMember && (
        <MemberActionsSheet
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
