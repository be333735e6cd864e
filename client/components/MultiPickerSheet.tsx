import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import type { PickerOption } from "@/components/PickerSheet";
import { Sheet } from "@/components/Sheet";
import { SPACING } from "@/constants/theme";

interface MultiPickerSheetProps<Value> {
  visible?: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  values: readonly Value[];
  /** Called on every tap, with the values in the order in which they were selected. */
  onChange: (values: Value[]) => void;
  onClose: () => void;
}

export function MultiPickerSheet<Value extends string | number>({
  visible,
  title,
  options,
  values,
  onChange,
  onClose,
}: MultiPickerSheetProps<Value>): ReactNode {
  const { t } = useTranslation();

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value],
    );
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outline"
            label={t("clear")}
            disabled={values.length === 0}
            onPress={() => onChange([])}
            style={styles.button}
          />
          <Button label={t("done")} onPress={onClose} style={styles.button} />
        </View>
      }
    >
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="checkbox"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            selected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
