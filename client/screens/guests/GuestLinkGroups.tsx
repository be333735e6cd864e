import Link2OffIcon from "lucide-react-native/icons/link-2-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { GuestLink } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNow } from "@/hooks/useNow";
import { LapseBanner } from "@/screens/pro/LapseBanner";

interface GuestLinkGroupsProps {
  links: readonly GuestLink[];
  onSelect: (guestLinkId: string) => void;
}

export function GuestLinkGroups({
  links,
  onSelect,
}: GuestLinkGroupsProps): ReactNode {
  const { t } = useTranslation("guests");
  const { formatDateTime } = useFormatter();
  const { isPro } = useNestAccess();
  const now = useNow();

  const isActive = ({ revokedAt, expiresAt }: GuestLink) =>
    revokedAt === null && Date.parse(expiresAt) > now;
  const activeLinks = links.filter(isActive);
  const expiredLinks = links.filter((link) => !isActive(link));
  const formatEnd = ({ revokedAt, expiresAt }: GuestLink) =>
    formatDateTime(Date.parse(revokedAt ?? expiresAt), now);

  return (
    <>
      {activeLinks.length > 0 && !isPro && (
        <LapseBanner
          feature="guestLinks"
          title={t("links.pausedTitle")}
          message={t("links.pausedMessage")}
        />
      )}
      {activeLinks.length > 0 && (
        <ListGroup label={t(isPro ? "links.active" : "links.paused")}>
          {activeLinks.map((link) => (
            <ListRow
              key={link.id}
              leading={<Avatar name={link.guestName} />}
              title={link.guestName}
              subtitle={t("links.until", { dateTime: formatEnd(link) })}
              onPress={() => onSelect(link.id)}
            />
          ))}
        </ListGroup>
      )}
      {expiredLinks.length > 0 && (
        <ListGroup label={t("links.expired")}>
          {expiredLinks.map((link) => (
            <ListRow
              key={link.id}
              leading={<IconCircle icon={Link2OffIcon} />}
              title={link.guestName}
              subtitle={t(
                link.revokedAt ? "links.revokedAt" : "links.expiredAt",
                { dateTime: formatEnd(link) },
              )}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
