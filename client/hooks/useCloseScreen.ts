import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { RootStackParamList } from "@/navigation/types";

/** Goes back or, when a link opened the screen with nothing below it, to the first screen of the current stage. */
export function useCloseScreen(): () => void {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return () => {
    const [firstRouteName] = navigation.getState().routeNames;
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName)
      navigation.reset({ routes: [{ name: firstRouteName }] });
  };
}
