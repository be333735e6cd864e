import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { useDrawingColors } from "@/components/illustrations/useDrawingColors";

export function ActivityDrawing(): ReactNode {
  const { paper, line, orange, green, blue } = useDrawingColors();
  return (
    <>
      <G transform="rotate(-4 100 42)">
        <Rect
          x={28}
          y={22}
          width={124}
          height={36}
          rx={14}
          fill={paper}
          stroke={line}
          strokeWidth={2}
        />
        <Circle cx={48} cy={40} r={11} fill={orange} />
        <Path d="M43 40l4 4 7-8" stroke={paper} strokeWidth={3} />
        <Path d="M68 35h52M68 46h30" stroke={line} strokeWidth={5} />
      </G>
      <G transform="rotate(3 110 82)">
        <Rect
          x={52}
          y={63}
          width={124}
          height={36}
          rx={14}
          fill={paper}
          stroke={line}
          strokeWidth={2}
        />
        <Circle cx={72} cy={81} r={11} fill={green} />
        <Path d="M67 81l4 4 7-8" stroke={paper} strokeWidth={3} />
        <Path d="M92 76h60M92 87h36" stroke={line} strokeWidth={5} />
      </G>
      <G transform="rotate(-2 100 122)">
        <Rect
          x={34}
          y={104}
          width={124}
          height={36}
          rx={14}
          fill={paper}
          stroke={line}
          strokeWidth={2}
        />
        <Circle cx={54} cy={122} r={11} fill={blue} />
        <Path d="M49 122h10M54 117v10" stroke={paper} strokeWidth={3} />
        <Path d="M74 117h44M74 128h56" stroke={line} strokeWidth={5} />
      </G>
    </>
  );
}

export function TrackersDrawing(): ReactNode {
  const { paper, line, primary, onPrimary, orange, green, blue } =
    useDrawingColors();
  return (
    <>
      <Rect
        x={44}
        y={26}
        width={52}
        height={50}
        rx={14}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Circle cx={70} cy={51} r={14} fill={orange} />
      <Path d="M65 51l4 4 7-8" stroke={paper} strokeWidth={3} />
      <Rect
        x={104}
        y={26}
        width={52}
        height={50}
        rx={14}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path
        d="M130 36c8 10 12 15 12 20a12 12 0 0 1-24 0c0-5 4-10 12-20z"
        fill={blue}
      />
      <Rect
        x={44}
        y={84}
        width={52}
        height={50}
        rx={14}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path d="M58 121c-2-16 8-25 25-24 1 16-8 26-25 24z" fill={green} />
      <Path d="M57 122l14-13" stroke={paper} strokeWidth={2} />
      <Rect x={104} y={84} width={52} height={50} rx={14} fill={primary} />
      <Path d="M120 109h20M130 99v20" stroke={onPrimary} strokeWidth={4} />
    </>
  );
}

export function SubjectsDrawing(): ReactNode {
  const { paper, line, orange, gold, green, blue, purple } = useDrawingColors();
  return (
    <>
      <Circle cx={100} cy={52} r={17} fill={gold} />
      <Path d="M72 132v-30a28 28 0 0 1 56 0v30z" fill={blue} />
      <Path
        d="M30 80l16 11h14l16-11v31c0 13-10 21-23 21s-23-8-23-21z"
        fill={orange}
      />
      <Circle cx={44} cy={107} r={2.5} fill={paper} />
      <Circle cx={62} cy={107} r={2.5} fill={paper} />
      <Path d="M48 117q5 5 10 0" stroke={paper} strokeWidth={2.5} />
      <Path d="M150 108V84" stroke={green} strokeWidth={3} />
      <Path
        d="M150 88c-1-15 7-24 22-23 1 15-7 24-22 23zM150 98c-12 1-18-6-18-17 12-1 19 6 18 17z"
        fill={green}
      />
      <Path d="M134 106h32l-5 26h-22z" fill={purple} />
      <Path d="M22 133h156" stroke={line} strokeWidth={4} />
    </>
  );
}

export function RoutinesDrawing(): ReactNode {
  const { paper, line, orange, gold, green, blue } = useDrawingColors();
  return (
    <>
      <Rect
        x={52}
        y={20}
        width={96}
        height={120}
        rx={18}
        fill={paper}
        stroke={line}
        strokeWidth={2}
      />
      <Path d="M76 50v60" stroke={line} strokeWidth={3} />
      <Circle cx={76} cy={50} r={11} fill={orange} />
      <Path d="M71 50l4 4 7-8" stroke={paper} strokeWidth={3} />
      <Circle cx={76} cy={80} r={11} fill={blue} />
      <Path d="M71 80l4 4 7-8" stroke={paper} strokeWidth={3} />
      <Circle cx={76} cy={110} r={11} fill={green} />
      <Path d="M71 110l4 4 7-8" stroke={paper} strokeWidth={3} />
      <Path d="M96 50h36M96 80h26M96 110h32" stroke={line} strokeWidth={5} />
      <Circle cx={152} cy={30} r={13} fill={gold} />
      <Path
        d="M152 10V6M172 30h4M166 16l3-3M166 44l3 3M138 16l-3-3"
        stroke={gold}
        strokeWidth={3}
      />
    </>
  );
}

export function RemindersDrawing(): ReactNode {
  const { paper, primary, onPrimary, orange, gold, blue } = useDrawingColors();
  return (
    <>
      <Circle cx={100} cy={120} r={12} fill={orange} />
      <Path
        d="M100 30c-22 0-34 17-34 38 0 22-5 29-11 38-3 5 0 10 6 10h78c6 0 9-5 6-10-6-9-11-16-11-38 0-21-12-38-34-38z"
        fill={primary}
      />
      <Circle cx={100} cy={28} r={7} fill={primary} />
      <Path d="M80 68c0-11 4-19 12-23" stroke={onPrimary} strokeWidth={4} />
      <Path
        d="M44 66c0-13 4-24 12-32M156 66c0-13-4-24-12-32"
        stroke={gold}
        strokeWidth={4}
      />
      <Circle cx={142} cy={110} r={18} fill={blue} />
      <Path d="M142 100v10l7 5" stroke={paper} strokeWidth={3} />
    </>
  );
}

export function GuestsDrawing(): ReactNode {
  const { paper, line, primary, orange, gold, blue } = useDrawingColors();
  return (
    <>
      <Path d="M46 132V74l48-42 48 42v58z" fill={paper} />
      <Path d="M46 74v58h96V74" stroke={line} strokeWidth={2} />
      <Path d="M36 80l58-52 58 52" stroke={primary} strokeWidth={8} />
      <Path d="M80 132v-28a14 14 0 0 1 28 0v28z" fill={orange} />
      <Circle cx={94} cy={66} r={8} fill={gold} />
      <Circle cx={148} cy={112} r={23} fill={blue} />
      <Path d="M149 111l12-12M156 104l5 5" stroke={paper} strokeWidth={3.5} />
      <Circle cx={143} cy={117} r={7} stroke={paper} strokeWidth={3.5} />
      <Path d="M28 133h92" stroke={line} strokeWidth={4} />
    </>
  );
}
