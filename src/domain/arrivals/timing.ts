import { compareServiceNos } from "../serviceNumber";
import type { TimeFormat } from "../settings";
import { formatClock, type Instant, MINUTE, SECOND } from "../time";
import type { Arrival } from "./arrival";

export const REFRESH_INTERVAL = 15 * SECOND;
export const ARRIVALS_SHOWN = 3;

export function minutesUntil(arrival: Arrival, now: Instant): number {
  return Math.floor((arrival.estimatedAt - now) / MINUTE);
}

/** The latest moment at which the wall clock's minute, or the whole minutes to any deadline, changed. */
export function lastTurnOfMinute(deadlines: readonly Instant[], now: Instant): Instant {
  // A countdown turns just after a whole minute, since exactly 4:00 still reads 4.
  const turns = [0, ...deadlines.map((deadline) => deadline + 1)];
  return Math.max(...turns.map((turn) => turn + Math.floor((now - turn) / MINUTE) * MINUTE));
}

/** True once the arrival was due more than one minute before `now`. */
export function isExpired(arrival: Arrival, now: Instant): boolean {
  return minutesUntil(arrival, now) < -1;
}

/** Soonest first, ties to the lower service number, less any that were due over a minute ago. */
export function nextArrivals(arrivals: readonly Arrival[], now: Instant): Arrival[] {
  return arrivals
    .filter((arrival) => !isExpired(arrival, now))
    .sort((left, right) => left.estimatedAt - right.estimatedAt || compareServiceNos(left.serviceNo, right.serviceNo));
}

export interface Timing {
  /** "4", "Arr" or "08:18". */
  figure: string;
  unit: "min" | null;
  isArriving: boolean;
}

export function timingOf(arrival: Arrival, now: Instant, format: TimeFormat): Timing {
  const minutes = minutesUntil(arrival, now);
  const isArriving = minutes <= 0;
  if (format === "clock") return { figure: formatClock(arrival.estimatedAt), unit: null, isArriving };
  return isArriving ? { figure: "Arr", unit: null, isArriving } : { figure: String(minutes), unit: "min", isArriving };
}
