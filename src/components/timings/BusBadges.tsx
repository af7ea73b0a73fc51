import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Arrival } from "@/domain/arrivals/arrival";
import { BUS_TYPE_WORDS, LOAD_WORDS } from "@/domain/arrivals/wording";
import type { TimingDisplay } from "@/domain/settings";
import { Text } from "../ui/Text";
import { BusTypeIcon } from "./BusTypeIcon";
import { CrowdBars } from "./CrowdBars";
import { NoWheelchairIcon } from "./NoWheelchairIcon";

interface BusBadgesProps {
  bus: Arrival;
  display: TimingDisplay;
  isStale: boolean;
  /** Puts a word beside each icon. */
  isWorded?: boolean;
}

export function BusBadges({ bus, display, isStale, isWorded }: BusBadgesProps): ReactElement {
  const { busType, load, isScheduled } = bus;
  const badge = (icon: ReactNode, word: string): ReactNode =>
    isWorded ? (
      <View style={styles.badge}>
        {icon}
        <Caption>{word}</Caption>
      </View>
    ) : (
      icon
    );
  return (
    <View style={[styles.badges, isWorded && styles.worded]}>
      {isScheduled && <Caption>{isWorded ? "Scheduled" : "Sched."}</Caption>}
      {display.showBusType &&
        busType &&
        !isScheduled &&
        badge(<BusTypeIcon type={busType} />, BUS_TYPE_WORDS[busType].short)}
      {display.showCrowd && load && badge(<CrowdBars load={load} isStale={isStale} />, LOAD_WORDS[load].short)}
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
