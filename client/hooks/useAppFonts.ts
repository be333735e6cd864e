import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { useFonts } from "expo-font";

import { FONTS } from "@/constants/theme";

/** Returns true once loading has ended. After an error, text renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: Montserrat_400Regular,
    [FONTS.semibold]: Montserrat_600SemiBold,
    [FONTS.bold]: Montserrat_700Bold,
  });
  return isLoaded || error !== null;
}
