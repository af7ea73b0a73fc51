import type { ReactElement } from "react";
import { View } from "react-native";
import type { Arrival } from "@/domain/arrivals/arrival";
import { MINUTE } from "@/domain/time";
import { useNow } from "@/hooks/useClock";
import { useTimingDisplay } from "@/hooks/useSettings";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { FirstBus } from "../glance/FirstBus";
import { AccentChip } from "../ui/Chip";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";

const EXAMPLE_BUS: Omit<Arrival, "estimatedAt" | "fetchedAt"> = {
  stopCode: "09048",
  serviceNo: "14",
  operator: "SBST",
  slot: 1,
  position: null,
  busType: "double",
  load: "seats",
  originCode: "17009",
  destinationCode: "84009",
  visit: 1,
  isScheduled: false,
  hasWheelchairAccess: true,
};

/** An example card, drawn by Glance's own parts in whichever theme it is given. */
export function ThemePreview(): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const now = useNow();
  const wording = { now, display: useTimingDisplay(), nameOf: (): string => "Bedok Int" };
  return (
    <View accessible role="img" aria-label="Preview of a Glance card" style={[surfaces.card, styles.card]}>
      <FirstBus
        bus={{ ...EXAMPLE_BUS, fetchedAt: now, estimatedAt: now + 4 * MINUTE }}
        isStale={false}
        wording={wording}
      />
      <View style={layout.row}>
        <View style={styles.route}>
          <View style={styles.line} />
          <View style={styles.stop} />
          <View style={styles.bus}>
            <Icon name="bus" size={14} colour="onAccent" />
          </View>
          <View style={styles.stop} />
          <View style={[styles.stop, styles.focus]} />
        </View>
        <AccentChip icon="eye-outline" label="Preview" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: { gap: 12, padding: 12 },
  route: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "space-between", marginRight: 8 },
  line: { position: "absolute", left: 2, right: 2, height: 4, backgroundColor: colours.accent },
  stop: {
    width: 12,
    height: 12,
    borderWidth: 2.5,
    borderColor: colours.accent,
    borderRadius: RADIUS.round,
    backgroundColor: colours.card,
  },
  focus: { width: 20, height: 20, borderWidth: 6 },
  bus: {
    alignItems: "center",
    justifyContent: "center",
    width: 24,
    height: 24,
    borderRadius: 7,
    backgroundColor: colours.accent,
  },
}));
