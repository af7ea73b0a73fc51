import type { ReactElement } from "react";
import { View } from "react-native";
import type { Absence } from "@/domain/arrivals/absence";
import type { Arrival } from "@/domain/arrivals/arrival";
import { timingOf } from "@/domain/arrivals/timing";
import type { WordingContext } from "@/domain/arrivals/wording";
import { joinParts } from "@/domain/text";
import { useIsNarrow } from "@/hooks/useDevice";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { BusBadges } from "../timings/BusBadges";
import { ServiceNumber } from "../timings/ServiceNumber";
import { TimingFigure } from "../timings/TimingFigure";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";

const PLATE = { width: 76, height: 44 };

interface FirstBusProps {
  bus: Arrival;
  visit?: string | null;
  isStale: boolean;
  wording: WordingContext;
}

/** The line of a card that answers "when is my bus coming?". Its stand-ins below keep the same height. */
export function FirstBus({ bus, visit, isStale, wording: { now, display, nameOf } }: FirstBusProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const destination = nameOf(bus.destinationCode);
  const heading = bus.destinationCode === bus.stopCode ? "Loop service" : destination && `to ${destination}`;
  return (
    <View style={[layout.wrappingRow, styles.line]}>
      <View style={styles.plate}>
        <ServiceNumber service={bus} variant="heading" colour={isStale ? "muted" : "text"} />
      </View>
      <View style={styles.details}>
        <Text variant={isNarrow ? "caption" : "label"} colour={isStale ? "muted" : "text"}>
          {joinParts([heading, visit]) || " "}
        </Text>
        <BusBadges bus={bus} display={display} isStale={isStale} isWorded={!isNarrow} />
      </View>
      <View style={styles.figure}>
        <TimingFigure timing={timingOf(bus, now, display.timeFormat)} isStale={isStale} rank="card" />
      </View>
    </View>
  );
}

export function NoFirstBus({ absence }: { absence: Absence }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.line]}>
      <View style={styles.plate}>
        <Icon name={absence.title === "Not in operation" ? "moon-outline" : "hourglass-outline"} colour="muted" />
      </View>
      <View style={styles.details}>
        <Text weight="semibold">{absence.title}</Text>
        <Text variant="caption" colour="muted" tabular>
          {absence.detail ?? "No bus is reported just now"}
        </Text>
      </View>
    </View>
  );
}

export function LoadingFirstBus(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.line]}>
      <Skeleton {...PLATE} />
      <View style={styles.details}>
        <Skeleton width="80%" height={14} />
        <Skeleton width="60%" height={12} />
      </View>
      <Skeleton width={52} height={32} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  // Tall enough for a destination of two lines on a narrow phone.
  line: { alignContent: "center", columnGap: 10, minHeight: 50, marginVertical: -3 },
  plate: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: PLATE.width,
    minHeight: PLATE.height,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    backgroundColor: colours.field,
  },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 70, gap: 3 },
  figure: { marginLeft: "auto" },
}));
