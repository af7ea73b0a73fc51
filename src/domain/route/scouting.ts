import { ARRIVALS_SHOWN } from "../arrivals/timing";
import type { Bounds } from "../geo";
import { MINUTE } from "../time";
import type { Report } from "./report";
import { freshReports, type Survey } from "./survey";
import { callAt, mayCross, type Track, type TrackCall } from "./track";

/** Until an answer has shown the real one. */
const USUAL_HEADWAY = 10 * MINUTE;
/** So little road just behind a bus is not worth a request of its own. */
const BLIND_SPOT = 2.5 * MINUTE;
/** Six answers are sure to find this many buses, wherever the focus stop is. */
const BUSES_WITHIN_REACH = 15;

/** The road from one call to the next. Its buses are listed by `to`. */
export interface Hop {
  from: TrackCall;
  to: TrackCall;
}

/** The hops that cross `bounds`, less the final one, whose buses no stop lists. */
export function hopsWithin(track: Track, bounds: Bounds): Hop[] {
  return track.calls
    .slice(1, -1)
    .map((to) => ({ from: callAt(track, to.sequence - 1), to }))
    .filter(({ from, to }) =>
      track.points
        .slice(from.shapeIndex, to.shapeIndex + 1)
        .some((point, index, points) => mayCross(points[index - 1] ?? point, point, bounds)),
    );
}

export interface Search {
  hops: readonly Hop[];
  focus: TrackCall;
  /** The answers that need no renewing yet. */
  reports: readonly Report[];
  requestsLeft: number;
}

/**
 * The next stop worth asking. An answer looks back along the route as far as its third bus, so the
 * search starts at the far end of what the requests left can cover, and each answer says where to ask next.
 */
export function nextScout(survey: Survey, { hops, focus, reports, requestsLeft }: Search): string | null {
  const remoteness = ({ to }: Hop): number => Math.abs(to.runTime - focus.runTime);
  let reach = requestsLeft * ARRIVALS_SHOWN * headwayOf(survey);
  let furthest: TrackCall | null = null;
  for (const hop of unseen(hops, reports).sort((left, right) => remoteness(left) - remoteness(right))) {
    if (reach <= 0) break;
    reach -= runTimeOver([hop]);
    if (!furthest || hop.to.sequence > furthest.sequence) furthest = hop.to;
  }
  return furthest && furthest.stop.code;
}

/** Whether these hops hold more buses than the requests allowed can find. */
export function hasMoreBuses(survey: Survey, hops: readonly Hop[]): boolean {
  const busesOver = (some: readonly Hop[]): number => runTimeOver(some) / headwayOf(survey);
  const isBusy = survey.buses.length > 0 && busesOver(hops) > BUSES_WITHIN_REACH;
  return isBusy && busesOver(unseen(hops, freshReports(survey))) >= 0.5;
}

function unseen(hops: readonly Hop[], reports: readonly Report[]): Hop[] {
  const stretches = reports.flatMap((report) => report.stretches);
  const isSeen = (hop: Hop): boolean =>
    stretches.some(
      ({ from, call }) =>
        call === hop.to ||
        (call.sequence > hop.to.sequence && from <= Math.min(hop.to.runTime, hop.from.runTime + BLIND_SPOT)),
    );
  return hops.filter((hop) => !isSeen(hop));
}

function headwayOf(survey: Survey): number {
  const headways = freshReports(survey).flatMap((report) => report.headways);
  return headways.length > 0 ? Math.max(MINUTE, sum(headways) / headways.length) : USUAL_HEADWAY;
}

function runTimeOver(hops: readonly Hop[]): number {
  return sum(hops.map(({ from, to }) => to.runTime - from.runTime));
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
