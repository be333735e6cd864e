import { type ComponentType, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text } from "react-native";

import {
  DEV_SETTING_OPTIONS,
  type DevSettings,
  useDevSettings,
} from "../devSettings";
import { createDevActions, type DevActionOptions } from "./devActions";
import { OptionRow } from "./OptionRow";

export function createDevPanel(options: DevActionOptions): ComponentType {
  const actionGroups = createDevActions(options);

  return function DevPanel() {
    const settings = useDevSettings();
    const [isOpen, setIsOpen] = useState(false);
    const [status, setStatus] = useState("");

    function runAction(action: () => Promise<void>) {
      setStatus("Working…");
      action().catch((error: Error) => setStatus(error.message));
    }

    return (
      <>
        {isOpen && (
          <ScrollView
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            {Object.entries(actionGroups).map(([title, actions]) => (
              <OptionRow
                key={title}
                title={title}
                options={Object.keys(actions)}
                onSelect={(label) => runAction(actions[label]!)}
              />
            ))}
            {status !== "" && <Text style={styles.text}>{status}</Text>}
            {Object.entries(DEV_SETTING_OPTIONS).map(([name, values]) => (
              <OptionRow
                key={name}
                title={name}
                options={values}
                selectedOption={settings[name as keyof DevSettings]}
                onSelect={(value) => useDevSettings.setState({ [name]: value })}
              />
            ))}
          </ScrollView>
        )}
        <Pressable
          role="button"
          aria-label="Dev panel"
          aria-expanded={isOpen}
          hitSlop={12}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        >
          <Text style={styles.text}>{isOpen ? "×" : "D\nE\nV"}</Text>
        </Pressable>
      </>
    );
  };
}

const styles = StyleSheet.create({
  panel: { position: "absolute", inset: 0, backgroundColor: "#1C1C21" },
  content: { gap: 20, paddingHorizontal: 28, paddingVertical: 64 },
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 18,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: "#5850CF",
  },
  text: { color: "#FFFFFF", fontSize: 12 },
});
