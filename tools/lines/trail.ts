import type { LatLon } from "@/domain/geo";
import type { Edge } from "./roadGraph";

/** One way of getting from a route's first stop to `stop`. */
export interface Trail {
  stop: LatLon;
  /** Where the bus calls; null for a stop with no road near it. */
  edge: Edge | null;
  /** The edges taken since the last stop, ending with `edge`. Null at the first stop and after a straight join. */
  path: Edge[] | null;
  cost: number;
  previous: Trail | null;
}

/** A little inside the 150 m that a route is held to, as shapes are rounded afterwards. */
export const STOP_REACH_METRES = 145;

/** Trails that cost this much more than the best are dropped. */
export const BEAM = 150;

/** The trails worth going on with, cheapest first and one to an edge. */
export function bestTrails(trails: readonly Trail[]): Trail[] {
  const sorted = [...trails].sort((left, right) => left.cost - right.cost);
  return sorted
    .filter(({ cost }) => cost <= (sorted[0]?.cost ?? 0) + BEAM)
    .filter(({ edge }, index, kept) => kept.findIndex((other) => other.edge === edge) === index);
}
