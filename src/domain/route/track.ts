import { type Bounds, closestFraction, type LatLon, metresBetween, pointBetween } from "../geo";
import type { Route, RouteCall, ServiceDetails } from "../network";
import { decodePolyline } from "../polyline";
import { SECOND } from "../time";

/** A bus's usual speed, stops and lights included. The rest of a long hop is taken to be expressway. */
const STREET_METRES_PER_SECOND = 5.2;
const EXPRESSWAY_METRES_PER_SECOND = 14;
const LONGEST_STREET_HOP_METRES = 750;

const METRES_PER_DEGREE = 111_000;

/** A place on a route, measured from its start. */
export interface Progress {
  metres: number;
  /** The milliseconds that a bus usually takes to get there. */
  runTime: number;
}

export interface TrackCall extends RouteCall, Progress {
  /** Which call at this stop on the trip, from 1. */
  visit: number;
}

interface TrackPoint extends LatLon, Progress {}

/** One direction of a service, measured so that buses can be placed along it. */
export interface Track {
  service: ServiceDetails;
  route: Route;
  points: TrackPoint[];
  calls: TrackCall[];
  first: TrackCall;
  last: TrackCall;
}

export function trackOf(service: ServiceDetails, route: Route): Track {
  const points: TrackPoint[] = [];
  for (const { lat, lon } of decodePolyline(route.shape)) {
    const previous = points.at(-1);
    const metres = previous ? previous.metres + metresBetween(previous, { lat, lon }) : 0;
    points.push({ lat, lon, metres, runTime: 0 });
  }

  const calls: TrackCall[] = [];
  for (const call of route.calls) {
    timeHop(points.slice(calls.at(-1)?.shapeIndex ?? 0, call.shapeIndex + 1));
    const { metres = 0, runTime = 0 } = points[call.shapeIndex] ?? {};
    const visit = calls.filter(({ stop }) => stop.code === call.stop.code).length + 1;
    calls.push({ ...call, metres, runTime, visit });
  }

  const [first] = calls;
  if (!first) throw new Error(`Service ${service.serviceNo} has a route with no stops.`);
  return { service, route, points, calls, first, last: calls.at(-1) ?? first };
}

/** Fills in the run times of the points from one stop to the next. */
function timeHop([start, ...rest]: TrackPoint[]): void {
  if (!start) return;
  const length = (rest.at(-1) ?? start).metres - start.metres;
  const streetShare = Math.min(1, LONGEST_STREET_HOP_METRES / length);
  const pace = streetShare / STREET_METRES_PER_SECOND + (1 - streetShare) / EXPRESSWAY_METRES_PER_SECOND;
  for (const point of rest) point.runTime = start.runTime + (point.metres - start.metres) * pace * SECOND;
}

export function callAt(track: Track, sequence: number): TrackCall {
  return track.calls[sequence - 1] ?? (sequence < 1 ? track.first : track.last);
}

/** A bus this near a stop is standing at it. */
export const STOP_REACH_METRES = 30;

/** The last call that a bus this far along has reached. */
export function callReached(track: Track, metres: number): TrackCall {
  const next = track.calls.find((call) => call.metres > metres + STOP_REACH_METRES);
  return next ? callAt(track, next.sequence - 1) : track.last;
}

export function positionAt({ points, first, last }: Track, metres: number): LatLon {
  const index = points.findIndex((point) => point.metres > metres);
  const [from, to] = [points[index - 1], points[index]];
  if (!to) return points.at(-1) ?? last.stop;
  if (!from) return points[0] ?? first.stop;
  return pointBetween(from, to, (metres - from.metres) / (to.metres - from.metres));
}

export interface Pass extends Progress {
  offsetMetres: number;
}

/** The closest spot of each segment that comes near a place. A route may go past it several times. */
export function passesNear({ points }: Track, place: LatLon, withinMetres: number): Pass[] {
  const reach = withinMetres / METRES_PER_DEGREE;
  const box = { south: place.lat - reach, west: place.lon - reach, north: place.lat + reach, east: place.lon + reach };
  const passes: Pass[] = [];
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    if (!mayCross(from, to, box)) return;
    const fraction = closestFraction(place, from, to);
    const offsetMetres = metresBetween(place, pointBetween(from, to, fraction));
    if (offsetMetres > withinMetres) return;
    passes.push({
      offsetMetres,
      metres: from.metres + (to.metres - from.metres) * fraction,
      runTime: from.runTime + (to.runTime - from.runTime) * fraction,
    });
  });
  return passes;
}

/** Whether the box around a segment overlaps `bounds`. */
export function mayCross(from: LatLon, to: LatLon, { south, west, north, east }: Bounds): boolean {
  const overlapsUpright = Math.max(from.lat, to.lat) >= south && Math.min(from.lat, to.lat) <= north;
  return overlapsUpright && Math.max(from.lon, to.lon) >= west && Math.min(from.lon, to.lon) <= east;
}
