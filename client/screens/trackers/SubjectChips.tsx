import HouseIcon from "lucide-react-native/icons/house";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { SUBJECT_STYLES } from "@/constants/subjectTypes";
import { useNest } from "@/hooks/useNest";

interface SubjectChipsProps {
  /** `null` is the household as a whole. */
  subjectId: string | null;
  onChange: (subjectId: string | null) => void;
  /** Further chips, after the subjects. */
  children?: ReactNode;
}

export function SubjectChips({
  subjectId,
  onChange,
  children,
}: SubjectChipsProps): ReactNode {
  const { t } = useTranslation("trackers");
  const { activeSubjects } = useNest();
  return (
    <ChipRow>
      <Chip
        role="radio"
        icon={HouseIcon}
        label={t("household")}
        selected={subjectId === null}
        onPress={() => onChange(null)}
      />
      {activeSubjects.map(({ id, name, type }) => (
        <Chip
          key={id}
          role="radio"
          icon={SUBJECT_STYLES[type].icon}
          label={name}
          selected={id === subjectId}
          onPress={() => onChange(id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
