import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import type { SettingsFieldProps } from "@/screens/import/types";

const SEPARATORS = ["point", "comma"] as const;

export function DecimalSeparatorField({
  preview: { ambiguousNumber, decimalSeparator },
  disabled,
  onChange,
}: SettingsFieldProps): ReactNode {
  const { t } = useTranslation("import");

  if (ambiguousNumber === null) return null;
  return (
    <ListGroup
      label={t("numbers.label")}
      footer={t("numbers.example", { example: ambiguousNumber })}
    >
      {SEPARATORS.map((separator) => (
        <ListRow
          key={separator}
          role="radio"
          title={t(`numbers.${separator}.name`)}
          subtitle={t(`numbers.${separator}.description`)}
          selected={separator === decimalSeparator}
          disabled={disabled}
          onPress={() => onChange({ decimalSeparator: separator })}
        />
      ))}
    </ListGroup>
  );
}
