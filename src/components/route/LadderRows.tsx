import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { nameVisit } from "@/domain/arrivals/wording";
import { describeDistance, type RouteBus } from "@/domain/route/approach";
import type { Focus } from "@/domain/route/focus";
import { busTag, speakBus, speakCall } from "@/domain/route/wording";
import { joinParts } from "@/domain/text";
import { useWording } from "@/hooks/useWording";
import { MARGIN, TOUCH_TARGET } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { BUS_SYMBOL_SIZE, BusSymbol } from "./BusSymbol";
import { BusTag } from "./BusTag";
import { StopDot } from "./StopDot";

interface StopRungProps extends Focus {
  isFocus: boolean;
  onPress: (focus: Focus) => void;
}

export const StopRung = memo(function StopRung({ track, call, isFocus, onPress }: StopRungProps): ReactElement {
  const styles = useStyles();
  const { name, code, road } = call.stop;
  const distance = `${call.distanceKm.toFixed(1)} km`;
  const [isFirst, isLast] = [call === track.first, call === track.last];
  const kind = isFirst || isLast ? "end" : "stop";
  return (
    <Touchable
      aria-label={joinParts([speakCall(track, call), `${distance} from the start`, isFocus && "selected"], ", ")}
      onPress={() => onPress({ track, call })}
      style={[styles.rung, isFocus && styles.focus]}
    >
      <Rail isFirst={isFirst} isLast={isLast}>
        <StopDot kind={isFocus ? "focus" : kind} />
      </Rail>
      <View style={[layout.wrappingRow, styles.words]}>
        <View style={styles.name}>
          <Text variant="label" weight={isFocus ? "bold" : "medium"}>
            {name}
          </Text>
          <Text variant="caption" weight="regular" colour="muted">
            {joinParts([code, road, call.visit > 1 && !isLast && nameVisit(call.visit)])}
          </Text>
        </View>
        <Text variant="caption" colour="muted" tabular>
          {distance}
        </Text>
      </View>
    </Touchable>
  );
});

export function BusRung({ focus, bus, isStale }: { focus: Focus; bus: RouteBus; isStale: boolean }): ReactElement {
  const wording = useWording([bus.arrival.estimatedAt]);
  return (
    <View accessible role="group" aria-label={speakBus(focus, bus, wording)} style={useStyles().rung}>
      <Rail>
        <BusSymbol isStale={isStale} />
      </Rail>
      <View style={[layout.wrappingRow, layout.fill]}>
        <BusTag {...busTag(bus, wording)} isStale={isStale} />
        {bus.timing !== "none" && (
          <Text variant="caption" colour="muted">
            {describeDistance(focus, bus)}
          </Text>
        )}
      </View>
    </View>
  );
}

function Rail({
  isFirst,
  isLast,
  children,
}: {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <View style={[styles.line, isFirst && styles.fromMiddle, isLast && styles.toMiddle]} />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  rung: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: MARGIN },
  focus: { backgroundColor: colours.accentTint },
  rail: { alignSelf: "stretch", alignItems: "center", justifyContent: "center", width: BUS_SYMBOL_SIZE + 4 },
  line: { position: "absolute", top: -1, bottom: 0, width: 4, backgroundColor: colours.accent },
  fromMiddle: { top: "50%" },
  toMiddle: { bottom: "50%" },
  words: { flex: 1, alignContent: "center", rowGap: 0, minHeight: TOUCH_TARGET, paddingVertical: 5 },
  name: { flexGrow: 1, maxWidth: "100%", gap: 1 },
}));
