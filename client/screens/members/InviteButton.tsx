import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { useNestAccess } from "@/hooks/useNestAccess";
import { InviteSheet } from "@/screens/members/InviteSheet";
import { useInviteCreation } from "@/screens/members/useInviteCreation";

interface InviteButtonProps {
  label: string;
  size?: "regular" | "small";
}

/** Creates an invite and shows it. */
export function InviteButton({ label, size }: InviteButtonProps): ReactNode {
  const { isReadOnly } = useNestAccess();
  const createInvite = useInviteCreation();

  return (
    <>
      <Button
        icon={UserPlusIcon}
        label={label}
        size={size}
        disabled={isReadOnly}
        busy={createInvite.isPending}
        onPress={() => createInvite.mutate()}
      />
      {createInvite.data && (
        <InviteSheet invite={createInvite.data} onClose={createInvite.reset} />
      )}
    </>
  );
}
