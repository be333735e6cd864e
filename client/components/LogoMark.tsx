import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

interface LogoMarkProps {
  size?: number;
}

/** A sprout in a woven nest. The SVG files in assets/ have the same paths. */
export function LogoMark({ size = 32 }: LogoMarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M25 21C24 10 31 3 42 4C43 15 36 22 25 21ZM21 21C13 22 8 17 8 9C16 8 22 13 21 21Z"
        fill={colors.primary}
      />
      <Path
        d="M5 26C15 31.5 33 31.5 43 26M9 34.5C17 38.5 31 38.5 39 34.5M16 42.5C21 44.3 27 44.3 32 42.5"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
