import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, MARGIN } from "@/theme/metrics";

/** A screen's column, clear of the status bar. */
export function Screen(props: Omit<ViewProps, "style">): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right };
  // Without collapsable={false}, toggling aria-hidden reparents the native children.
  return <View collapsable={false} style={[styles.screen, padding]} {...props} />;
}

/** A screen's scrolling body, clear of the home bar. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom: bottom + 24 }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { ...CONTENT_COLUMN, flex: 1 },
  body: { flexGrow: 1, paddingHorizontal: MARGIN, paddingTop: 4, gap: 18 },
});
