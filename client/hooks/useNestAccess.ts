import { useNest } from "@/hooks/useNest";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { isNestPro, isNestReadOnly } from "@/lib/nestAccess";

interface NestAccess {
  isOwner: boolean;
  isPro: boolean;
  isReadOnly: boolean;
  /** Whether the user may edit, archive or delete what `creatorId` created. */
  canManage: (creatorId: string | null) => boolean;
}

export function useNestAccess(): NestAccess {
  const { nest } = useNest();
  const { user } = useSession();
  const now = useNow();
  const isOwner = nest.ownerId === user.id;
  return {
    isOwner,
    isPro: isNestPro(nest, now),
    isReadOnly: isNestReadOnly(nest, now),
    canManage: (creatorId) => isOwner || creatorId === user.id,
  };
}
