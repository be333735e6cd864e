import DoorOpenIcon from "lucide-react-native/icons/door-open";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useNest } from "@/hooks/useNest";
import { useSession } from "@/hooks/useSession";
import { useUnsentEntryCount } from "@/hooks/useUnsentEntryCount";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

export function LeaveNestRow(): ReactNode {
  const { t } = useTranslation("nest");
  const { api, engine, user } = useSession();
  const { id: nestId, name } = useNest().nest;
  const unsentCount = useUnsentEntryCount(nestId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function leaveNest(): Promise<void> {
    await api.delete("/nests/{nestId}/members/{userId}", {
      path: { nestId, userId: user.id },
    });
    await engine.forgetNest(nestId);
  }

  return (
    <>
      <ListRow
        destructive
        icon={DoorOpenIcon}
        title={t("leave.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          icon={DoorOpenIcon}
          title={t("leave.title", { name })}
          message={
            unsentCount > 0
              ? t("leave.messageWithUnsent", { count: unsentCount })
              : t("leave.message")
          }
          confirmLabel={t("leave.confirm")}
          successMessage={t("leave.done", { name })}
          sendRequest={leaveNest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
