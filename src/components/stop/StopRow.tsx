import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { formatDistance } from "@/domain/geo";
import type { FoundStop } from "@/domain/search/findStops";
import { describeFoundStop } from "@/domain/search/wording";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Highlighted } from "../search/Highlighted";
import { Icon } from "../ui/Icon";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const SERVICES_SHOWN = 5;

// The same elements in every render, so that a keystroke in Search draws only the words again.
const BUS = <Icon name="bus" size={18} />;
const CHEVRON = <Icon name="chevron-forward" size={18} colour="muted" />;

interface StopRowProps extends FoundStop {
  onPress: (stopCode: string) => void;
}

/** A stop in a list, with its code, road and services. */
export const StopRow = memo(function StopRow({ onPress, ...found }: StopRowProps): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const { stop, metres } = found;
  const highlights = found.getHighlights?.();
  return (
    <Touchable
      aria-label={describeFoundStop(found, SERVICES_SHOWN)}
      onPress={() => onPress(stop.code)}
      style={[styles.row, surfaces.ruledBelow]}
    >
      <View style={styles.badge}>{BUS}</View>
      <View style={styles.words}>
        <Text>{highlights ? <Highlighted segments={highlights.name} /> : stop.name}</Text>
        <Text variant="caption" weight="regular" colour="muted">
          {highlights ? <Highlighted segments={highlights.code} variant="caption" /> : stop.code}
          {" · "}
          {highlights ? <Highlighted segments={highlights.road} variant="caption" /> : stop.road}
        </Text>
        <ServiceChips serviceNos={stop.serviceNos} />
      </View>
      {metres === undefined ? (
        CHEVRON
      ) : (
        <Text variant="caption" colour="muted" tabular>
          {formatDistance(metres)}
        </Text>
      )}
    </Touchable>
  );
});

const ServiceChips = memo(function ServiceChips({ serviceNos }: { serviceNos: string[] }): ReactElement {
  const styles = useStyles();
  const more = serviceNos.length - SERVICES_SHOWN;
  return (
    <View style={styles.services}>
      {serviceNos.slice(0, SERVICES_SHOWN).map((serviceNo, index) => (
        <Text key={index} variant="caption" weight="semibold" colour="muted" style={styles.service}>
          {serviceNo}
        </Text>
      ))}
      {more > 0 && <Text variant="caption" colour="muted">{`+${more}`}</Text>}
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  badge: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    backgroundColor: colours.accentTint,
  },
  words: { flex: 1, gap: 3 },
  services: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4, marginTop: 2 },
  service: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: colours.field,
  },
}));
