import { useNavigation } from "@react-navigation/native";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Nest } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useNests } from "@/hooks/useNests";
import { useRuntime, useSession } from "@/hooks/useSession";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

interface DeleteAccountSheetProps {
  onClose: () => void;
}

/** Asks before deleting the account, or lists the nests that the user must first transfer or delete. */
export function DeleteAccountSheet({
  onClose,
}: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { api, engine, user } = useSession();
  const ownedNests = useNests().filter(({ ownerId }) => ownerId === user.id);

  async function deleteAccount(): Promise<void> {
    await api.delete("/me");
    await engine.clearOutbox();
    await runtime.signOut();
  }

  async function openNestSettings(nest: Nest): Promise<void> {
    onClose();
    await engine.selectNest(nest);
    navigation.navigate("NestSettings");
  }

  if (ownedNests.length === 0) {
    return (
      <ConfirmRequestSheet
        icon={Trash2Icon}
        title={t("delete.title")}
        message={t("delete.message")}
        confirmLabel={t("delete.confirm")}
        successMessage={t("delete.done")}
        sendRequest={deleteAccount}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t("delete.ownerTitle", { count: ownedNests.length })}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t("delete.ownerMessage")}</AppText>
      <ListGroup>
        {ownedNests.map((nest) => (
          <ListRow
            key={nest.id}
            leading={<Avatar name={nest.name} />}
            title={nest.name}
            subtitle={t("delete.ownerAction")}
            onPress={() => void openNestSettings(nest)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
