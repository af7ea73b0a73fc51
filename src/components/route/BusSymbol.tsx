import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/theme";
import { Icon } from "../ui/Icon";

export const BUS_SYMBOL_SIZE = 28;

export function BusSymbol({ isStale, size = BUS_SYMBOL_SIZE }: { isStale: boolean; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.symbol, isStale && styles.stale, { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name="bus" size={Math.round(size * 0.54)} colour="onAccent" />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  symbol: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.accent,
  },
  stale: { backgroundColor: colours.muted },
}));
