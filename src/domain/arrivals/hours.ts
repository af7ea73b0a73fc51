import { DAY_TYPES, type DayType, type OperatingHours, type OperatingWindow, type StopCall } from "../network";
import { formatMinuteOfDay, type Instant, singaporeWallClock } from "../time";

export const DAY_TYPE_NAMES: Record<DayType, string> = { weekday: "Weekday", saturday: "Saturday", sunday: "Sunday" };

export function dayTypeAt(instant: Instant): DayType {
  const weekday = singaporeWallClock(instant).getUTCDay();
  if (weekday === 0) return "sunday";
  return weekday === 6 ? "saturday" : "weekday";
}

/** The earliest first bus and the latest last bus of a route that calls more than once. */
export function hoursAcross(calls: readonly Pick<StopCall, "hours">[]): OperatingHours {
  const span = (day: DayType): OperatingWindow | null => {
    const times = calls.flatMap(({ hours }) => (hours[day] ? [hours[day].first, hours[day].last] : []));
    return times.length > 0 ? { first: Math.min(...times), last: Math.max(...times) } : null;
  };
  return { weekday: span("weekday"), saturday: span("saturday"), sunday: span("sunday") };
}

export function speakHours(hours: OperatingHours): string {
  const phrases = DAY_TYPES.map((day) => {
    const times = hours[day];
    const span = times ? `${formatMinuteOfDay(times.first)} to ${formatMinuteOfDay(times.last)}` : "no service";
    return `${DAY_TYPE_NAMES[day]}s ${span}`;
  });
  return phrases.join("; ");
}
