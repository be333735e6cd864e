import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tracker } from "@/api/types";
import { TextField } from "@/components/TextField";
import { LIMITS } from "@/constants/limits";
import type { ValueInput } from "@/lib/entries/entryValue";
import { NumberInput } from "@/screens/logging/NumberInput";
import { YesNoInput } from "@/screens/logging/YesNoInput";

interface EntryValueInputProps {
  tracker: Pick<Tracker, "name" | "kind" | "unit" | "color">;
  /** Validate it with `validateValueInput`, and convert it with `parseValueInput`. */
  value: ValueInput;
  onChange: (value: ValueInput) => void;
  error?: string;
  recentNumbers?: readonly number[];
  autoFocus?: boolean;
  /** For one of several inputs on a card. */
  isInline?: boolean;
}

/** The input for a tracker's kind. A completion has none. */
export function EntryValueInput(props: EntryValueInputProps): ReactNode {
  const { t } = useTranslation("logging");
  const {
    tracker,
    value,
    onChange,
    error,
    autoFocus,
    isInline = false,
  } = props;

  switch (tracker.kind) {
    case "completion":
      return null;
    case "number":
      return <NumberInput {...props} />;
    case "text":
      return (
        <TextField
          label={tracker.name}
          isLabelHidden
          placeholder={t("form.textPlaceholder")}
          value={value}
          onChangeText={onChange}
          error={error}
          maxLength={LIMITS.valueTextMaxLength}
          autoFocus={autoFocus}
          multiline={!isInline}
        />
      );
    case "yesno":
      return <YesNoInput {...props} />;
  }
}
