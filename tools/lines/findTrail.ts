import type { LatLon } from "@/domain/geo";
import type { NetworkCall } from "../dataset/normalise";
import { GOOD_FIT, stoppingCost, straightJoinCost } from "./costs";
import type { Edge, RoadGraph } from "./roadGraph";
import { type HopSearch, searchHop } from "./searchHop";
import { flatMetres } from "./segment";
import { bestTrails, STOP_REACH_METRES, type Trail } from "./trail";

export interface Roads {
  graph: RoadGraph;
  /** Under the route's own line. */
  own: ReadonlySet<Edge>;
  /** Where other routes run for kilometres without a stop. A long hop belongs here, and not on the shortest streets. */
  expressways: ReadonlySet<Edge>;
}

export const EXPRESS_HOP_METRES = 3000;

/** The cheapest way through a route's stops, as one trail for each call. */
export function findTrail(calls: readonly NetworkCall[], roads: Roads): Trail[] {
  let trails: Trail[] = [];
  calls.forEach(({ stop, distanceKm }, index) => {
    const previous = calls[index - 1];
    trails = previous
      ? extend(trails, stop, (distanceKm - previous.distanceKm) * 1000, roads)
      : appearAt(stop, roads.graph, null, 0);
  });

  const chosen: Trail[] = [];
  for (let trail = trails[0] ?? null; trail; trail = trail.previous) chosen.unshift(trail);
  return chosen;
}

export function metresDriven({ path }: Trail): number {
  return (path ?? []).reduce((sum, { from, to }) => sum + flatMetres(from, to), 0);
}

/** Tries the route's own line, then every line, and last a straight join. Trails come and go cheapest first. */
function extend(trails: readonly Trail[], stop: LatLon, statedMetres: number, roads: Roads): Trail[] {
  const [cheapest] = trails;
  if (!cheapest) return [];
  const { graph, own, expressways } = roads;
  const straightCost = cheapest.cost + straightJoinCost(flatMetres(cheapest.stop, stop), statedMetres);
  const search: HopSearch = { graph, stop, statedMetres, preferred: own, mayStray: false, costToBeat: straightCost };

  const together = bestTrails(searchHop(trails, search));
  if (isGoodFit(together, cheapest)) return together;

  // Searched together, one trail's short cut can crowd out another's long way round that LTA's distance calls for.
  const onOwnLine = bestTrails(trails.flatMap((trail) => searchHop([trail], search)));
  if (isGoodFit(onOwnLine, cheapest)) return onOwnLine;

  const [best] = onOwnLine;
  const anywhere = searchHop(trails, {
    ...search,
    preferred: !best && statedMetres >= EXPRESS_HOP_METRES ? new Set([...own, ...expressways]) : own,
    mayStray: true,
    costToBeat: Math.min(straightCost, best?.cost ?? Infinity),
  });
  const found = bestTrails([...onOwnLine, ...anywhere]);
  return found.length > 0 ? found : appearAt(stop, graph, cheapest, straightCost);
}

function isGoodFit([best]: readonly Trail[], start: Trail): boolean {
  return best !== undefined && best.cost - start.cost - metresDriven(best) <= GOOD_FIT;
}

/** Every place where a bus could be at a stop that it has not driven to. */
function appearAt(stop: LatLon, graph: RoadGraph, previous: Trail | null, cost: number): Trail[] {
  const edges = graph.edgesNear(stop, STOP_REACH_METRES);
  if (edges.length === 0) return [{ stop, edge: null, path: null, cost, previous }];
  return edges
    .map((edge) => ({ stop, edge, path: null, cost: cost + stoppingCost(stop, edge), previous }))
    .sort((left, right) => left.cost - right.cost);
}
