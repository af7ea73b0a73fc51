import type { Arrival } from "../arrivals/arrival";
import { countOf } from "../text";
import type { Focus } from "./focus";
import type { LiveBus } from "./survey";
import { callReached, STOP_REACH_METRES } from "./track";

/** A live bus, as seen from the focus stop. */
export interface RouteBus {
  id: string;
  metres: number;
  /** Timed at the focus stop, unless `timing` is "none". */
  arrival: Arrival;
  /** LTA times only a stop's next three buses. Later ones are reckoned from their time at another stop. */
  timing: "reported" | "reckoned" | "none";
}

export function viewFrom(focus: Focus, buses: readonly LiveBus[]): RouteBus[] {
  return buses.map((bus): RouteBus => {
    const { id, metres, arrival, call, timings } = bus;
    const reported = timings[focus.call.sequence];
    if (!isBoundFor(focus, bus)) return { id, metres, arrival, timing: "none" };
    if (reported) return { id, metres, arrival: reported, timing: "reported" };
    const estimatedAt = arrival.estimatedAt + Math.round(focus.call.runTime - call.runTime);
    return { id, metres, arrival: { ...arrival, estimatedAt }, timing: "reckoned" };
  });
}

/** Nearest first. */
export function nearing(buses: readonly RouteBus[]): RouteBus[] {
  return buses.filter(({ timing }) => timing !== "none").reverse();
}

/** "2 stops away". */
export function describeDistance({ track, call }: Focus, { metres }: RouteBus): string {
  const stops = call.sequence - callReached(track, metres).sequence;
  return stops > 0 ? `${countOf(stops, "stop")} away` : "At this stop";
}

/** Where the first bus of the focus stop's timings is. The final stop has no timings, so it takes the nearest. */
export function describeApproach(focus: Focus, first: Arrival | undefined, buses: readonly RouteBus[]): string | null {
  const { track, call } = focus;
  const bus = nearing(buses).find(({ arrival }) => call === track.last || arrival === first);
  if (bus) return describeDistance(focus, bus);
  if (!first) return null;
  if (call === track.first) return "Starts here";
  return first.position ? null : "Not tracked yet";
}

/** False once it has gone by, or if its trip ends first. */
function isBoundFor({ track, call }: Focus, { metres, arrival }: LiveBus): boolean {
  const endsFirst = track.calls
    .slice(0, call.sequence - 1)
    .some((earlier) => earlier.metres > metres && earlier.stop.code === arrival.destinationCode);
  const isShortTrip = arrival.destinationCode !== track.last.stop.code;
  return metres <= call.metres + STOP_REACH_METRES && !(isShortTrip && endsFirst);
}
