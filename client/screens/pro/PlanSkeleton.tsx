import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/Skeleton";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { PaywallLayout } from "@/screens/pro/PaywallLayout";

interface PlanSkeletonProps {
  title: string;
  message: string;
}

const PLAN_CARD_HEIGHT = 72;

/** Has the dimensions of `PlanOffer`, so that nothing moves when the plans arrive. */
export function PlanSkeleton(heading: PlanSkeletonProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Skeleton height={SIZES.button} radius={RADII.pill} />
      <View style={styles.restoreButton} />
    </>
  );
  return (
    <PaywallLayout {...heading} footer={footer}>
      <View
        accessible
        role="progressbar"
        aria-label={t("loading")}
        style={styles.plans}
      >
        <Skeleton height={PLAN_CARD_HEIGHT} radius={RADII.tile} />
        <Skeleton height={PLAN_CARD_HEIGHT} radius={RADII.tile} />
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  restoreButton: { height: SIZES.touchTarget },
});
