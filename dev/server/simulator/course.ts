import { metresBetween, pointBetween, type LatLon } from "@/domain/geo";
import type { Route, Service } from "@/domain/network";
import { decodePolyline } from "@/domain/polyline";
import { SECOND } from "@/domain/time";
import { itemAt, pairs, runningTotals } from "../../sample/lists";

/** One call, timed in milliseconds from the start of a trip at the usual pace. */
export interface TimedCall {
  stopCode: string;
  metres: number;
  arrives: number;
  leaves: number;
}

/** A route, measured and timed for buses to run on. */
export interface Course {
  service: Service;
  route: Route;
  points: LatLon[];
  /** How far along the shape each point is. */
  pointMetres: number[];
  calls: TimedCall[];
}

const DWELL = 20 * SECOND;
const STREET_METRES_PER_SECOND = 7;
const EXPRESSWAY_METRES_PER_SECOND = 15;
/** A bus that goes further than this between stops is taken to be on an expressway for the rest. */
const LONGEST_STREET_HOP_METRES = 900;

export function courseOf(service: Service, route: Route): Course {
  const points = decodePolyline(route.shape);
  const pointMetres = runningTotals(pairs(points).map(([from, to]) => metresBetween(from, to)));
  const callMetres = route.calls.map((call) => itemAt(pointMetres, call.shapeIndex));
  const departures = runningTotals(pairs(callMetres).map(([from, to]) => drivingTime(to - from) + DWELL));
  const calls = route.calls.map(({ stop }, index) => {
    const leaves = itemAt(departures, index);
    return { stopCode: stop.code, metres: itemAt(callMetres, index), arrives: Math.max(0, leaves - DWELL), leaves };
  });
  return { service, route, points, pointMetres, calls };
}

function drivingTime(metres: number): number {
  const onStreets = Math.min(metres, LONGEST_STREET_HOP_METRES);
  return (onStreets / STREET_METRES_PER_SECOND + (metres - onStreets) / EXPRESSWAY_METRES_PER_SECOND) * SECOND;
}

/** How far a bus at the usual pace has gone, `elapsed` after it set out. */
export function metresAfter({ calls }: Course, elapsed: number): number {
  const index = calls.findLastIndex((call) => call.arrives <= elapsed);
  const from = itemAt(calls, index);
  const to = calls[index + 1];
  if (!to || elapsed <= from.leaves) return from.metres;
  return from.metres + ((to.metres - from.metres) * (elapsed - from.leaves)) / (to.arrives - from.leaves);
}

export function positionAt({ points, pointMetres }: Course, metres: number): LatLon {
  const next = pointMetres.findIndex((along) => along > metres);
  if (next < 0) return itemAt(points, -1);
  const start = itemAt(pointMetres, next - 1);
  const fraction = (metres - start) / (itemAt(pointMetres, next) - start);
  return pointBetween(itemAt(points, next - 1), itemAt(points, next), fraction);
}
