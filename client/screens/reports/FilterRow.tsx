import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { MultiPickerSheet } from "@/components/MultiPickerSheet";
import type { PickerOption } from "@/components/PickerSheet";
import { joinLabels } from "@/lib/joinLabels";

interface FilterRowProps {
  title: string;
  options: readonly PickerOption<string>[];
  ids: readonly string[];
  onChange: (ids: string[]) => void;
}

export function FilterRow({
  title,
  options,
  ids,
  onChange,
}: FilterRowProps): ReactNode {
  const { t } = useTranslation("reports");
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = options
    .filter(({ value }) => ids.includes(value))
    .map(({ label }) => label);
  return (
    <>
      <ListRow
        title={title}
        value={ids.length === 0 ? t("filters.all") : undefined}
        subtitle={joinLabels(...selectedLabels)}
        onPress={() => setIsOpen(true)}
      />
      <MultiPickerSheet
        visible={isOpen}
        title={title}
        options={options}
        values={ids}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
