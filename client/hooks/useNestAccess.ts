import { useStore } from "zustand";

import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { isNestReadOnly } from "@/lib/nestAccess";
import { canUseProFeatures } from "@/lib/subscription";

interface NestAccess {
  isOwner: boolean;
  isPro: boolean;
  isReadOnly: boolean;
  /** Whether the user may edit, archive or delete what `creatorId` created. */
  canManage: (creatorId: string | null) => boolean;
}

export function useNestAccess(): NestAccess {
  const { nest } = useNest();
  const { user, subscription } = useSession();
  const now = useNow();
  const isOwner = nest.ownerId === user.id;
  const isPro = useStore(subscription.store, (state) =>
    canUseProFeatures(nest, user.id, state, now),
  );
  return {
    isOwner,
    isPro,
    isReadOnly: isNestReadOnly(nest, now),
    canManage: (creatorId) => isOwner || creatorId === user.id,
  };
}
