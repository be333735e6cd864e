import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import HouseIcon from "lucide-react-native/icons/house";
import LayersIcon from "lucide-react-native/icons/layers";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { SIZES } from "@/constants/theme";
import { useOpenPendingInvite } from "@/hooks/usePendingInvite";
import { useTheme } from "@/hooks/useTheme";
import type { MainTabParamList } from "@/navigation/types";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { InsightsScreen } from "@/screens/insights/InsightsScreen";
import { NestScreen } from "@/screens/nest/NestScreen";
import { TrackersScreen } from "@/screens/trackers/TrackersScreen";

const Tab = createBottomTabNavigator<MainTabParamList>();

const TAB_ICONS = {
  Home: HouseIcon,
  Trackers: LayersIcon,
  Insights: ChartColumnIcon,
  Nest: UsersIcon,
};

export function MainTabNavigator(): ReactNode {
  const { t } = useTranslation("navigation");
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isBlurred = Platform.OS === "ios";
  useOpenPendingInvite();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(route.name),
        tabBarAccessibilityLabel: t(route.name),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [
          styles.tabBar,
          {
            height: SIZES.tabBar + insets.bottom,
            backgroundColor: isBlurred ? "transparent" : colors.background,
          },
        ],
        tabBarBackground: () =>
          isBlurred && (
            <BlurView
              intensity={100}
              tint={scheme}
              style={StyleSheet.absoluteFill}
            />
          ),
        tabBarIcon: ({ color }) => {
          const Icon = TAB_ICONS[route.name];
          return <Icon color={color} size={24} />;
        },
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant={focused ? "caption" : "footnote"}
            color={focused ? "primary" : "textSecondary"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {children}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Trackers" component={TrackersScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Nest" component={NestScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: "absolute", elevation: 0 },
});
