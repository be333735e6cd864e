import LockIcon from "lucide-react-native/icons/lock";
import PlusIcon from "lucide-react-native/icons/plus";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useNest } from "@/hooks/useNest";
import { useNestAccess } from "@/hooks/useNestAccess";
import { useSyncState } from "@/hooks/useSyncState";
import { PinRow } from "@/screens/widgets/PinRow";

interface PinnedTrackersSectionProps {
  onCreateTracker: () => void;
}

export function PinnedTrackersSection({
  onCreateTracker,
}: PinnedTrackersSectionProps): ReactNode {
  const { t } = useTranslation("widgets");
  const { nest, activeTrackers } = useNest();
  const { isReadOnly } = useNestAccess();
  const isOnline = useSyncState((state) => state.isOnline);
  return (
    <>
      {isReadOnly && (
        <Banner tone="warning" icon={LockIcon} message={t("pins.readOnly")} />
      )}
      {!isReadOnly && !isOnline && (
        <Banner tone="warning" icon={WifiOffIcon} message={t("pins.offline")} />
      )}
      <ListGroup
        label={t("pins.label")}
        footer={t("pins.footer", { nestName: nest.name })}
      >
        {activeTrackers.map((tracker) => (
          <PinRow
            key={tracker.id}
            tracker={tracker}
            disabled={isReadOnly || !isOnline}
          />
        ))}
        {activeTrackers.length === 0 && (
          <ListRow
            icon={PlusIcon}
            title={t("pins.create")}
            subtitle={t("pins.createDetail")}
            disabled={isReadOnly}
            onPress={onCreateTracker}
          />
        )}
      </ListGroup>
    </>
  );
}
