import { useNavigation } from "@react-navigation/native";
import BellIcon from "lucide-react-native/icons/bell";
import FileInputIcon from "lucide-react-native/icons/file-input";
import LinkIcon from "lucide-react-native/icons/link";
import ListChecksIcon from "lucide-react-native/icons/list-checks";
import PawPrintIcon from "lucide-react-native/icons/paw-print";
import SettingsIcon from "lucide-react-native/icons/settings";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import UserIcon from "lucide-react-native/icons/user";
import UsersIcon from "lucide-react-native/icons/users";
import WatchIcon from "lucide-react-native/icons/watch";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { ProBadge } from "@/components/ProBadge";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useActiveMembers } from "@/hooks/useActiveMembers";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useReminders } from "@/hooks/useReminders";
import { NestSummaryCard } from "@/screens/nest/NestSummaryCard";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";

export function NestScreen(): ReactNode {
  const { t } = useTranslation("nest");
  const navigation = useNavigation();
  const { nest, activeSubjects } = useNest();
  const members = useActiveMembers();
  const { isOwner, isPro } = useNestAccess();
  const proBadge = !isPro && <ProBadge />;

  const settingsButton = (
    <IconButton
      icon={SettingsIcon}
      label={t("settings.title")}
      onPress={() => navigation.navigate("NestSettings")}
    />
  );
  const reminderCount = (useReminders() ?? []).filter(
    ({ reminder }) => reminder.enabled && reminder.nestId === nest.id,
  ).length;

  return (
    <Screen header={<TabHeader title={t("title")} trailing={settingsButton} />}>
      <ReadOnlyBanner />
      <NestSummaryCard />
      <ListGroup label={t("menu.household")}>
        <ListRow
          icon={UsersIcon}
          title={t("menu.members")}
          value={String(members.length)}
          onPress={() => navigation.navigate("Members")}
        />
        <ListRow
          icon={PawPrintIcon}
          title={t("menu.subjects")}
          value={String(activeSubjects.length)}
          onPress={() => navigation.navigate("Subjects")}
        />
        <ListRow
          icon={ListChecksIcon}
          title={t("menu.routines")}
          badge={proBadge}
          onPress={() => navigation.navigate("Routines")}
        />
        {isOwner && (
          <ListRow
            icon={LinkIcon}
            title={t("menu.guestLinks")}
            badge={proBadge}
            onPress={() => navigation.navigate("GuestLinks")}
          />
        )}
        {isOwner && (
          <ListRow
            icon={FileInputIcon}
            title={t("menu.import")}
            onPress={() => navigation.navigate("Import")}
          />
        )}
      </ListGroup>
      <ListGroup label={t("menu.you")}>
        <ListRow
          icon={BellIcon}
          title={t("menu.reminders")}
          value={
            reminderCount > 0
              ? t("menu.remindersOn", { count: reminderCount })
              : undefined
          }
          onPress={() => navigation.navigate("Reminders")}
        />
        <ListRow
          icon={WatchIcon}
          title={t("menu.widgets")}
          onPress={() => navigation.navigate("Widgets")}
        />
        <ListRow
          icon={SparklesIcon}
          title={t("menu.pro")}
          onPress={() => navigation.navigate("Paywall")}
        />
        <ListRow
          icon={UserIcon}
          title={t("menu.account")}
          onPress={() => navigation.navigate("Account")}
        />
      </ListGroup>
    </Screen>
  );
}
