import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Arrival } from "@/domain/arrivals/arrival";
import { BUS_TYPE_WORDS, LOAD_WORDS } from "@/domain/arrivals/wording";
import type { TimingDisplay } from "@/domain/settings";
import { Text } from "../ui/Text";
import { BusIcons } from "./BusIcons";
import { NoWheelchairIcon } from "./NoWheelchairIcon";

interface BusBadgesProps {
  bus: Arrival;
  display: TimingDisplay;
  isStale: boolean;
  /** Puts a word beside each icon. */
  isWorded?: boolean;
}

export function BusBadges({ bus, display, isStale, isWorded }: BusBadgesProps): ReactElement {
  const busType = display.showBusType && !bus.isScheduled ? bus.busType : null;
  const load = display.showCrowd ? bus.load : null;
  return (
    <View style={[styles.badges, isWorded && styles.worded]}>
      {bus.isScheduled && <Caption>{isWorded ? "Scheduled" : "Sched."}</Caption>}
      {!isWorded && <BusIcons busType={busType} load={load} isStale={isStale} />}
      {isWorded && busType && (
        <View style={styles.badge}>
          <BusIcons busType={busType} />
          <Caption>{BUS_TYPE_WORDS[busType].short}</Caption>
        </View>
      )}
      {isWorded && load && (
        <View style={styles.badge}>
          <BusIcons load={load} isStale={isStale} />
          <Caption>{LOAD_WORDS[load].short}</Caption>
        </View>
      )}
      {!bus.hasWheelchairAccess && <NoWheelchairIcon />}
    </View>
  );
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" colour="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", alignItems: "center", columnGap: 4, minHeight: 16 },
  worded: { flexWrap: "wrap", columnGap: 8 },
  badge: { flexDirection: "row", alignItems: "center", gap: 4 },
});
