import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { BoardRow } from "@/domain/arrivals/board";
import { hoursAcross, speakHours } from "@/domain/arrivals/hours";
import { destinationOf } from "@/domain/arrivals/rowContent";
import { speakService } from "@/domain/arrivals/wording";
import { useStopNamer } from "@/hooks/useBusData";
import { HoursColumns } from "../timings/HoursColumns";
import { ServiceNumber } from "../timings/ServiceNumber";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface HoursRowProps {
  row: BoardRow;
  onPress: (row: BoardRow) => void;
}

export const HoursRow = memo(function HoursRow({ row, onPress }: HoursRowProps): ReactElement {
  const surfaces = useSurfaces();
  const nameOf = useStopNamer();
  const hours = hoursAcross(row.calls);
  return (
    <Touchable
      aria-label={`${speakService(row.serviceNo, nameOf(row.destinationCode))}: ${speakHours(hours)}`}
      onPress={() => onPress(row)}
      style={[layout.wrappingRow, styles.row, surfaces.ruledBelow]}
    >
      <View style={styles.service}>
        <ServiceNumber service={row} />
        <Text variant="caption" colour="muted" style={styles.destination}>
          {destinationOf(row, nameOf)}
        </Text>
      </View>
      <HoursColumns hours={hours} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  service: { flexGrow: 1, flexBasis: 90, gap: 3 },
  destination: { marginLeft: 17 },
});
