import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";

import {
  ActivityDrawing,
  GuestsDrawing,
  RemindersDrawing,
  RoutinesDrawing,
  SubjectsDrawing,
  TrackersDrawing,
} from "@/components/illustrations/loggingDrawings";
import {
  InsightsDrawing,
  ReportDrawing,
  SearchDrawing,
} from "@/components/illustrations/reportDrawings";
import {
  ErrorDrawing,
  LockedDrawing,
  MailDrawing,
  OfflineDrawing,
} from "@/components/illustrations/statusDrawings";
import { useTheme } from "@/hooks/useTheme";

const DRAWINGS = {
  activity: ActivityDrawing,
  trackers: TrackersDrawing,
  subjects: SubjectsDrawing,
  routines: RoutinesDrawing,
  reminders: RemindersDrawing,
  guests: GuestsDrawing,
  insights: InsightsDrawing,
  report: ReportDrawing,
  search: SearchDrawing,
  offline: OfflineDrawing,
  error: ErrorDrawing,
  locked: LockedDrawing,
  mail: MailDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({
  name,
  width = 200,
}: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <Svg aria-hidden width={width} height={width * 0.8} viewBox="0 0 200 160">
      <Path
        d="M104 4c46 0 86 28 88 74s-36 78-90 78S8 130 8 84 54 4 104 4z"
        fill={colors.surface}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Drawing />
      </G>
    </Svg>
  );
}
