import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { formatDistance } from "@/domain/geo";
import type { CatalogueStop } from "@/domain/network";
import { joinParts } from "@/domain/text";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon } from "../ui/Icon";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const SERVICES_SHOWN = 5;

interface StopRowProps {
  stop: CatalogueStop;
  metres?: number;
  /** Stands in for the stop's own words, to mark a match in them. */
  marked?: Record<"name" | "code" | "road", ReactNode>;
  onPress: (stopCode: string) => void;
}

/** A stop in a list, with its code, road and services. */
export function StopRow({ stop, metres, marked = stop, onPress }: StopRowProps): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const distance = metres === undefined ? null : formatDistance(metres);
  const shown = stop.serviceNos.slice(0, SERVICES_SHOWN);
  const more = stop.serviceNos.length - shown.length;
  const services = joinParts([`services ${shown.join(", ")}`, more > 0 && `${more} more`], " and ");
  return (
    <Touchable
      aria-label={joinParts(
        [stop.name, `stop ${stop.code}`, stop.road, distance && `${distance} away`, services],
        ", ",
      )}
      onPress={() => onPress(stop.code)}
      style={[styles.row, surfaces.ruledBelow]}
    >
      <View style={styles.badge}>
        <Icon name="bus" size={18} />
      </View>
      <View style={styles.words}>
        <Text>{marked.name}</Text>
        <Text variant="caption" weight="regular" colour="muted">
          {marked.code} · {marked.road}
        </Text>
        <View style={styles.services}>
          {shown.map((serviceNo) => (
            <Text key={serviceNo} variant="caption" weight="semibold" colour="muted" style={styles.service}>
              {serviceNo}
            </Text>
          ))}
          {more > 0 && <Text variant="caption" colour="muted">{`+${more}`}</Text>}
        </View>
      </View>
      {distance === null ? (
        <Icon name="chevron-forward" size={18} colour="muted" />
      ) : (
        <Text variant="caption" colour="muted" tabular>
          {distance}
        </Text>
      )}
    </Touchable>
  );
}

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
