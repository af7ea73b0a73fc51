import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: { alignSelf: "stretch", borderRadius: RADIUS.round, backgroundColor: colours.field },
  done: { height: 6, borderRadius: RADIUS.round, backgroundColor: colours.accent },
}));
