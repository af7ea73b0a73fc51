import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DAY_TYPE_NAMES } from "@/domain/arrivals/hours";
import { DAY_TYPES, type OperatingHours } from "@/domain/network";
import { formatMinuteOfDay } from "@/domain/time";
import { Text } from "../ui/Text";

/** First bus over last bus, for each kind of day. */
export function HoursColumns({ hours }: { hours: OperatingHours }): ReactElement {
  return (
    <View style={styles.columns}>
      {DAY_TYPES.map((day) => {
        const times = hours[day];
        return (
          <View key={day} style={styles.column}>
            <Text variant="caption" colour="muted">
              {DAY_TYPE_NAMES[day]}
            </Text>
            <Text variant="label" weight="semibold" colour={times ? "text" : "muted"} tabular>
              {times ? `${formatMinuteOfDay(times.first)}\n${formatMinuteOfDay(times.last)}` : "–"}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 6,
    maxWidth: "100%",
    marginLeft: "auto",
  },
  column: { alignItems: "flex-end", gap: 2, minWidth: 58 },
});
