import type { ReactNode } from "react";
import { Text } from "react-native-svg";

import { LABEL_FONT_SIZE } from "@/components/charts/axisLabels";
import { FONTS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface ChartLabelProps {
  text: string;
  x: number;
  /** The vertical centre. */
  y: number;
  anchor?: "start" | "middle" | "end";
  isEmphasized?: boolean;
}

const CENTER_TO_BASELINE = LABEL_FONT_SIZE * 0.35;

export function ChartLabel({
  text,
  x,
  y,
  anchor = "middle",
  isEmphasized = false,
}: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + CENTER_TO_BASELINE}
      textAnchor={anchor}
      fill={colors.textSecondary}
      fontFamily={isEmphasized ? FONTS.semibold : FONTS.regular}
      fontSize={LABEL_FONT_SIZE}
    >
      {text}
    </Text>
  );
}
