import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { PickerSheet } from "@/components/PickerSheet";
import { joinCaption } from "@/lib/joinCaption";
import type { SettingsFieldProps } from "@/screens/import/types";

const NO_HEADER_ROW = 0;
const SHOWN_CELL_COUNT = 4;

export function HeaderRowField({
  preview: { headerRow, topRows },
  disabled,
  onChange,
}: SettingsFieldProps): ReactNode {
  const { t } = useTranslation("import");
  const [isOpen, setIsOpen] = useState(false);
  const noHeaderOption = {
    value: NO_HEADER_ROW,
    label: t("header.none"),
    description: t("header.noneDescription"),
  };
  const rowOptions = topRows.map(({ number, cells }) => ({
    value: number,
    label: t("row", { number }),
    description: joinCaption(...cells.slice(0, SHOWN_CELL_COUNT)),
  }));
  const selected =
    rowOptions.find(({ value }) => value === headerRow) ?? noHeaderOption;

  return (
    <>
      <ListGroup label={t("header.label")}>
        <ListRow
          title={selected.label}
          subtitle={selected.description}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <PickerSheet
        visible={isOpen}
        title={t("header.question")}
        options={[noHeaderOption, ...rowOptions]}
        value={headerRow}
        // Another header can have other columns, so the server proposes their roles again.
        onChange={(value) =>
          value !== headerRow &&
          onChange({ headerRow: value, columnRoles: null })
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
