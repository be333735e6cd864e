import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsCompact } from "@/hooks/useIsCompact";

interface StatusTileGridProps {
  children: ReactNode;
}

const MIN_TWO_COLUMN_WIDTH = 300;

/** Lays tiles out in two columns, or in one when large text leaves no room. */
export function StatusTileGrid({ children }: StatusTileGridProps): ReactNode {
  const cellStyle = useIsCompact(MIN_TWO_COLUMN_WIDTH)
    ? styles.fullCell
    : styles.halfCell;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile) => (
          <View key={tile.key} style={cellStyle}>
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  halfCell: { flexGrow: 1, width: "40%" },
  fullCell: { width: "100%" },
});
