import { type LatLon, metresBetween } from "../geo";
import type { Direction } from "../network";
import { isSameService } from "../serviceNumber";
import { least } from "./least";
import { callAt, type Track, type TrackCall } from "./track";

/** The call whose timings the route screen shows. */
export interface Focus {
  track: Track;
  call: TrackCall;
}

export interface Opening {
  stopCode?: string;
  /** Decides only where both directions take passengers at the stop. */
  direction?: Direction;
  /** For when the service does not call at `stopCode`. */
  near: LatLon | null;
}

/** The stop's first call at which riders board; or else the nearest stop, or else the first. */
export function openingFocus(tracks: readonly Track[], { stopCode, direction, near }: Opening): Focus | undefined {
  const everyCall = tracks.flatMap((track) => track.calls.map((call) => ({ track, call })));
  const origin =
    everyCall.find(({ call }) => call.stop.code === stopCode) ??
    (near && least(everyCall, ({ call }) => metresBetween(call.stop, near)));
  if (!origin) return everyCall[0];
  const boarding = everyCall.filter(
    ({ track, call }) => call.stop.code === origin.call.stop.code && call !== track.last,
  );
  return boarding.find(({ track }) => track.route.direction === direction) ?? boarding[0] ?? origin;
}

export function nearestFocus(track: Track, place: LatLon): Focus {
  return { track, call: least(track.calls, ({ stop }) => metresBetween(stop, place)) ?? track.first };
}

/** The stop whose answer holds the buses nearing the focus. LTA lists none at a route's final stop. */
export function watchedStopCode({ track, call }: Focus): string {
  return callAt(track, Math.min(call.sequence, track.last.sequence - 1)).stop.code;
}

export interface Neighbours {
  previous: string;
  next: string;
}

/** The services either side of one in a stop's list, wrapping round. Null where it has the stop to itself. */
export function neighboursOf(serviceNo: string, serviceNos: readonly string[]): Neighbours | null {
  const index = serviceNos.findIndex((other) => isSameService(other, serviceNo));
  const others = [...serviceNos.slice(index + 1), ...serviceNos.slice(0, Math.max(0, index))];
  const [next] = others;
  return next === undefined ? null : { next, previous: others.at(-1) ?? next };
}
