import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useProGate } from "@/hooks/useProGate";
import type { ScreenProps } from "@/navigation/types";
import { LapseBanner } from "@/screens/pro/LapseBanner";
import { RoutineCard } from "@/screens/routines/RoutineCard";

export function RoutinesScreen({
  navigation,
}: ScreenProps<"Routines">): ReactNode {
  const { t } = useTranslation("routines");
  const { routines } = useNest();
  const { isPro } = useNestAccess();
  const requirePro = useProGate();

  function openEditor(routineId?: string): void {
    requirePro("routines", () =>
      navigation.navigate("RoutineEditor", { routineId }),
    );
  }

  const header = (
    <BackHeader
      title={t("title")}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={PlusIcon}
          label={t("add")}
          onPress={() => openEditor()}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      {routines.length === 0 && (
        <EmptyState
          illustration="routines"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: () => openEditor() }}
        />
      )}
      {routines.length > 0 && !isPro && (
        <LapseBanner
          feature="routines"
          title={t("paused.title")}
          message={t("paused.message")}
        />
      )}
      {routines.map((routine) => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          disabled={!isPro}
          onEdit={() => openEditor(routine.id)}
        />
      ))}
    </Screen>
  );
}
