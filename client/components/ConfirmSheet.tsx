import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type Text, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { SPACING } from "@/constants/theme";

interface ConfirmSheetProps {
  visible?: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  /** A picture above the title, such as a `TrackerIcon` of size 72. */
  icon?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  /** `discouraged` makes Cancel the first and filled button. */
  intent?: "default" | "destructive" | "discouraged";
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

const CONFIRM_VARIANTS = {
  default: "filled",
  destructive: "danger",
  discouraged: "outline",
} as const;

export function ConfirmSheet({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  intent = "default",
  busy = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const titleRef = useRef<Text>(null);
  const isDiscouraged = intent === "discouraged";
  const cancelButton = (
    <Button
      variant={isDiscouraged ? "filled" : "outline"}
      label={cancelLabel ?? t("cancel")}
      disabled={busy}
      onPress={onCancel}
    />
  );

  function handleClose(): void {
    if (!busy) {
      onCancel();
    }
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      contentTitleRef={titleRef}
      onClose={handleClose}
    >
      <View style={styles.text}>
        {icon}
        <AppText
          ref={titleRef}
          accessible
          role="heading"
          variant="title"
          align="center"
        >
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {error ? <Banner tone="danger" message={error} /> : null}
      {isDiscouraged && cancelButton}
      <Button
        variant={CONFIRM_VARIANTS[intent]}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      {!isDiscouraged && cancelButton}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: {
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingTop: SPACING.lg,
  },
});
