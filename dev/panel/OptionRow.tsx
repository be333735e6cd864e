import type { ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

interface OptionRowProps {
  title: string;
  options: readonly string[];
  selectedOption?: string;
  onSelect: (option: string) => void;
}

export function OptionRow({
  title,
  options,
  selectedOption,
  onSelect,
}: OptionRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      {options.map((option) => (
        <Pressable
          key={option}
          role="button"
          aria-selected={option === selectedOption}
          onPress={() => onSelect(option)}
          style={[styles.option, option === selectedOption && styles.selected]}
        >
          <Text style={styles.label}>{option}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  title: { width: "100%", color: "#B4B4BE", fontSize: 13 },
  option: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: "#38383F",
  },
  selected: { backgroundColor: "#5850CF" },
  label: { color: "#FFFFFF", fontSize: 14 },
});
