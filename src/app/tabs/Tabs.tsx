import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import type { TabParams } from "../routes";
import { ScreenLayout } from "../ScreenLayout";
import { ThemeProvider } from "../ThemeProvider";
import { GlanceScreen } from "./GlanceScreen";
import { MapScreen } from "./MapScreen";
import { SearchScreen } from "./SearchScreen";
import { SettingsScreen } from "./SettingsScreen";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => (
        <AboveTabBar>
          <ScreenLayout {...props} />
        </AboveTabBar>
      )}
      tabBar={(props) => (
        <ThemeProvider>
          <TabBar {...props} />
        </ThemeProvider>
      )}
    >
      <Tab.Screen name="Glance" getComponent={() => GlanceScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

/** The tab bar already clears the home bar, so nothing in a tab should do so again. */
function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
