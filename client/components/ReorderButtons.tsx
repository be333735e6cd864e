import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { moveItem } from "@/lib/moveItem";

interface ReorderButtonsProps<Item> {
  /** Names the item in the buttons' labels. */
  name: string;
  items: readonly Item[];
  index: number;
  onReorder: (items: Item[]) => void;
}

export function ReorderButtons<Item>({
  name,
  items,
  index,
  onReorder,
}: ReorderButtonsProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ChevronUpIcon}
        variant="plain"
        label={t("moveUp", { name })}
        disabled={index === 0}
        onPress={() => onReorder(moveItem(items, index, index - 1))}
      />
      <IconButton
        icon={ChevronDownIcon}
        variant="plain"
        label={t("moveDown", { name })}
        disabled={index === items.length - 1}
        onPress={() => onReorder(moveItem(items, index, index + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row" },
});
