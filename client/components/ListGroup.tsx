import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CardSegment, getCardPosition } from "@/components/CardSegment";
import { SectionLabel } from "@/components/SectionLabel";

interface ListGroupProps {
  label?: string;
  /** Explanatory text below the card. */
  footer?: string;
  /** One row per child. A fragment counts as one row. */
  children: ReactNode;
}

export function ListGroup({
  label,
  footer,
  children,
}: ListGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <View>
        {rows.map((row, index) => (
          <CardSegment
            key={row.key}
            position={getCardPosition(index, rows.length)}
          >
            {row}
          </CardSegment>
        ))}
      </View>
      {footer ? (
        <AppText variant="secondary" color="textSecondary">
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
});
