import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Illustration, type IllustrationName } from "@/components/Illustration";
import { SPACING } from "@/constants/theme";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  secondaryAction?: { label: string; onPress: () => void };
}

/** In a shorter window, the full picture would push the action out of view. */
const MIN_FULL_SIZE_HEIGHT = 700;

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <Illustration name={illustration} width={isShort ? 120 : undefined} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && (
        <Button variant="text" {...secondaryAction} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  shortContainer: { paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.sm, maxWidth: "100%" },
  message: { maxWidth: 320, marginBottom: SPACING.md },
  button: { minWidth: 200, maxWidth: "100%" },
});
