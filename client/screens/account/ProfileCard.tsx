import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useRenameUser } from "@/hooks/useRenameUser";
import { useSession } from "@/hooks/useSession";
import { UserPhotoField } from "@/screens/photos/UserPhotoField";
import { RenameSheet } from "@/screens/shared/RenameSheet";

export function ProfileCard(): ReactNode {
  const { t } = useTranslation("account");
  const { user } = useSession();
  const renameUser = useRenameUser();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = user.displayName ?? "";

  return (
    <Card style={styles.card}>
      <UserPhotoField />
      <View style={styles.text}>
        <AppText variant="title" align="center">
          {name}
        </AppText>
        {user.email !== null && (
          <AppText variant="secondary" color="textSecondary" align="center">
            {user.email}
          </AppText>
        )}
      </View>
      <Button
        variant="outline"
        size="small"
        label={t("rename")}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <RenameSheet
          title={t("rename")}
          label={t("name")}
          currentName={name}
          maxLength={LIMITS.displayNameMaxLength}
          mutation={renameUser}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: SPACING.xxl },
  text: { alignSelf: "stretch" },
});
