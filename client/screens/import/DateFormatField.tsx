import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import { preventWrapping } from "@/lib/preventWrapping";
import { parseIsoDay } from "@/lib/time/zonedDays";
import type { SettingsFieldProps } from "@/screens/import/types";

export function DateFormatField({
  preview: { dateFormat, dateOptions },
  disabled,
  onChange,
}: SettingsFieldProps): ReactNode {
  const { t } = useTranslation("import");
  const { formatDay } = useFormatter();

  if (dateOptions.length === 0) return null;
  return (
    <ListGroup label={t("dates.label")} footer={t("dates.timeZone")}>
      {dateOptions.map(({ format, example, reading }) => (
        <ListRow
          key={format}
          role="radio"
          title={t(`dates.formats.${format}`)}
          subtitle={
            reading === null
              ? t("dates.unreadable", { example })
              : t("dates.reading", {
                  example,
                  date: preventWrapping(formatDay(parseIsoDay(reading))),
                })
          }
          selected={format === dateFormat}
          disabled={disabled}
          onPress={() => onChange({ dateFormat: format })}
        />
      ))}
    </ListGroup>
  );
}
