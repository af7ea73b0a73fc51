import type { Arrival } from "../arrivals/arrival";
import { ARRIVALS_SHOWN } from "../arrivals/timing";
import type { Answer } from "../feed/feed";
import { type Instant, MINUTE } from "../time";
import { boardRowOf, visitOf } from "./focusRow";
import { least } from "./least";
import { passesNear, type Progress, type Track, type TrackCall } from "./track";

/** Further from the line than this, a bus is on a diversion or still on its last trip. */
const FURTHEST_OFFSET_METRES = 200;
/** LTA goes on listing a bus for a little while after it has left. */
const FURTHEST_OVERSHOOT_METRES = 400;

/** How far out a position and a time to go usually are. They weigh one against the other. */
const POSITION_ERROR_METRES = 15;
const TIME_ERROR = { fixed: MINUTE, share: 0.2 };

/** One bus in one answer, placed on the line. */
export interface Sighting extends Progress {
  arrival: Arrival;
  /** The call that `arrival` times. */
  call: TrackCall;
  seenAt: Instant;
}

/** The run times between which an answer lists every bus. It ends at a call. */
export interface Stretch {
  from: number;
  call: TrackCall;
}

/** What one stop's answer tells of a route. */
export interface Report {
  stopCode: string;
  fetchedAt: Instant;
  sightings: Sighting[];
  /** One for each visit to the stop. */
  stretches: Stretch[];
  /** The milliseconds between one bus and the next. */
  headways: number[];
}

export function readReport(track: Track, stopCode: string, { value, fetchedAt }: Answer<Arrival[]>): Report {
  const report: Report = { stopCode, fetchedAt, sightings: [], stretches: [], headways: [] };
  const row = boardRowOf(track, stopCode, value);
  if (!row) return report;

  // An answer with a slot to spare has left no bus out.
  const lastListed = row.arrivals[ARRIVALS_SHOWN - 1];
  const horizon = lastListed ? lastListed.estimatedAt - fetchedAt : Infinity;

  for (const call of track.calls.slice(0, -1).filter(({ stop }) => stop.code === stopCode)) {
    const buses = row.arrivals.filter((bus) => visitOf(bus, row) === call.visit);
    const sightings = buses.flatMap((bus) => sight(track, call, bus, fetchedAt) ?? []);
    const from = sightings.find(({ arrival }) => arrival === lastListed)?.runTime ?? call.runTime - horizon;
    report.sightings.push(...sightings);
    report.stretches.push({ from, call });
    buses.forEach((bus, index) => {
      const ahead = buses[index - 1];
      if (ahead) report.headways.push(bus.estimatedAt - ahead.estimatedAt);
    });
  }
  return report;
}

/** Where the line goes past a bus more than once, the time that the bus has to go tells which pass it is on. */
function sight(track: Track, call: TrackCall, arrival: Arrival, seenAt: Instant): Sighting | null {
  if (!arrival.position) return null;
  const timeToGo = Math.max(0, arrival.estimatedAt - seenAt);
  const timeError = TIME_ERROR.fixed + TIME_ERROR.share * timeToGo;
  const passes = passesNear(track, arrival.position, FURTHEST_OFFSET_METRES);
  const pass = least(
    passes.filter(({ metres }) => metres <= call.metres + FURTHEST_OVERSHOOT_METRES),
    ({ offsetMetres, runTime }) =>
      offsetMetres / POSITION_ERROR_METRES + Math.abs(call.runTime - runTime - timeToGo) / timeError,
  );
  return pass ? { metres: pass.metres, runTime: pass.runTime, arrival, call, seenAt } : null;
}
