import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FormSection } from "@/components/FormSection";
import { IconButton } from "@/components/IconButton";
import { LIMITS } from "@/constants/limits";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { DAY_MS } from "@/lib/time/durations";

interface DurationFieldProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function DurationField({
  dayCount,
  onChange,
}: DurationFieldProps): ReactNode {
  const { t } = useTranslation("guests");
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const dateTime = formatDateTime(now + dayCount * DAY_MS, now);

  return (
    <FormSection
      label={t("editor.duration")}
      hint={t("links.until", { dateTime })}
    >
      <Card style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          label={t("editor.fewerDays")}
          disabled={dayCount === 1}
          onPress={() => onChange(dayCount - 1)}
        />
        <AppText
          aria-live="polite"
          variant="title"
          align="center"
          style={styles.value}
        >
          {t("editor.days", { count: dayCount })}
        </AppText>
        <IconButton
          icon={PlusIcon}
          label={t("editor.moreDays")}
          disabled={dayCount === LIMITS.guestLinkMaxDays}
          onPress={() => onChange(dayCount + 1)}
        />
      </Card>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { flex: 1 },
});
