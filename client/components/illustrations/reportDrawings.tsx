import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useDrawingColors } from "@/components/illustrations/useDrawingColors";

export function InsightsDrawing(): ReactNode {
  const { paper, line, orange, gold, blue } = useDrawingColors();
  return (
    <>
      <Rect
        x={34}
        y={28}
        width={132}
        height={104}
        rx={18}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Rect x={50} y={88} width={16} height={28} rx={5} fill={blue} />
      <Rect x={72} y={68} width={16} height={48} rx={5} fill={blue} />
      <Rect x={94} y={78} width={16} height={38} rx={5} fill={blue} />
      <Rect x={116} y={50} width={16} height={66} rx={5} fill={blue} />
      <Path
        d="M147 52v64"
        stroke={orange}
        strokeWidth={3}
        strokeDasharray="4 7"
      />
      <Path d="M52 46h34" stroke={line} strokeWidth={5} />
      <Circle cx={162} cy={32} r={12} fill={gold} />
    </>
  );
}

export function ReportDrawing(): ReactNode {
  const { paper, line, primary, onPrimary, orange, green, blue } =
    useDrawingColors();
  return (
    <>
      <G transform="rotate(-8 90 80)">
        <Rect
          x={48}
          y={26}
          width={84}
          height={108}
          rx={14}
          fill={paper}
          stroke={line}
          strokeWidth={2}
        />
      </G>
      <Rect
        x={66}
        y={22}
        width={88}
        height={114}
        rx={14}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path d="M82 40h34" stroke={primary} strokeWidth={6} />
      <Rect x={80} y={64} width={12} height={18} rx={3} fill={orange} />
      <Rect x={97} y={54} width={12} height={28} rx={3} fill={green} />
      <Rect x={114} y={60} width={12} height={22} rx={3} fill={blue} />
      <Path d="M82 96h54M82 108h40M82 120h30" stroke={line} strokeWidth={5} />
      <Circle cx={152} cy={120} r={19} fill={primary} />
      <Path
        d="M152 129v-18M144 118l8-8 8 8"
        stroke={onPrimary}
        strokeWidth={3}
      />
    </>
  );
}

export function SearchDrawing(): ReactNode {
  const { paper, line, primary, orange, gold, green, blue } =
    useDrawingColors();
  return (
    <>
      <Rect
        x={38}
        y={26}
        width={104}
        height={104}
        rx={18}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Circle cx={58} cy={52} r={7} fill={orange} />
      <Circle cx={58} cy={78} r={7} fill={green} />
      <Circle cx={58} cy={104} r={7} fill={blue} />
      <Path d="M74 52h46M74 78h26M74 104h20" stroke={line} strokeWidth={5} />
      <Path d="M146 110l20 20" stroke={primary} strokeWidth={10} />
      <Circle
        cx={126}
        cy={90}
        r={26}
        fill={paper}
        stroke={primary}
        strokeWidth={7}
      />
      <Path d="M112 88a15 15 0 0 1 12-12" stroke={gold} strokeWidth={4} />
    </>
  );
}
