import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DAY_TYPE_NAMES } from "@/domain/arrivals/hours";
import { DAY_TYPES, PERIODS } from "@/domain/network";
import type { Focus } from "@/domain/route/focus";
import { describeHeadway, PERIOD_FACTS, summariseService } from "@/domain/route/serviceFacts";
import { countOf } from "@/domain/text";
import { formatMinuteOfDay } from "@/domain/time";
import { useNow } from "@/hooks/useClock";
import { MARGIN, TOUCH_TARGET } from "@/theme/metrics";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ServiceFactsProps {
  focus: Focus;
  isOpen: boolean;
  onToggle: () => void;
}

/** The operator, frequency and first and last bus just now, opening on to the whole timetable. */
export function ServiceFacts({ focus, isOpen, onToggle }: ServiceFactsProps): ReactElement {
  const { service, hours } = summariseService(focus, useNow());
  return (
    <View style={styles.facts}>
      <Touchable
        aria-label={`Timetable: ${service}. ${hours}`}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={[layout.row, styles.summary]}
      >
        <View style={layout.fill}>
          <Text variant="label" weight="semibold">
            {service}
          </Text>
          <Text variant="caption" colour="muted" tabular>
            {hours}
          </Text>
        </View>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
      </Touchable>
      {isOpen && <Timetable {...focus} />}
    </View>
  );
}

function Timetable({ track: { route, first, last }, call }: Focus): ReactElement {
  return (
    <>
      <Table title={`First and last bus at ${call.stop.name}`}>
        {DAY_TYPES.map((day) => {
          const times = call.hours[day];
          const span = times ? `${formatMinuteOfDay(times.first)} to ${formatMinuteOfDay(times.last)}` : "No service";
          return <Fact key={day} name={DAY_TYPE_NAMES[day]} value={span} />;
        })}
      </Table>
      <Table title="Frequency">
        {PERIODS.map((period) => {
          const headway = route.frequencies[period];
          const value = headway ? describeHeadway(headway) : "None listed";
          return <Fact key={period} name={PERIOD_FACTS[period].name} value={value} />;
        })}
      </Table>
      <Table title="Route">
        <Fact name="From" value={first.stop.name} />
        <Fact name="To" value={last.stop.name} />
        <Fact name="Length" value={`${last.distanceKm.toFixed(1)} km, ${countOf(last.sequence, "stop")}`} />
      </Table>
    </>
  );
}

function Table({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.table, useSurfaces().ruledAbove]}>
      <Text role="heading" aria-level={2} variant="label" weight="semibold">
        {title}
      </Text>
      {children}
    </View>
  );
}

function Fact({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View accessible style={[layout.wrappingRow, styles.fact]}>
      <Text variant="label" weight="regular" colour="muted">
        {name}
      </Text>
      <Text variant="label" tabular style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: MARGIN + 2 },
  summary: { minHeight: TOUCH_TARGET, marginBottom: 6 },
  table: { gap: 7, paddingVertical: 12 },
  fact: { justifyContent: "space-between", rowGap: 0 },
});
