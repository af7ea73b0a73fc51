import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MARGIN } from "@/theme/metrics";
import { useSurfaces } from "./surfaces";

const PADDING = 12;

/** Holds a screen's main action below its scrolling body, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PADDING);
  return <View style={[styles.footer, useSurfaces().ruledAbove, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: MARGIN, paddingTop: PADDING },
});
