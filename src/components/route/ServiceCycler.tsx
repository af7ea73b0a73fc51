import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Service } from "@/domain/network";
import type { Neighbours } from "@/domain/route/focus";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { ServiceNumber } from "../timings/ServiceNumber";
import { Icon } from "../ui/Icon";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const SIDES = {
  previous: { label: "Previous service", icon: "chevron-back" },
  next: { label: "Next service", icon: "chevron-forward" },
} as const;

interface ServiceCyclerProps {
  service: Service;
  neighbours: Neighbours | null;
  onCycle: (serviceNo: string) => void;
}

export const ServiceCycler = memo(function ServiceCycler(props: ServiceCyclerProps): ReactElement {
  const { service, neighbours, onCycle } = props;
  const accessibilityLabel = `Service ${service.serviceNo}`;
  useVoiceOverAnnouncement(accessibilityLabel);

  const arrow = (side: keyof Neighbours): ReactElement | null =>
    neighbours && (
      <Touchable
        aria-label={SIDES[side].label}
        accessibilityHint={`Shows service ${neighbours[side]}`}
        onPress={() => onCycle(neighbours[side])}
        style={[styles.arrow, side === "next" && styles.mirrored]}
      >
        <View style={styles.cell}>
          <Icon name={SIDES[side].icon} size={18} />
        </View>
        <View style={styles.cell}>
          <Text variant="caption" colour="muted">
            {neighbours[side]}
          </Text>
        </View>
      </Touchable>
    );
  return (
    <View style={[useSurfaces().floating, styles.pill, neighbours ? styles.cycler : styles.alone]}>
      {arrow("previous")}
      <View accessible role="heading" aria-label={accessibilityLabel} aria-live="polite">
        <ServiceNumber service={service} />
      </View>
      {arrow("next")}
    </View>
  );
});

const styles = StyleSheet.create({
  pill: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET, borderRadius: RADIUS.round },
  cycler: { flex: 1, maxWidth: 320 },
  alone: { paddingHorizontal: 20 },
  // A neighbour's number that has no room wraps out of sight, whole.
  arrow: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 2,
    height: TOUCH_TARGET,
    paddingLeft: 8,
    overflow: "hidden",
  },
  mirrored: { flexDirection: "row-reverse", paddingLeft: 0, paddingRight: 8 },
  cell: { justifyContent: "center", height: TOUCH_TARGET },
});
