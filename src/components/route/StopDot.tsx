import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";

export type StopKind = "stop" | "end" | "focus";

/** A stop on the line, on the map and on the ladder alike. */
export function StopDot({ kind }: { kind: StopKind }): ReactElement {
  return <View style={useStyles()[kind]} />;
}

const useStyles = themedStyles(({ colours }) => {
  const dot = { borderRadius: RADIUS.round, borderColor: colours.accent, backgroundColor: colours.card };
  return {
    stop: { ...dot, width: 10, height: 10, borderWidth: 2 },
    end: { ...dot, width: 14, height: 14, borderWidth: 4, borderRadius: 4 },
    focus: { ...dot, width: 20, height: 20, borderWidth: 6 },
  };
});
