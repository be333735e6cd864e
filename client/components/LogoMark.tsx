import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

interface LogoMarkProps {
  size?: number;
}

/** A bird on a nest of twigs. The SVG files in assets/ have the same paths. */
export function LogoMark({ size = 32 }: LogoMarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M7 11C12 16 18 17 23 15.5C23 8.5 27 4 32.5 4C36 4 38.8 6.3 39.7 9.5L45 12L40 14.3C40 18 39 21.5 37 24.3C29 27.2 20 27.2 13 24.8C9.5 21.5 7.5 16.5 7 11ZM33.5 9.5a1.7 1.7 0 1 0 0 3.4a1.7 1.7 0 1 0 0-3.4Z"
        fillRule="evenodd"
        fill={colors.primary}
      />
      <Path
        d="M4.5 27C13 32.5 26 33.5 35 30.8M40.5 28.7L43.5 27M8.5 35L12 36.7M18 38.3C25 39.5 33 38.5 39.5 35M16 43.5C21 45.2 27 45.2 32 43.5"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
