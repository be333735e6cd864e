import GlobeIcon from "lucide-react-native/icons/globe";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useTheme } from "@/hooks/useTheme";
import { useZoneCity } from "@/hooks/useTimeZones";
import { TimeZoneList } from "@/screens/nest/TimeZoneList";

interface TimeZoneRowProps {
  timeZone: string;
  isSaving?: boolean;
  /** Without it, the row only shows the zone. */
  onChange?: (timeZone: string) => void;
}

export function TimeZoneRow({
  timeZone,
  isSaving = false,
  onChange,
}: TimeZoneRowProps): ReactNode {
  const { t } = useTranslation("nest");
  const { colors } = useTheme();
  const getZoneCity = useZoneCity();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(name: string): void {
    setIsOpen(false);
    if (name !== timeZone) onChange?.(name);
  }

  return (
    <>
      <ListRow
        icon={GlobeIcon}
        title={t("timeZone.title")}
        value={getZoneCity(timeZone)}
        disabled={isSaving}
        trailing={isSaving && <ActivityIndicator color={colors.primary} />}
        onPress={onChange && (() => setIsOpen(true))}
      />
      <Sheet
        visible={isOpen}
        title={t("timeZone.title")}
        scrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <TimeZoneList timeZone={timeZone} onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}
