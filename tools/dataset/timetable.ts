import type { Span } from "@/domain/dataset/dataset";
import { MINUTES_PER_DAY } from "@/domain/time";

/** No service day starts before 03:00, so an earlier first bus belongs to the night before. */
const EARLIEST_START = 3 * 60;
const NOON = 12 * 60;

/** LTA's first and last bus ("0558", "0001", "2400", "-") as minutes of the service day. */
export function parseHours(firstBus: string, lastBus: string): Span {
  const first = parseClock(firstBus);
  const last = parseClock(lastBus);
  if (first === null || last === null) return null;

  const endsNextMorning = last < NOON && (last < first || first < EARLIEST_START);
  const from = endsNextMorning && first < EARLIEST_START ? first + MINUTES_PER_DAY : first;
  const to = endsNextMorning ? last + MINUTES_PER_DAY : last;
  // A pair such as 2340 to 2307 is the wrong way round, and not a service that runs for 23 hours.
  return [Math.min(from, to), Math.max(from, to)];
}

/** LTA's frequency ("09-10", "8", "-", "00-00") as minutes between buses. */
export function parseHeadway(frequency: string): Span {
  const minutes = (frequency.match(/\d+/g) ?? []).map(Number).filter((value) => value > 0 && value < MINUTES_PER_DAY);
  return minutes.length > 0 ? [Math.min(...minutes), Math.max(...minutes)] : null;
}

function parseClock(text: string): number | null {
  if (!/^(([01]\d|2[0-3])[0-5]\d|2400)$/.test(text)) return null;
  return Number(text.slice(0, 2)) * 60 + Number(text.slice(2));
}
