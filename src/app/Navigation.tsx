import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, useMemo } from "react";
import { layout } from "@/components/ui/layout";
import { useAppTheme } from "@/hooks/useAppTheme";
import { usePrefersReducedMotion } from "@/hooks/useDevice";
import type { Theme } from "@/theme/theme";
import { AboutScreen } from "./AboutScreen";
import { FavouriteEditorScreen } from "./FavouriteEditorScreen";
import { linking } from "./linking";
import { MapStyleScreen } from "./MapStyleScreen";
import { NotFoundScreen } from "./NotFoundScreen";
import type { StackParams } from "./routes";
import { ScreenLayout } from "./ScreenLayout";
import { ServiceScreen } from "./ServiceScreen";
import { Tabs } from "./tabs/Tabs";
import { UpgradeScreen } from "./UpgradeScreen";
import { WidgetsScreen } from "./WidgetsScreen";

const Stack = createStackNavigator<StackParams>();

export function Navigation(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const isStill = usePrefersReducedMotion();
  const page: StackNavigationOptions = {
    headerShown: false,
    cardStyle: layout.fill,
    ...(isStill && { animation: "none" }),
  };
  // Full height, since iOS's inset modal would throw out the keyboard's padding.
  const modal: StackNavigationOptions = { animation: isStill ? "none" : "slide_from_bottom", gestureEnabled: false };

  // getComponent leaves a screen's code unrun until it is first opened.
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={page} screenLayout={(props) => <ScreenLayout {...props} />}>
        {/* Each tab has its own ScreenLayout. */}
        <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => children} />
        <Stack.Screen name="Service" getComponent={() => ServiceScreen} />
        <Stack.Screen name="FavouriteEditor" getComponent={() => FavouriteEditorScreen} options={modal} />
        <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} options={modal} />
        <Stack.Screen name="MapStyle" getComponent={() => MapStyleScreen} />
        <Stack.Screen name="Widgets" getComponent={() => WidgetsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function toNavigationTheme({ scheme, colours }: Theme): NavigationTheme {
  const { accent, background, card, text, hairline, danger } = colours;
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary: accent, background, card, text, border: hairline, notification: danger },
  };
}
