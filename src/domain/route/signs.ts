import { isWithin, type LatLon } from "../geo";
import type { Viewport } from "../map/camera";
import { type Point, project } from "../map/mercator";
import { least } from "./least";
import { callAt, positionAt, type Track, type TrackCall } from "./track";

/** In points. Stops closer than this are thinned out, so that each can be tapped. */
export const STOP_SPACING = 28;
const ARROW_SPACING = 72;
const ARROW_CLEARANCE = 13;
const TAP_REACH = 26;

/** With the buses and incidents, these keep a phone's map within about 150 markers. */
const MOST_STOPS = 80;
const MOST_ARROWS = 30;

/** An arrow points along this much of the line either side of it. */
const ARROW_BASE_POINTS = 3;
const EQUATOR_METRES_PER_POINT = 156_543;

export interface Arrow {
  metres: number;
  position: LatLon;
  /** Clockwise from pointing east. */
  degrees: number;
}

export interface Signs {
  stops: TrackCall[];
  arrows: Arrow[];
}

/** The stops between a route's ends, and the direction arrows, that a map has room for. */
export function signsIn(track: Track, { zoom, bounds }: Viewport): Signs {
  const stopSpots = [track.first, track.last].map(({ stop }) => project(stop, zoom));
  const stops = track.calls
    .slice(1, -1)
    .filter((call) => claim(stopSpots, project(spotOf(track, call), zoom), STOP_SPACING))
    .filter((call) => isWithin(spotOf(track, call), bounds));

  const metresPerPoint = EQUATOR_METRES_PER_POINT / 2 ** zoom;
  const arrowSpots: Point[] = [];
  const arrows = arrowPlaces(track, ARROW_SPACING * metresPerPoint)
    .map((metres) => ({ metres, position: positionAt(track, metres) }))
    .filter(({ position }) => isWithin(position, bounds))
    .filter(({ position }) => isClear(stopSpots, project(position, zoom), ARROW_CLEARANCE))
    .filter(({ position }) => claim(arrowSpots, project(position, zoom), ARROW_SPACING * 0.7))
    .map((arrow) => ({ ...arrow, degrees: headingAt(track, arrow.metres, ARROW_BASE_POINTS * metresPerPoint) }));

  return { stops: stops.slice(0, MOST_STOPS), arrows: arrows.slice(0, MOST_ARROWS) };
}

/** A stop is drawn on the line, not at the kerb. */
export function spotOf(track: Track, call: TrackCall): LatLon {
  return track.points[call.shapeIndex] ?? call.stop;
}

/** The stop that a tap near the line was meant for, even one that has been thinned out. */
export function callTapped(track: Track, tap: LatLon, zoom: number): TrackCall | undefined {
  const gapTo = (call: TrackCall): number => gap(project(spotOf(track, call), zoom), project(tap, zoom));
  const withinReach = track.calls.filter((call) => gapTo(call) <= TAP_REACH);
  return least(withinReach, gapTo);
}

/** Midway along a short hop, and at even steps along a long one. */
function arrowPlaces(track: Track, stepMetres: number): number[] {
  return track.calls.slice(1).flatMap(({ sequence, metres }) => {
    const start = callAt(track, sequence - 1).metres;
    const length = Math.max(1, Math.floor((metres - start) / stepMetres));
    return Array.from({ length }, (_, step) => start + ((metres - start) * (step + 0.5)) / length);
  });
}

function headingAt(track: Track, metres: number, baseMetres: number): number {
  const from = positionAt(track, metres - baseMetres);
  const to = positionAt(track, metres + baseMetres);
  return Math.round((Math.atan2(from.lat - to.lat, to.lon - from.lon) * 180) / Math.PI);
}

/** Takes a spot if it is clear of those already taken. */
function claim(taken: Point[], spot: Point, clearance: number): boolean {
  const isFree = isClear(taken, spot, clearance);
  if (isFree) taken.push(spot);
  return isFree;
}

function isClear(taken: readonly Point[], spot: Point, clearance: number): boolean {
  return taken.every((other) => gap(other, spot) >= clearance);
}

function gap(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
