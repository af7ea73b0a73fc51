import { metresBetween, nearest } from "./geo";
import type { BusStop } from "./network";

const FURTHEST_METRES = 250;

/** The stop across the road. LTA pairs them by name ("Opp Blk 1") or by code (…1 with …9, …2 with …8). */
export function oppositeStop<Stop extends BusStop>(stop: BusStop, stops: readonly Stop[]): Stop | null {
  const pairedName = stop.name.startsWith("Opp ") ? stop.name.slice("Opp ".length) : `Opp ${stop.name}`;
  const pairedCode = `${stop.code.slice(0, 4)}${10 - Number(stop.code.slice(4))}`;
  const nearestWhere = (isPaired: (other: Stop) => boolean): Stop | undefined => {
    const paired = stops.filter(
      (other) => isPaired(other) && other.code !== stop.code && metresBetween(stop, other) <= FURTHEST_METRES,
    );
    return nearest(paired, stop, 1)[0]?.place;
  };
  return (
    nearestWhere((other) => other.code === pairedCode && other.road === stop.road) ??
    nearestWhere((other) => other.name === pairedName) ??
    null
  );
}
