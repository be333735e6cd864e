import type { LucideIcon } from "lucide-react-native";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ClockIcon from "lucide-react-native/icons/clock";
import EyeOffIcon from "lucide-react-native/icons/eye-off";
import HashIcon from "lucide-react-native/icons/hash";
import LayersIcon from "lucide-react-native/icons/layers";
import PawPrintIcon from "lucide-react-native/icons/paw-print";
import RulerIcon from "lucide-react-native/icons/ruler";
import StickyNoteIcon from "lucide-react-native/icons/sticky-note";
import UserIcon from "lucide-react-native/icons/user";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { ListGroup } from "@/components/ListGroup";
import { PickerSheet } from "@/components/PickerSheet";
import { SPACING } from "@/constants/theme";
import { joinCaption } from "@/lib/joinCaption";
import { joinLabels } from "@/lib/joinLabels";
import type { ColumnRole, SettingsFieldProps } from "@/screens/import/types";

const ROLE_ICONS: Record<ColumnRole, LucideIcon> = {
  date: CalendarIcon,
  time: ClockIcon,
  tracker: LayersIcon,
  subject: PawPrintIcon,
  value: HashIcon,
  unit: RulerIcon,
  note: StickyNoteIcon,
  author: UserIcon,
  ignore: EyeOffIcon,
};
const ROLES = Object.keys(ROLE_ICONS) as ColumnRole[];

export function ColumnRolesField({
  preview: { columns },
  disabled,
  onChange,
}: SettingsFieldProps): ReactNode {
  const { t } = useTranslation("import");
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const getColumnName = (index: number) =>
    columns[index]?.name || t("columns.unnamed", { number: index + 1 });

  function assignRole(newRole: ColumnRole): void {
    onChange({
      columnRoles: columns.map(({ role }, index) =>
        index === openIndex ? newRole : role,
      ),
    });
  }

  return (
    <>
      <ListGroup label={t("columns.label")}>
        {columns.map(({ role, examples }, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.text}>
              <AppText
                variant="label"
                color={role === "ignore" ? "textSecondary" : "text"}
              >
                {getColumnName(index)}
              </AppText>
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
              >
                {joinCaption(...examples) || t("columns.empty")}
              </AppText>
            </View>
            <Chip
              hasMenu
              icon={ROLE_ICONS[role]}
              label={t(`roles.${role}.name`)}
              accessibilityLabel={joinLabels(
                getColumnName(index),
                t(`roles.${role}.name`),
              )}
              disabled={disabled}
              onPress={() => setOpenIndex(index)}
            />
          </View>
        ))}
      </ListGroup>
      {openIndex !== null && (
        <PickerSheet
          title={getColumnName(openIndex)}
          options={ROLES.map((role) => ({
            value: role,
            icon: ROLE_ICONS[role],
            label: t(`roles.${role}.name`),
            description: t(`roles.${role}.description`),
          }))}
          value={columns[openIndex]?.role}
          onChange={assignRole}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
