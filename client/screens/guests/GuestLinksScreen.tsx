import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/BackHeader";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SkeletonList } from "@/components/SkeletonList";
import { useProGate } from "@/hooks/useProGate";
import type { ScreenProps } from "@/navigation/types";
import { GuestLinkGroups } from "@/screens/guests/GuestLinkGroups";
import { GuestLinkSheet } from "@/screens/guests/GuestLinkSheet";
import { useGuestLinks } from "@/screens/guests/useGuestLinks";
import { QueryErrorState } from "@/screens/shared/QueryErrorState";

export function GuestLinksScreen({
  navigation,
  route,
}: ScreenProps<"GuestLinks">): ReactNode {
  const { t } = useTranslation("guests");
  const requirePro = useProGate();
  const query = useGuestLinks();
  const links = query.data;
  const selectedLink = links?.find(
    ({ id }) => id === route.params?.guestLinkId,
  );

  function openEditor(): void {
    requirePro("guestLinks", () => navigation.navigate("GuestLinkEditor"));
  }

  function selectLink(guestLinkId: string | undefined): void {
    navigation.setParams({ guestLinkId });
  }

  function renderContent(): ReactNode {
    if (query.error) return <QueryErrorState query={query} />;
    if (!links) return <SkeletonList rowCount={3} />;
    if (links.length > 0)
      return <GuestLinkGroups links={links} onSelect={selectLink} />;
    return (
      <EmptyState
        illustration="guests"
        title={t("links.empty.title")}
        message={t("links.empty.message")}
        action={{ label: t("links.empty.action"), onPress: openEditor }}
      />
    );
  }

  const header = (
    <BackHeader
      title={t("links.title")}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={PlusIcon}
          label={t("links.add")}
          onPress={openEditor}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      {renderContent()}
      {selectedLink && (
        <GuestLinkSheet
          link={selectedLink}
          onClose={() => selectLink(undefined)}
        />
      )}
    </Screen>
  );
}
