import Trash2Icon from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BackHeader } from "@/components/BackHeader";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { SectionLabel } from "@/components/SectionLabel";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { usePreferences } from "@/hooks/usePreferences";
import { DeleteAccountSheet } from "@/screens/account/DeleteAccountSheet";
import { ProfileCard } from "@/screens/account/ProfileCard";
import { SignOutRows } from "@/screens/account/SignOutRows";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export function AccountScreen(): ReactNode {
  const { t } = useTranslation("account");
  const closeScreen = useCloseScreen();
  const [preferences, updatePreferences] = usePreferences();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen header={<BackHeader title={t("title")} onBack={closeScreen} />}>
      <ProfileCard />
      <View style={styles.section}>
        <SectionLabel>{t("theme.title")}</SectionLabel>
        <SegmentedControl
          label={t("theme.title")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`theme.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </View>
      <SignOutRows />
      <ListGroup>
        <ListRow
          destructive
          icon={Trash2Icon}
          title={t("delete.action")}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {isDeleting && (
        <DeleteAccountSheet onClose={() => setIsDeleting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
