import type { ReactNode } from "react";

import type { Tracker } from "@/api/types";
import { IconCircle } from "@/components/IconCircle";
import { getTrackerIcon } from "@/constants/icons";

interface TrackerIconProps {
  tracker: Pick<Tracker, "icon" | "color">;
  size?: number;
  variant?: "tinted" | "solid";
}

export function TrackerIcon({
  tracker,
  size,
  variant,
}: TrackerIconProps): ReactNode {
  return (
    <IconCircle
      icon={getTrackerIcon(tracker.icon)}
      color={tracker.color}
      size={size}
      variant={variant}
    />
  );
}
