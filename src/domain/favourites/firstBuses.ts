import type { Arrival } from "../arrivals/arrival";
import { queuesOf, runsAlong, takesPassengers } from "../arrivals/direction";
import { isSameService, serviceKey } from "../serviceNumber";
import { type Instant, MINUTE } from "../time";
import type { Favourite } from "./favourite";

const WALK = { nearestMetres: 50, furthestMetres: 1000, detour: 1.3, metresPerMinute: 75, spareMinutes: 1 };

/** Filters a stop's `arrivals` to the favourite's services and directions, in ascending order of `estimatedAt`. */
export function getFavouriteArrivals(favourite: Favourite, arrivals: readonly Arrival[]): Arrival[] {
  const serviceKeys = new Set(favourite.serviceNos.map(serviceKey));
  return queuesOf(arrivals.filter(takesPassengers))
    .filter((queue) => {
      const [{ serviceNo }] = queue;
      const chosen = favourite.directions.find((direction) => isSameService(direction.serviceNo, serviceNo));
      return chosen ? runsAlong(queue, chosen) : serviceKeys.has(serviceKey(serviceNo));
    })
    .flat()
    .sort((left, right) => left.estimatedAt - right.estimatedAt);
}

export interface LeaveAdvice {
  bus: Arrival;
  minutes: number;
}

export function leaveBy(bus: Arrival, metres: number): Instant {
  const minutesNeeded = (metres * WALK.detour) / WALK.metresPerMinute + WALK.spareMinutes;
  return bus.estimatedAt - Math.round(minutesNeeded * MINUTE);
}

/** When to set off for the first of `buses` that can be caught. A timetable is too rough to run for. */
export function leaveAdvice(buses: readonly Arrival[], metres: number, now: Instant): LeaveAdvice | null {
  if (metres < WALK.nearestMetres || metres > WALK.furthestMetres) return null;
  const advice = buses
    .map((bus) => ({ bus, minutes: Math.floor((leaveBy(bus, metres) - now) / MINUTE) }))
    .find(({ minutes }) => minutes >= 0);
  return advice && !advice.bus.isScheduled ? advice : null;
}
