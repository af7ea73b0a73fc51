import { StyleSheet } from "react-native";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  /** Runs on to more lines when text is large or the screen is narrow. */
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 6 },
});
