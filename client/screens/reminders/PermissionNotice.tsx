import BellOffIcon from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useServices } from "@/hooks/useServices";
import { useNotificationPermission } from "@/screens/reminders/useNotificationPermission";

export function PermissionNotice(): ReactNode {
  const { t } = useTranslation("reminders");
  const { openSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  const action =
    permission === "denied"
      ? {
          label: t("permission.openSettings"),
          onPress: () => void openSettings(),
        }
      : {
          label: t("permission.turnOn"),
          onPress: () => void requestPermission(),
        };
  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      title={t("permission.title")}
      message={t("permission.message")}
      action={action}
    />
  );
}
