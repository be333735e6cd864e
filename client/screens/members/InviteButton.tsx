import { useMutation } from "@tanstack/react-query";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import { Button } from "@/components/Button";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { InviteSheet } from "@/screens/members/InviteSheet";
import { useReloadInvites } from "@/screens/members/useInvites";

interface InviteButtonProps {
  label: string;
  size?: "regular" | "small";
}

/** Creates an invite and shows it. */
export function InviteButton({ label, size }: InviteButtonProps): ReactNode {
  const { t } = useTranslation("members");
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const { api } = useSession();
  const { nest } = useNest();
  const { isReadOnly } = useNestAccess();
  const reloadInvites = useReloadInvites();
  const createInvite = useMutation({
    mutationFn: () => api.post("/invites", { body: { nestId: nest.id } }),
    onSuccess: () => void reloadInvites(),
    onError: (error) => {
      const message = hasErrorCode(error, "limit_reached")
        ? t("full", { limit: LIMITS.membersPerNest })
        : getErrorMessage(error);
      showToast({ tone: "error", message });
    },
  });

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
