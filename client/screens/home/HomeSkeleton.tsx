import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Skeleton } from "@/components/Skeleton";
import { SkeletonList } from "@/components/SkeletonList";
import { StatusTileGrid } from "@/components/StatusTileGrid";
import { RADII, SPACING } from "@/constants/theme";

const TILE_COUNT = 4;
const CHIP_WIDTHS = [48, 96, 96];

export function HomeSkeleton(): ReactNode {
  return (
    <>
      <StatusTileGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={92} radius={RADII.tile} />
        ))}
      </StatusTileGrid>
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={36} radius={RADII.pill} />
        ))}
      </View>
      <Skeleton width={72} height={20} />
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: SPACING.sm },
});
