import BanIcon from "lucide-react-native/icons/ban";
import CopyIcon from "lucide-react-native/icons/copy";
import ShareIcon from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Invite } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { Sheet } from "@/components/Sheet";
import { MAX_CODE_FONT_SCALE, SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useTextSharing } from "@/hooks/useTextSharing";
import { formatCode } from "@/lib/typedCodes";
import { useReloadInvites } from "@/screens/members/useInvites";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

interface InviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

export function InviteSheet({ invite, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation("members");
  const { formatDate } = useFormatter();
  const { shareText, copyText } = useTextSharing();
  const { api } = useSession();
  const { name } = useNest().nest;
  const reloadInvites = useReloadInvites();
  const [isRevoking, setIsRevoking] = useState(false);
  const code = formatCode(invite.code);

  function shareInvite(): void {
    const message = t("invites.message", { name, url: invite.url, code });
    shareText(message);
  }

  async function revokeInvite(): Promise<void> {
    await api.delete("/invites/{code}", { path: { code: invite.code } });
    await reloadInvites();
    onClose();
  }

  if (isRevoking) {
    return (
      <ConfirmRequestSheet
        icon={BanIcon}
        title={t("revoke.title")}
        message={t("revoke.message", { code })}
        confirmLabel={t("revoke.confirm")}
        successMessage={t("revoke.done")}
        sendRequest={revokeInvite}
        onClose={() => setIsRevoking(false)}
      />
    );
  }
  return (
    <Sheet title={t("invites.create")} subtitle={name} onClose={onClose}>
      <Card style={styles.card}>
        <SectionLabel>{t("invites.code")}</SectionLabel>
        <AppText
          selectable
          variant="display"
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          color="primary"
          align="center"
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="center">
          {t("invites.terms", {
            date: formatDate(Date.parse(invite.expiresAt)),
          })}
        </AppText>
      </Card>
      <Button
        icon={ShareIcon}
        label={t("invites.share")}
        onPress={shareInvite}
      />
      <Button
        variant="outline"
        icon={CopyIcon}
        label={t("invites.copy")}
        onPress={() => copyText(code, t("invites.copied"))}
      />
      <Button
        variant="dangerText"
        size="small"
        label={t("revoke.action")}
        onPress={() => setIsRevoking(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.xl },
  code: { letterSpacing: 2 },
});
