import PinIcon from "lucide-react-native/icons/pin";
import TimerResetIcon from "lucide-react-native/icons/timer-reset";
import { type ReactNode, useState } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrackerKind } from "@/api/types";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormSection } from "@/components/FormSection";
import { FormTextField } from "@/components/FormTextField";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Toggle } from "@/components/Toggle";
import { TrackerIcon } from "@/components/TrackerIcon";
import { LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { MINUTE_MS } from "@/lib/time/durations";
import { validateLength, validateRequiredText } from "@/lib/validation";
import { ColorPicker } from "@/screens/trackers/ColorPicker";
import { IconPickerSheet } from "@/screens/trackers/IconPickerSheet";
import { MinIntervalSheet } from "@/screens/trackers/MinIntervalSheet";
import { SubjectChips } from "@/screens/trackers/SubjectChips";
import type { TrackerFormValues } from "@/screens/trackers/trackerForm";

interface FieldsProps {
  control: Control<TrackerFormValues>;
}

const KINDS: TrackerKind[] = ["completion", "number", "text", "yesno"];

export function IdentityFields({
  control,
  autoFocus,
}: FieldsProps & { autoFocus: boolean }): ReactNode {
  const { t } = useTranslation("trackers");
  const { field: subjectId } = useController({ control, name: "subjectId" });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        autoFocus={autoFocus}
        maxLength={LIMITS.trackerNameMaxLength}
        validate={(text) =>
          validateRequiredText(text, LIMITS.trackerNameMaxLength)
        }
      />
      <FormSection label={t("editor.subject")}>
        <SubjectChips
          subjectId={subjectId.value}
          onChange={subjectId.onChange}
        />
      </FormSection>
    </>
  );
}

export function KindFields({
  control,
  isLocked,
}: FieldsProps & { isLocked: boolean }): ReactNode {
  const { t } = useTranslation("trackers");
  const { field: kind } = useController({ control, name: "kind" });
  return (
    <>
      <FormSection
        label={t("editor.kind")}
        hint={
          isLocked
            ? t("editor.kindLocked")
            : t(`kinds.${kind.value}.description`)
        }
      >
        <SegmentedControl
          label={t("editor.kind")}
          options={KINDS.map((value) => ({
            value,
            label: t(`kinds.${value}.name`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
          disabled={isLocked}
        />
      </FormSection>
      {kind.value === "number" && (
        <FormTextField
          control={control}
          name="unit"
          label={t("editor.unit")}
          placeholder={t("editor.unitPlaceholder")}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={LIMITS.unitMaxLength}
          validate={(text) => validateLength(text, LIMITS.unitMaxLength)}
        />
      )}
    </>
  );
}

export function AppearanceFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation("trackers");
  const { field: color } = useController({ control, name: "color" });
  const { field: icon } = useController({ control, name: "icon" });
  const [isPickingIcon, setIsPickingIcon] = useState(false);
  return (
    <FormSection label={t("editor.appearance")}>
      <Card color={color.value} style={styles.card}>
        <View style={styles.iconRow}>
          <TrackerIcon
            tracker={{ icon: icon.value, color: color.value }}
            size={56}
            variant="solid"
          />
          <Button
            size="small"
            variant="outline"
            label={t("editor.chooseIcon")}
            onPress={() => setIsPickingIcon(true)}
            style={styles.iconButton}
          />
        </View>
        <ColorPicker value={color.value} onChange={color.onChange} />
      </Card>
      {isPickingIcon && (
        <IconPickerSheet
          color={color.value}
          value={icon.value}
          onChange={icon.onChange}
          onClose={() => setIsPickingIcon(false)}
        />
      )}
    </FormSection>
  );
}

export function BehaviorFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation("trackers");
  const { formatDuration } = useFormatter();
  const { field: pinned } = useController({ control, name: "pinned" });
  const { field: minInterval } = useController({
    control,
    name: "minIntervalMinutes",
  });
  const [isPickingInterval, setIsPickingInterval] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={PinIcon}
          title={t("editor.pin")}
          subtitle={t("editor.pinDescription")}
          trailing={
            <Toggle
              label={t("editor.pin")}
              value={pinned.value}
              onChange={pinned.onChange}
            />
          }
        />
        <ListRow
          icon={TimerResetIcon}
          title={t("minInterval.label")}
          subtitle={
            minInterval.value === null
              ? t("minInterval.off")
              : t("minInterval.summary", {
                  duration: formatDuration(minInterval.value * MINUTE_MS),
                })
          }
          onPress={() => setIsPickingInterval(true)}
        />
      </ListGroup>
      {isPickingInterval && (
        <MinIntervalSheet
          minutes={minInterval.value}
          onChange={minInterval.onChange}
          onClose={() => setIsPickingInterval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  iconRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  iconButton: { flexShrink: 1 },
});
