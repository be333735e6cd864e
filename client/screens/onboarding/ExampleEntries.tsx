import BoneIcon from "lucide-react-native/icons/bone";
import MilkIcon from "lucide-react-native/icons/milk";
import SproutIcon from "lucide-react-native/icons/sprout";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { SPACING } from "@/constants/theme";

const EXAMPLES = [
  { key: "feed", icon: BoneIcon, color: "#B24A0B", inset: "0%", tilt: -2 },
  { key: "water", icon: SproutIcon, color: "#1E7A43", inset: "14%", tilt: 1.5 },
  { key: "bottle", icon: MilkIcon, color: "#2563C9", inset: "4%", tilt: -1 },
] as const;

const CARD_HEIGHT = 78;

/** A decorative picture that takes the height that the screen has left, and shows as many cards as fit in it. */
export function ExampleEntries(): ReactNode {
  const { t } = useTranslation("onboarding");
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const cardCount = Math.floor(height / (CARD_HEIGHT * Math.max(1, fontScale)));
  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[StyleSheet.absoluteFill, styles.cards]}>
        {EXAMPLES.slice(0, cardCount).map(
          ({ key, icon, color, inset, tilt }) => (
            <Card
              key={key}
              style={[
                styles.card,
                { marginLeft: inset, transform: [{ rotate: `${tilt}deg` }] },
              ]}
            >
              <IconCircle icon={icon} color={color} variant="solid" />
              <View style={styles.text}>
                <AppText variant="label" numberOfLines={1}>
                  {t(`welcome.examples.${key}.title`)}
                </AppText>
                <AppText
                  variant="secondary"
                  color="textSecondary"
                  numberOfLines={1}
                >
                  {t(`welcome.examples.${key}.caption`)}
                </AppText>
              </View>
            </Card>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  cards: { justifyContent: "center", gap: 10 },
  card: {
    flexDirection: "row",
    alignItems: "center",
    width: "82%",
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
