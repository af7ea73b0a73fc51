import type { Arrival } from "../arrivals/arrival";
import { ARRIVALS_SHOWN, isExpired } from "../arrivals/timing";
import type { Instant } from "../time";
import { leaveBy } from "./firstBuses";

/**
 * The countdowns that determine a card's content at `now`: its displayed buses, its "Leave in" time, and those that
 * expired before them. `sortedArrivals` is in ascending order of `estimatedAt`.
 */
export function getCardDeadlines(sortedArrivals: readonly Arrival[], metres: number | null, now: Instant): Instant[] {
  const expiredCount = sortedArrivals.filter((bus) => isExpired(bus, now)).length;
  const arrivalTimes = sortedArrivals.slice(0, expiredCount + ARRIVALS_SHOWN).map((bus) => bus.estimatedAt);
  if (metres === null) return arrivalTimes;

  const leaveTimes = sortedArrivals.map((bus) => leaveBy(bus, metres));
  const missedCount = leaveTimes.filter((leaveTime) => leaveTime < now).length;
  return [...arrivalTimes, ...leaveTimes.slice(0, missedCount + 1)];
}
