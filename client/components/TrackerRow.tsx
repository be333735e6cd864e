import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tracker } from "@/api/types";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { RoundAction } from "@/components/RoundAction";
import { TrackerIcon } from "@/components/TrackerIcon";
import { useIsCompact } from "@/hooks/useIsCompact";

interface TrackerRowProps {
  tracker: Pick<Tracker, "name" | "icon" | "color" | "kind">;
  /** The last entry, such as `Sam · 2 h ago`. */
  caption: string;
  /** Names the tracker in the buttons' labels, such as `Feed · Biscuit`. */
  fullName?: string;
  onPress?: () => void;
  /** Adds the button that opens the entry form with its note, time and photos. */
  onMore?: () => void;
  /** Without it, the row has no log button. */
  onLog?: () => void;
}

/** A row of a `ListGroup` or `CardSegment`. */
export function TrackerRow({
  tracker,
  caption,
  fullName = tracker.name,
  onPress,
  onMore,
  onLog,
}: TrackerRowProps): ReactNode {
  const { t } = useTranslation();
  const isIconHidden = useIsCompact() && onMore !== undefined;
  return (
    <ListRow
      title={tracker.name}
      subtitle={caption}
      leading={!isIconHidden && <TrackerIcon tracker={tracker} />}
      onPress={onPress}
      trailing={
        (onMore ?? onLog) && (
          <View style={styles.actions}>
            {onMore && (
              <IconButton
                icon={EllipsisIcon}
                variant="plain"
                color="textSecondary"
                label={t("tracker.logWithDetails", { name: fullName })}
                onPress={onMore}
              />
            )}
            {onLog && (
              <RoundAction
                tracker={tracker}
                label={t("tracker.log", { name: fullName })}
                onPress={onLog}
              />
            )}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
});
