import TicketIcon from "lucide-react-native/icons/ticket";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Invite } from "@/api/types";
import { Banner } from "@/components/Banner";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SectionLabel } from "@/components/SectionLabel";
import { SkeletonList } from "@/components/SkeletonList";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormatter } from "@/hooks/useFormatter";
import { formatCode } from "@/lib/typedCodes";
import { InviteSheet } from "@/screens/members/InviteSheet";
import { useOpenInvites } from "@/screens/members/useInvites";

export function OpenInvites(): ReactNode {
  const { t } = useTranslation(["members", "common"]);
  const getErrorMessage = useErrorMessage();
  const { formatDate } = useFormatter();
  const { data: invites, error, isPending, refetch } = useOpenInvites();
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
  const icon = <IconCircle icon={TicketIcon} />;

  return (
    <View style={styles.section}>
      <SectionLabel>{t("invites.title")}</SectionLabel>
      {isPending && <SkeletonList rowCount={1} />}
      {error && (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: () => void refetch() }}
        />
      )}
      {invites && (
        <ListGroup>
          {invites.length === 0 && (
            <ListRow
              leading={icon}
              title={t("invites.none")}
              subtitle={t("invites.noneHint")}
            />
          )}
          {invites.map((invite) => (
            <ListRow
              key={invite.code}
              leading={icon}
              title={formatCode(invite.code)}
              subtitle={t("invites.expires", {
                date: formatDate(Date.parse(invite.expiresAt)),
              })}
              onPress={() => setSelectedInvite(invite)}
            />
          ))}
        </ListGroup>
      )}
      {selectedInvite && (
        <InviteSheet
          invite={selectedInvite}
          onClose={() => setSelectedInvite(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
