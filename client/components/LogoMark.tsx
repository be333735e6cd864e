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
        d="M4 9.5L15 14C19 15.3 21 13.3 22.7 10C24.6 6.3 27.5 4 31.5 4C35 4 37.7 6.2 38.8 9.3L43.5 11.5L39.4 13.5C39.8 17.5 39 21.5 36.5 24.5C29 27.2 21 27.2 14 25C11 21 7.5 15.5 4 9.5ZM33 9.3a1.5 1.5 0 1 0 0 3a1.5 1.5 0 1 0 0-3ZM16 18.5C20 24.5 28.5 24.5 30 17C26.5 21.7 21 21.7 16 18.5Z"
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
