import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import type { ScreenProps } from "@/navigation/types";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";
import { SubjectAvatar } from "@/screens/shared/SubjectAvatar";

export function SubjectsScreen({
  navigation,
}: ScreenProps<"Subjects">): ReactNode {
  const { t } = useTranslation("subjects");
  const { activeSubjects, activeTrackers } = useNest();
  const { isReadOnly } = useNestAccess();
  const openEditor = (subjectId?: string) =>
    navigation.navigate("SubjectEditor", { subjectId });

  return (
    <Screen
      header={
        <BackHeader
          title={t("title")}
          onBack={navigation.goBack}
          trailing={
            !isReadOnly && (
              <IconButton
                icon={PlusIcon}
                label={t("add")}
                onPress={() => openEditor()}
              />
            )
          }
        />
      }
    >
      <ReadOnlyBanner />
      {activeSubjects.length === 0 ? (
        <EmptyState
          illustration="subjects"
          title={t("empty.title")}
          message={t("empty.message")}
          action={
            isReadOnly
              ? undefined
              : { label: t("add"), onPress: () => openEditor() }
          }
        />
      ) : (
        <ListGroup>
          {activeSubjects.map((subject) => (
            <ListRow
              key={subject.id}
              leading={<SubjectAvatar subject={subject} />}
              title={subject.name}
              subtitle={t("summary", {
                type: t(`types.${subject.type}`),
                count: activeTrackers.filter(
                  ({ subjectId }) => subjectId === subject.id,
                ).length,
              })}
              onPress={isReadOnly ? undefined : () => openEditor(subject.id)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
