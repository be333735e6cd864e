import Trash2Icon from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

export function DeleteNestRow(): ReactNode {
  const { t } = useTranslation("nest");
  const { api, engine } = useSession();
  const { id: nestId, name } = useNest().nest;
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteNest(): Promise<void> {
    await api.delete("/nests/{nestId}", { path: { nestId } });
    await engine.forgetNest(nestId);
    // Another nest of the owner may have become the primary one.
    void engine.syncAllNests();
  }

  return (
    <>
      <ListRow
        destructive
        icon={Trash2Icon}
        title={t("delete.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          icon={Trash2Icon}
          title={t("delete.title", { name })}
          message={t("delete.message")}
          confirmLabel={t("delete.confirm")}
          successMessage={t("delete.done", { name })}
          sendRequest={deleteNest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
