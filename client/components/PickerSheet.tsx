import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> {
  visible?: boolean;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  /** Followed by `onClose`. */
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function PickerSheet<Value extends string | number | null>({
  visible,
  title,
  options,
  value,
  onChange,
  onClose,
  footer,
}: PickerSheetProps<Value>): ReactNode {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} footer={footer}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
