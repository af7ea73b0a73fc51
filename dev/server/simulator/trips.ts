import type { Frequencies, Period } from "@/domain/network";
import { HOUR, MINUTE, singaporeWallClock, type Instant } from "@/domain/time";
import { itemAt } from "../../sample/lists";
import { seededRandom } from "../../sample/random";
import type { WireBus } from "../wire";
import type { Course, TimedCall } from "./course";

/** One bus's run along a course. Everything about it follows from its id. */
export interface Trip {
  id: string;
  departs: Instant;
  /** Above 1 for a bus that is slower than usual. */
  pace: number;
  /** The course's calls, or the earlier ones for a short trip. */
  calls: TimedCall[];
  isTracked: boolean;
  hasWheelchairAccess: boolean;
  type: WireBus["Type"];
  /** From 0 to 1: how full the bus gets halfway along. */
  popularity: number;
}

/** Rarer services, and those that rest in some period, run this often, so that there is always a bus to watch. */
export const LONGEST_HEADWAY = 15 * MINUTE;

const HEADWAY_JITTER = 0.2;
const PACE_SPREAD = 0.025;
const UNTRACKED_SHARE = 0.04;
const INACCESSIBLE_SHARE = 0.04;
const SHORT_TRIP = { share: 0.05, fewestCalls: 30, reach: 0.7 };

/** A service keeps to one mix of buses. */
const FLEETS: Trip["type"][][] = [
  ["DD", "DD", "DD", "SD"],
  ["DD", "SD"],
  ["SD", "SD", "DD"],
  ["SD", "DD", "BD"],
];

/** Every trip that is on the road at some time from `from` to `until`, in order of departure. */
export function tripsBetween(course: Course, from: Instant, until: Instant): Trip[] {
  const longestRun = itemAt(course.calls, -1).arrives * (1 + PACE_SPREAD);
  const trips: Trip[] = [];
  for (let hour = Math.floor((from - longestRun) / HOUR); hour * HOUR <= until; hour++) {
    trips.push(...tripsOfHour(course, hour));
  }
  return trips.filter((trip) => trip.departs <= until && timeOn(trip, itemAt(trip.calls, -1).arrives) > from);
}

/** When a trip gets to where a bus at the usual pace is after `elapsed`. */
export function timeOn(trip: Trip, elapsed: number): Instant {
  return trip.departs + elapsed * trip.pace;
}

function tripsOfHour({ service, route, calls }: Course, hour: number): Trip[] {
  const count = Math.round(HOUR / headwayAt(route.frequencies, hour * HOUR));
  const fleet = seededRandom(service.serviceNo).pick(FLEETS);
  const canEndEarly = route.loopVia === null && calls.length >= SHORT_TRIP.fewestCalls;

  return Array.from({ length: count }, (_, turn) => {
    const id = `${service.serviceNo}/${route.direction}/${hour}/${turn}`;
    const random = seededRandom(id);
    const endsEarly = random.chance(SHORT_TRIP.share) && canEndEarly;
    return {
      id,
      departs: (hour + (turn + 0.5 + random.between(-HEADWAY_JITTER, HEADWAY_JITTER)) / count) * HOUR,
      pace: random.between(1 - PACE_SPREAD, 1 + PACE_SPREAD),
      calls: endsEarly ? calls.slice(0, Math.round(calls.length * SHORT_TRIP.reach)) : calls,
      isTracked: !random.chance(UNTRACKED_SHARE),
      hasWheelchairAccess: !random.chance(INACCESSIBLE_SHARE),
      type: random.pick(fleet),
      popularity: random.between(0, 1),
    };
  });
}

function headwayAt(frequencies: Frequencies, instant: Instant): number {
  const headway = frequencies[periodAt(instant)];
  return headway ? Math.min(((headway.min + headway.max) / 2) * MINUTE, LONGEST_HEADWAY) : LONGEST_HEADWAY;
}

/** To the nearest whole hour, since trips are laid out an hour at a time. */
function periodAt(instant: Instant): Period {
  const hour = singaporeWallClock(instant).getUTCHours();
  if (hour < 6 || hour >= 19) return "night";
  if (hour < 9) return "morningPeak";
  return hour < 17 ? "daytime" : "eveningPeak";
}
