import BanIcon from "lucide-react-native/icons/ban";
import CopyIcon from "lucide-react-native/icons/copy";
import ShareIcon from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { GuestLink } from "@/api/types";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { TrackerIcon } from "@/components/TrackerIcon";
import { SPACING } from "@/constants/theme";
import { useEntryLabels } from "@/hooks/useEntryLabels";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNow } from "@/hooks/useNow";
import { useSession } from "@/hooks/useSession";
import { useTextSharing } from "@/hooks/useTextSharing";
import { useReloadGuestLinks } from "@/screens/guests/useGuestLinks";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

interface GuestLinkSheetProps {
  link: GuestLink;
  onClose: () => void;
}

export function GuestLinkSheet({
  link,
  onClose,
}: GuestLinkSheetProps): ReactNode {
  const { t } = useTranslation("guests");
  const { formatClockTime, formatDate, formatDateTime } = useFormatter();
  const { api } = useSession();
  const { nest, activeTrackers } = useNest();
  const { isPro } = useNestAccess();
  const { getTrackerTitle } = useEntryLabels();
  const { shareText, copyText } = useTextSharing();
  const reloadLinks = useReloadGuestLinks();
  const now = useNow();
  const [isRevoking, setIsRevoking] = useState(false);
  const { guestName: name, url } = link;
  const expiryTime = Date.parse(link.expiresAt);

  function shareLink(): void {
    const date = formatDate(expiryTime);
    const time = formatClockTime(expiryTime);
    shareText(t("link.message", { name, nest: nest.name, date, time, url }));
  }

  async function revokeLink(): Promise<void> {
    await api.delete("/guest-links/{guestLinkId}", {
      path: { guestLinkId: link.id },
    });
    await reloadLinks();
    onClose();
  }

  if (isRevoking) {
    return (
      <ConfirmRequestSheet
        icon={BanIcon}
        title={t("revoke.title", { name })}
        message={t("revoke.message", { name })}
        confirmLabel={t("revoke.confirm")}
        successMessage={t("revoke.done")}
        sendRequest={revokeLink}
        onClose={() => setIsRevoking(false)}
      />
    );
  }

  const footer = (
    <>
      <Button
        icon={ShareIcon}
        label={t("link.share")}
        disabled={!isPro}
        onPress={shareLink}
      />
      <View style={styles.secondaryActions}>
        <Button
          variant="text"
          size="small"
          icon={CopyIcon}
          label={t("link.copy")}
          disabled={!isPro}
          onPress={() => copyText(url, t("link.copied"))}
        />
        <Button
          variant="dangerText"
          size="small"
          label={t("revoke.action")}
          onPress={() => setIsRevoking(true)}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title={name}
      subtitle={t("links.until", { dateTime: formatDateTime(expiryTime, now) })}
      leading={<Avatar name={name} />}
      footer={footer}
      onClose={onClose}
    >
      <ListGroup
        label={t("link.trackers")}
        footer={isPro ? t("link.warning", { name }) : t("links.pausedMessage")}
      >
        {activeTrackers
          .filter(({ id }) => link.trackerIds.includes(id))
          .map((tracker) => (
            <ListRow
              key={tracker.id}
              leading={<TrackerIcon tracker={tracker} size={32} />}
              title={getTrackerTitle(tracker)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.xs,
  },
});
