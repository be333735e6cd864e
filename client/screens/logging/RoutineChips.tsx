import ListChecksIcon from "lucide-react-native/icons/list-checks";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChipRow } from "@/components/ChipRow";
import { useLogging } from "@/hooks/useLogging";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { joinCaption } from "@/lib/joinCaption";
import { selectRoutineTrackers } from "@/lib/selectRoutineTrackers";

/** Without Pro the routines stay visible but disabled, after a chip that leads to the Paywall. */
export function RoutineChips(): ReactNode {
  const { t } = useTranslation("logging");
  const { routines, trackersById } = useNest();
  const { isPro } = useNestAccess();
  const { logRoutine } = useLogging();
  const [firstRoutine] = routines;
  if (!firstRoutine) return null;

  return (
    <ChipRow scrollable>
      {!isPro && (
        <Chip
          icon={LockIcon}
          label={t("routine.needsPro")}
          onPress={() => logRoutine(firstRoutine)}
        />
      )}
      {routines.map((routine) => {
        const count = selectRoutineTrackers(routine, trackersById).length;
        return (
          <Chip
            key={routine.id}
            icon={ListChecksIcon}
            label={joinCaption(routine.name, String(count))}
            accessibilityLabel={t("routine.log", { name: routine.name, count })}
            disabled={!isPro || count === 0}
            onPress={() => logRoutine(routine)}
          />
        );
      })}
    </ChipRow>
  );
}
