import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/errors";
import type { Invite } from "@/api/types";
import { LIMITS } from "@/constants/limits";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { useReloadInvites } from "@/screens/members/useInvites";

/** Creates an invite to the current nest. A failure is shown in a toast. */
export function useInviteCreation(): UseMutationResult<Invite, Error, void> {
  const { t } = useTranslation("members");
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const { api } = useSession();
  const { nest } = useNest();
  const reloadInvites = useReloadInvites();

  return useMutation({
    mutationFn: () => api.post("/invites", { body: { nestId: nest.id } }),
    onSuccess: () => void reloadInvites(),
    onError: (error) => {
      const message = hasErrorCode(error, "limit_reached")
        ? t("full", { limit: LIMITS.membersPerNest })
        : getErrorMessage(error);
      showToast({ tone: "error", message });
    },
  });
}
