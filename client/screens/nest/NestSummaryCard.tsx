import ChevronsUpDownIcon from "lucide-react-native/icons/chevrons-up-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SPACING } from "@/constants/theme";
import { useActiveMembers } from "@/hooks/useActiveMembers";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useTheme } from "@/hooks/useTheme";
import { useZoneCity } from "@/hooks/useTimeZones";
import { InviteButton } from "@/screens/members/InviteButton";
import { useOpenNestSwitcher } from "@/screens/nest/NestSwitcherProvider";
import { MemberAvatar } from "@/screens/shared/MemberAvatar";

const MAX_AVATAR_COUNT = 4;
const COMPACT_AVATAR_SIZE = 32;

export function NestSummaryCard(): ReactNode {
  const { t } = useTranslation(["nest", "members"]);
  const { colors } = useTheme();
  const { nest } = useNest();
  const getZoneCity = useZoneCity();
  const isCompact = useIsCompact();
  const members = useActiveMembers();
  const { isOwner } = useNestAccess();
  const openSwitcher = useOpenNestSwitcher();
  const summary = t("summary", {
    count: members.length,
    city: getZoneCity(nest.timezone),
  });

  return (
    <Card>
      <AppPressable
        label={t("switcher.open", { name: nest.name })}
        accessibilityHint={summary}
        onPress={openSwitcher}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="heading">{nest.name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <ChevronsUpDownIcon size={20} color={colors.textSecondary} />
      </AppPressable>
      <View style={[styles.row, styles.memberRow]}>
        <View style={styles.row}>
          {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
            <MemberAvatar
              key={member.userId}
              member={member}
              size={isCompact ? COMPACT_AVATAR_SIZE : undefined}
            />
          ))}
        </View>
        {isOwner && (
          <InviteButton size="small" label={t("members:invites.createShort")} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  memberRow: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.sm,
  },
  text: { flex: 1 },
});
