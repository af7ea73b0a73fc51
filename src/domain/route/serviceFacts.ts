import { dayTypeAt } from "../arrivals/hours";
import { type Headway, type Period, PERIODS } from "../network";
import { joinParts } from "../text";
import { formatMinuteOfDay, HOUR, type Instant, singaporeMinuteOfDay } from "../time";
import type { Focus } from "./focus";

const OPERATOR_NAMES = new Map([
  ["SBST", "SBS Transit"],
  ["SMRT", "SMRT Buses"],
  ["TTS", "Tower Transit"],
  ["GAS", "Go-Ahead Singapore"],
]);

/** Until then, the last buses of the day before are running. */
const SERVICE_DAY_STARTS = 3;

export const PERIOD_FACTS: Record<Period, { name: string; fromMinute: number }> = {
  morningPeak: { name: "Until 08:30", fromMinute: SERVICE_DAY_STARTS * 60 },
  daytime: { name: "08:31 to 16:59", fromMinute: 8 * 60 + 31 },
  eveningPeak: { name: "17:00 to 19:00", fromMinute: 17 * 60 },
  night: { name: "After 19:00", fromMinute: 19 * 60 + 1 },
};

export function operatorName(operator: string): string {
  return OPERATOR_NAMES.get(operator) ?? operator;
}

export function periodAt(now: Instant): Period {
  return PERIODS.filter((period) => PERIOD_FACTS[period].fromMinute <= singaporeMinuteOfDay(now)).at(-1) ?? "night";
}

export function describeHeadway({ min, max }: Headway): string {
  return `Every ${min === max ? min : `${min}–${max}`} min`;
}

/** Who runs the service and how often just now, and today's first and last bus at the focus stop. */
export function summariseService({ track, call }: Focus, now: Instant): { service: string; hours: string } {
  const headway = track.route.frequencies[periodAt(now)];
  const hours = call.hours[dayTypeAt(now - SERVICE_DAY_STARTS * HOUR)];
  return {
    service: joinParts([operatorName(track.service.operator), hours && headway && describeHeadway(headway)]),
    hours: hours
      ? `First bus ${formatMinuteOfDay(hours.first)} · Last bus ${formatMinuteOfDay(hours.last)}`
      : "No buses at this stop today",
  };
}
