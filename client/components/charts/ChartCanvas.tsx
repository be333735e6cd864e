import type { ReactNode } from "react";
import Svg from "react-native-svg";

import { useChartScale } from "@/components/charts/useChartScale";

interface ChartCanvasProps {
  /** In chart units, like `height` and the coordinates of `children`. */
  width: number;
  height: number;
  children: ReactNode;
}

export function ChartCanvas({
  width,
  height,
  children,
}: ChartCanvasProps): ReactNode {
  const scale = useChartScale();
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      {children}
    </Svg>
  );
}
