import LogOutIcon from "lucide-react-native/icons/log-out";
import MonitorSmartphoneIcon from "lucide-react-native/icons/monitor-smartphone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconCircle } from "@/components/IconCircle";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useRuntime, useSession } from "@/hooks/useSession";
import { useSignOut } from "@/hooks/useSignOut";
import { useUnsentEntryCount } from "@/hooks/useUnsentEntryCount";
import { ConfirmRequestSheet } from "@/screens/shared/ConfirmRequestSheet";

export function SignOutRows(): ReactNode {
  const { t } = useTranslation("account");
  const runtime = useRuntime();
  const { api } = useSession();
  const signOut = useSignOut();
  const unsentCount = useUnsentEntryCount();
  const [scope, setScope] = useState<"device" | "everywhere" | null>(null);
  const unsentWarning =
    unsentCount > 0 ? t("signOut.unsent", { count: unsentCount }) : null;

  async function signOutEverywhere(): Promise<void> {
    await api.delete("/auth/sessions");
    await runtime.signOut();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOutIcon}
          title={t("signOut.action")}
          hasChevron={false}
          onPress={unsentWarning ? () => setScope("device") : signOut}
        />
        <ListRow
          icon={MonitorSmartphoneIcon}
          title={t("signOutEverywhere.action")}
          hasChevron={false}
          onPress={() => setScope("everywhere")}
        />
      </ListGroup>
      {scope === "device" && unsentWarning && (
        <ConfirmSheet
          intent="discouraged"
          icon={<IconCircle icon={LogOutIcon} size={72} />}
          title={t("signOut.title")}
          message={unsentWarning}
          confirmLabel={t("signOut.confirm")}
          cancelLabel={t("signOut.cancel")}
          onConfirm={signOut}
          onCancel={() => setScope(null)}
        />
      )}
      {scope === "everywhere" && (
        <ConfirmRequestSheet
          intent="default"
          icon={MonitorSmartphoneIcon}
          title={t("signOutEverywhere.title")}
          message={[t("signOutEverywhere.message"), unsentWarning]
            .filter(Boolean)
            .join("\n\n")}
          confirmLabel={t("signOutEverywhere.confirm")}
          sendRequest={signOutEverywhere}
          onClose={() => setScope(null)}
        />
      )}
    </>
  );
}
