import CrownIcon from "lucide-react-native/icons/crown";
import HouseIcon from "lucide-react-native/icons/house";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { LIMITS } from "@/constants/limits";
import { useActiveMembers } from "@/hooks/useActiveMembers";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useNestMutation } from "@/hooks/useNestMutation";
import { useZoneCity } from "@/hooks/useTimeZones";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/types";
import { DeleteNestRow } from "@/screens/nest/DeleteNestRow";
import { LeaveNestRow } from "@/screens/nest/LeaveNestRow";
import { TimeZoneRow } from "@/screens/nest/TimeZoneRow";
import { ReadOnlyBanner } from "@/screens/pro/ReadOnlyBanner";
import { RenameSheet } from "@/screens/shared/RenameSheet";

export function NestSettingsScreen({
  navigation,
}: ScreenProps<"NestSettings">): ReactNode {
  const { t } = useTranslation("nest");
  const getErrorMessage = useErrorMessage();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const { nest } = useNest();
  const getZoneCity = useZoneCity();
  const members = useActiveMembers();
  const { isOwner, isReadOnly } = useNestAccess();
  const [isRenaming, setIsRenaming] = useState(false);
  const canEdit = isOwner && !isReadOnly;

  const path = { nestId: nest.id };
  const renameNest = useNestMutation((api, name: string) =>
    api.patch("/nests/{nestId}", { path, body: { name } }),
  );
  const changeTimeZone = useNestMutation((api, timezone: string) =>
    api.patch("/nests/{nestId}", { path, body: { timezone } }),
  );

  function saveTimeZone(timezone: string): void {
    const city = getZoneCity(timezone);
    changeTimeZone.mutate(timezone, {
      onSuccess: () => showToast({ message: t("timeZone.changed", { city }) }),
      onError: (error) =>
        showToast({ tone: "error", message: getErrorMessage(error) }),
    });
  }

  return (
    <Screen
      header={<BackHeader title={t("settings.title")} onBack={closeScreen} />}
    >
      <ReadOnlyBanner />
      <ListGroup
        footer={isOwner ? t("timeZone.explanation") : t("settings.ownerOnly")}
      >
        <ListRow
          icon={HouseIcon}
          title={t("name")}
          value={nest.name}
          onPress={canEdit ? () => setIsRenaming(true) : undefined}
        />
        <TimeZoneRow
          timeZone={nest.timezone}
          isSaving={changeTimeZone.isPending}
          onChange={canEdit ? saveTimeZone : undefined}
        />
      </ListGroup>
      <ListGroup>
        {isOwner && members.length > 1 && (
          <ListRow
            icon={CrownIcon}
            title={t("settings.transfer")}
            subtitle={t("settings.transferHint")}
            onPress={() => navigation.navigate("Members")}
          />
        )}
        {isOwner ? <DeleteNestRow /> : <LeaveNestRow />}
      </ListGroup>
      {isRenaming && (
        <RenameSheet
          title={t("settings.rename")}
          label={t("name")}
          currentName={nest.name}
          maxLength={LIMITS.nestNameMaxLength}
          mutation={renameNest}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
