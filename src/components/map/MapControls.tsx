import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMyLocation } from "@/hooks/useMyLocation";
import { useSetting } from "@/hooks/useSettings";
import { MARGIN } from "@/theme/metrics";
import { IconButton } from "../ui/IconButton";

interface MapControlsProps {
  /** Under a sheet there is room for only the two main buttons. */
  isCompact: boolean;
  onPickStyle: () => void;
  onBack: (() => void) | undefined;
  /** A banner, which goes between the buttons. */
  children: ReactNode;
}

/** What floats along the top of the Map tab. */
export function MapControls({ isCompact, onPickStyle, onBack, children }: MapControlsProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { isFollowing, follow } = useMyLocation();
  const [showsIncidents, setShowsIncidents] = useSetting("showIncidents");
  return (
    <View style={[styles.bar, { top, left, right }]}>
      {onBack && <IconButton floating icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={styles.banner}>{!isCompact && children}</View>
      <View style={styles.buttons}>
        <IconButton floating icon="layers-outline" label="Map style" onPress={onPickStyle} />
        <IconButton
          floating
          icon={isFollowing ? "navigate" : "navigate-outline"}
          label="My location"
          onPress={follow}
        />
        {!isCompact && (
          <IconButton
            floating
            role="switch"
            aria-checked={showsIncidents}
            icon={showsIncidents ? "warning" : "warning-outline"}
            colour={showsIncidents ? "accent" : "muted"}
            label="Incidents"
            onPress={() => setShowsIncidents(!showsIncidents)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 8,
    padding: MARGIN,
    pointerEvents: "box-none",
  },
  banner: { flex: 1, pointerEvents: "none" },
  buttons: { gap: 8 },
});
