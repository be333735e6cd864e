import { useLocales } from "expo-localization";
import CheckIcon from "lucide-react-native/icons/check";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { MinIntervalSheet } from "@/screens/trackers/MinIntervalSheet";
import type { Suggestion } from "@/screens/trackers/suggestions";
import { useTrackerCreation } from "@/screens/trackers/useTrackerCreation";

interface SuggestionRowProps {
  suggestion: Suggestion;
  subjectId: string | null;
}

export function SuggestionRow({
  suggestion,
  subjectId,
}: SuggestionRowProps): ReactNode {
  const { t } = useTranslation("trackers");
  const { activeTrackers } = useNest();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [{ measurementSystem }] = useLocales();
  const [trackerId] = useState(useServices().createId);
  const [isAskingForInterval, setIsAskingForInterval] = useState(false);

  const { kind, color, icon, units } = suggestion;
  const name = t(`suggestions.${suggestion.key}`);
  const unit = units?.[measurementSystem === "us" ? "us" : "metric"];
  const sendTracker = useTrackerCreation(trackerId);
  const creation = useNestMutation((_api, minIntervalMinutes: number | null) =>
    sendTracker({
      subjectId,
      name,
      kind,
      color,
      icon,
      unit: unit ?? null,
      pinned: false,
      minIntervalMinutes,
    }),
  );
  const isAdded = activeTrackers.some(
    (tracker) => tracker.subjectId === subjectId && tracker.name === name,
  );

  function createTracker(minIntervalMinutes: number | null): void {
    creation.mutate(minIntervalMinutes, {
      onError: (error) =>
        showToast({ tone: "error", message: getErrorMessage(error) }),
    });
  }

  function describeSuggestion(): string {
    if (suggestion.asksForMinInterval) return t("new.warnsOfSecondDose");
    return unit ? t("numberIn", { unit }) : t(`kinds.${kind}.description`);
  }

  function addSuggestion(): void {
    if (suggestion.asksForMinInterval) setIsAskingForInterval(true);
    else createTracker(null);
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={describeSuggestion()}
        leading={<TrackerIcon tracker={suggestion} />}
        disabled={creation.isPending}
        onPress={isAdded ? undefined : addSuggestion}
        trailing={
          isAdded ? (
            <Badge icon={CheckIcon} label={t("new.added")} />
          ) : (
            <IconButton
              icon={PlusIcon}
              label={t("new.addSuggestion", { name })}
              disabled={creation.isPending}
              onPress={addSuggestion}
            />
          )
        }
      />
      {isAskingForInterval && (
        <MinIntervalSheet
          trackerName={name}
          minutes={null}
          onChange={createTracker}
          onClose={() => setIsAskingForInterval(false)}
        />
      )}
    </>
  );
}
