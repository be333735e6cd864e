import XIcon from "lucide-react-native/icons/x";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type Text, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { MAX_HEADER_FONT_SCALE, SPACING } from "@/constants/theme";

interface SheetHeaderProps {
  title: string;
  titleRef?: Ref<Text>;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  titleRef,
  subtitle,
  leading,
  onClose,
}: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <AppText
          ref={titleRef}
          accessible
          role="heading"
          variant={leading ? "label" : "title"}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon={XIcon} label={t("close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
});
