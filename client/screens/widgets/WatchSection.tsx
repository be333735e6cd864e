import CheckIcon from "lucide-react-native/icons/check";
import WatchIcon from "lucide-react-native/icons/watch";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconCircle } from "@/components/IconCircle";
import { SectionLabel } from "@/components/SectionLabel";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import { useSession } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { useWatchStatus } from "@/screens/widgets/useWatchStatus";

export function WatchSection(): ReactNode {
  const { t } = useTranslation("widgets");
  const { widgetBridge } = useServices();
  const { sessionToken, user } = useSession();
  const { showToast } = useToast();
  const status = useWatchStatus();
  const [isConfirmingDisconnect, setIsConfirmingDisconnect] = useState(false);
  if (status === null || status === "unsupported") return null;

  function showFailure(): void {
    showToast({ tone: "error", message: t("watch.failed") });
  }

  function connectWatch(): void {
    widgetBridge.connectWatch({ sessionToken, user }).catch(showFailure);
  }

  function disconnectWatch(): void {
    setIsConfirmingDisconnect(false);
    widgetBridge.disconnectWatch().catch(showFailure);
  }

  const isConnected = status === "connected";
  return (
    <View style={styles.section}>
      <SectionLabel>{t("watch.label")}</SectionLabel>
      <Card style={styles.card}>
        <View style={styles.status} aria-live="polite">
          <IconCircle
            icon={isConnected ? CheckIcon : WatchIcon}
            variant={isConnected ? "solid" : "tinted"}
          />
          <View style={styles.statusText}>
            <AppText variant="label">
              {t(`watch.status.${status}.title`)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`watch.status.${status}.detail`)}
            </AppText>
          </View>
        </View>
        {status === "disconnected" && (
          <Button label={t("watch.setUp")} onPress={connectWatch} />
        )}
        {status === "connecting" && (
          <View style={styles.actions}>
            <Button
              variant="outline"
              label={t("watch.sendAgain")}
              onPress={connectWatch}
            />
            <Button
              variant="text"
              label={t("watch.cancelSetUp")}
              onPress={disconnectWatch}
            />
          </View>
        )}
        {isConnected && (
          <Button
            variant="outline"
            label={t("watch.disconnect")}
            onPress={() => setIsConfirmingDisconnect(true)}
          />
        )}
      </Card>
      <ConfirmSheet
        visible={isConfirmingDisconnect}
        intent="destructive"
        title={t("watch.confirm.title")}
        message={t("watch.confirm.message")}
        confirmLabel={t("watch.confirm.action")}
        onConfirm={disconnectWatch}
        onCancel={() => setIsConfirmingDisconnect(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  card: { gap: SPACING.lg },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  statusText: { flex: 1 },
  actions: { gap: SPACING.xs },
});
