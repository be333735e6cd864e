import PencilIcon from "lucide-react-native/icons/pencil";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { FormSection } from "@/components/FormSection";
import { ListGroup } from "@/components/ListGroup";
import { OptionCard } from "@/components/OptionCard";
import { Screen } from "@/components/Screen";
import { useNest } from "@/hooks/useNest";
import type { ScreenProps } from "@/navigation/types";
import { SubjectChips } from "@/screens/trackers/SubjectChips";
import { SuggestionRow } from "@/screens/trackers/SuggestionRow";
import { SUGGESTIONS } from "@/screens/trackers/suggestions";

export function AddTrackersScreen({
  navigation,
  route,
}: ScreenProps<"AddTrackers">): ReactNode {
  const { t } = useTranslation(["trackers", "common"]);
  const { activeSubjects } = useNest();
  const subject = activeSubjects.find(
    ({ id }) => id === route.params?.subjectId,
  );
  const subjectId = subject?.id ?? null;

  return (
    <Screen
      header={<BackHeader title={t("new.title")} onBack={navigation.goBack} />}
      footer={<Button label={t("common:done")} onPress={navigation.goBack} />}
    >
      <FormSection label={t("new.subject")}>
        <SubjectChips
          subjectId={subjectId}
          onChange={(id) =>
            navigation.setParams({ subjectId: id ?? undefined })
          }
        >
          <Chip
            icon={PlusIcon}
            label={t("new.newSubject")}
            accessibilityLabel={t("new.newSubjectLabel")}
            onPress={() => navigation.navigate("SubjectEditor")}
          />
        </SubjectChips>
      </FormSection>
      <OptionCard
        icon={PencilIcon}
        title={t("new.custom")}
        description={t("new.customDescription")}
        onPress={() =>
          navigation.navigate("TrackerEditor", { subjectId: subject?.id })
        }
      />
      <ListGroup key={subjectId} label={t("new.suggestions")}>
        {SUGGESTIONS[subject?.type ?? "household"].map((suggestion) => (
          <SuggestionRow
            key={suggestion.key}
            suggestion={suggestion}
            subjectId={subjectId}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
