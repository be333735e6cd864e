import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { DAY_MS } from "@/lib/time/durations";
import { InviteSheet } from "@/screens/members/InviteSheet";
import { useInviteCreation } from "@/screens/members/useInviteCreation";

/** After this, the owner is taken to log alone by choice. */
const PROMPT_DURATION_MS = 3 * DAY_MS;

/** The last step of setting up a nest, shown while nobody else has joined it. */
export function InvitePrompt(): ReactNode {
  const { t } = useTranslation(["home", "members"]);
  const createInvite = useInviteCreation();
  const { nest, members, activeTrackers } = useNest();
  const isNewNest = useNow() - Date.parse(nest.createdAt) < PROMPT_DURATION_MS;
  if (!isNewNest || members.length > 1 || activeTrackers.length === 0)
    return null;

  return (
    <>
      <Banner
        icon={UserPlusIcon}
        message={t("invitePrompt")}
        action={{
          label: t("members:invites.create"),
          onPress: () => {
            if (!createInvite.isPending) createInvite.mutate();
          },
        }}
      />
      {createInvite.data && (
        <InviteSheet invite={createInvite.data} onClose={createInvite.reset} />
      )}
    </>
  );
}
