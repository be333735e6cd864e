import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ListGroup";
import { Skeleton } from "@/components/Skeleton";
import { RADII, SIZES, SPACING } from "@/constants/theme";

interface SkeletonListProps {
  rowCount?: number;
}

/** The loading state of a card of rows. */
export function SkeletonList({ rowCount = 4 }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("loading")} aria-busy>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={SIZES.touchTarget}
              height={SIZES.touchTarget}
              radius={RADII.pill}
            />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? "60%" : "45%"} height={14} />
              <Skeleton width="35%" height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
