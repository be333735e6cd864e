import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { useDrawingColors } from "@/components/illustrations/useDrawingColors";

export function OfflineDrawing(): ReactNode {
  const { paper, line, primary, onPrimary, gold } = useDrawingColors();
  return (
    <>
      <Circle cx={140} cy={50} r={20} fill={gold} />
      <Path
        d="M62 118a26 26 0 0 1-3-52 38 38 0 0 1 73 0 26 26 0 1 1 6 52z"
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path
        d="M76 88q6 6 12 0M106 88q6 6 12 0"
        stroke={primary}
        strokeWidth={3.5}
      />
      <Path d="M93 102h8" stroke={primary} strokeWidth={3.5} />
      <Circle cx={146} cy={116} r={18} fill={primary} />
      <Path
        d="M140 110l12 12M152 110l-12 12"
        stroke={onPrimary}
        strokeWidth={3}
      />
    </>
  );
}

export function ErrorDrawing(): ReactNode {
  const { line, primary, onPrimary, orange, gold, green } = useDrawingColors();
  return (
    <>
      <Path
        d="M92 92c0-26 4-44 20-44 9 0 14 7 15 16"
        stroke={green}
        strokeWidth={4}
      />
      <Path
        d="M127 60c13 4 17 16 11 30-13-5-18-17-11-30zM92 80c-14 4-24-1-28-14 14-4 25 2 28 14z"
        fill={green}
      />
      <Path d="M70 102h44l-6 30H76z" fill={orange} />
      <Rect x={66} y={92} width={52} height={12} rx={4} fill={orange} />
      <Path d="M128 128c6-9 16-10 26-3-7 9-17 9-26 3z" fill={gold} />
      <Path d="M40 133h124" stroke={line} strokeWidth={4} />
      <Circle cx={54} cy={42} r={15} fill={primary} />
      <Path d="M54 34v9M54 50v.1" stroke={onPrimary} strokeWidth={3.5} />
    </>
  );
}

export function LockedDrawing(): ReactNode {
  const { line, primary, onPrimary, gold } = useDrawingColors();
  return (
    <>
      <Path d="M78 72V54a22 22 0 0 1 44 0v18" stroke={line} strokeWidth={10} />
      <Rect x={60} y={68} width={80} height={64} rx={16} fill={primary} />
      <Circle cx={100} cy={94} r={8} fill={onPrimary} />
      <Path d="M100 98v14" stroke={onPrimary} strokeWidth={6} />
      <Path
        d="M154 30q2 14 16 16-14 2-16 16-2-14-16-16 14-2 16-16zM42 88q1 9 10 10-9 1-10 10-1-9-10-10 9-1 10-10z"
        fill={gold}
      />
    </>
  );
}

export function MailDrawing(): ReactNode {
  const { paper, line, primary, green, blue } = useDrawingColors();
  return (
    <>
      <Rect x={44} y={62} width={112} height={72} rx={12} fill={green} />
      <Rect
        x={58}
        y={24}
        width={84}
        height={84}
        rx={10}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Circle cx={100} cy={50} r={13} fill={blue} />
      <Path d="M95 50l4 4 7-8" stroke={paper} strokeWidth={3} />
      <Path d="M80 74h40" stroke={line} strokeWidth={5} />
      <Path
        d="M44 68l56 36 56-36v54a12 12 0 0 1-12 12H56a12 12 0 0 1-12-12z"
        fill={primary}
      />
      <Path d="M22 92h12M16 106h18" stroke={line} strokeWidth={4} />
    </>
  );
}
