import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { layout } from "@/components/ui/layout";
import { useAppTheme } from "@/hooks/useAppTheme";
import { RootSizeContext, useSize } from "@/hooks/useSize";

export function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppTheme();
  const [rootSize, onLayout] = useSize();
  const backgroundColor = theme.colours.background;
  // The window shows through as screens slide and the keyboard opens.
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);
  return (
    <RootSizeContext value={rootSize}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <GestureHandlerRootView style={[layout.fill, { backgroundColor }]} onLayout={onLayout}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </RootSizeContext>
  );
}
