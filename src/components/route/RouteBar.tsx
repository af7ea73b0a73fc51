import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Framing } from "@/hooks/route/useRouteCamera";
import { RADIUS } from "@/theme/metrics";
import { IconButton } from "../ui/IconButton";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";

interface RouteBarProps {
  framing: Framing;
  /** About the buses on the map. */
  note: string | null;
  onFrame: (framing: Framing) => void;
  onBack: () => void;
  children: ReactNode;
}

/** The controls that float over the top of the map. */
export function RouteBar({ framing, note, onFrame, onBack, children }: RouteBarProps): ReactElement {
  const surfaces = useSurfaces();
  const showStop = <IconButton floating icon="locate" label="Show this stop" onPress={() => onFrame("approach")} />;
  return (
    <>
      <View style={styles.row}>
        <IconButton floating icon="chevron-back" label="Back" onPress={onBack} />
        {children}
        {framing === "route" ? (
          showStop
        ) : (
          <IconButton floating icon="expand-outline" label="Show whole route" onPress={() => onFrame("route")} />
        )}
      </View>
      <View style={styles.row}>
        <View role="status" aria-live="polite" style={styles.status}>
          {note !== null && (
            <Text variant="caption" style={[surfaces.floating, styles.note]}>
              {note}
            </Text>
          )}
        </View>
        {framing === "rider" && showStop}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: 8, pointerEvents: "box-none" },
  status: { flexShrink: 1, pointerEvents: "none" },
  note: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.field },
});
