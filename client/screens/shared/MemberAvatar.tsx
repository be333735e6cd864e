import type { ReactNode } from "react";

import type { Member } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { PhotoImage } from "@/screens/photos/PhotoImage";

interface MemberAvatarProps {
  member: Pick<Member, "displayName" | "avatarPhotoId">;
  size?: number;
}

export function MemberAvatar({
  member: { displayName, avatarPhotoId },
  size,
}: MemberAvatarProps): ReactNode {
  return (
    <Avatar
      name={displayName}
      size={size}
      image={avatarPhotoId && <PhotoImage photo={{ id: avatarPhotoId }} />}
    />
  );
}
