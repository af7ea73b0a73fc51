import TinyQueue from "tinyqueue";
import type { LatLon } from "@/domain/geo";
import { costPerMetre, leavingCost, offDistanceCost, stoppingCost, swerveCost } from "./costs";
import type { Edge, RoadGraph } from "./roadGraph";
import { flatMetres, passesWithin } from "./segment";
import { BEAM, STOP_REACH_METRES, type Trail } from "./trail";

export interface HopSearch {
  graph: RoadGraph;
  stop: LatLon;
  /** LTA's distance from the stop before. */
  statedMetres: number;
  preferred: ReadonlySet<Edge>;
  /** Whether other edges may be used at all. */
  mayStray: boolean;
  /** The cost of the best way known so far. */
  costToBeat: number;
}

interface Step {
  edge: Edge;
  trail: Trail;
  previous: Step | null;
  metres: number;
  cost: number;
}

interface Move {
  step: Step;
  /** Transfers are many and seldom needed, so they wait in the queue as one entry until their turn comes. */
  isTransfer: boolean;
  leastTotal: number;
}

/** The widest gap between two lines that is bridged. */
const TRANSFER_REACH_METRES = 20;

/** Further than this from both stops, a bus makes only known turns, which keeps it from leaping off a flyover. */
const TRANSFER_ZONE_METRES = 400;

/** Extends trails to the next stop: an A* search from all of them at once. */
export function searchHop(trails: readonly Trail[], search: HopSearch): Trail[] {
  const { stop } = search;
  const queue = new TinyQueue<Move>([], byLeastTotal);
  const visited = new Set<Edge>();
  const arrivals: Trail[] = [];
  let bestCost = search.costToBeat;

  for (const trail of trails) {
    const { edge, cost } = trail;
    if (edge) queue.push(toMove({ edge, trail, previous: null, metres: 0, cost }, stop, false));
  }
  for (let move = queue.pop(); move && move.leastTotal <= bestCost + BEAM; move = queue.pop()) {
    const { step, isTransfer } = move;
    if (!isTransfer && step.previous) {
      if (visited.has(step.edge)) continue;
      visited.add(step.edge);
      const cost = arrivalCost(step, search);
      if (cost <= bestCost + BEAM)
        arrivals.push({ stop, edge: step.edge, path: pathTo(step), cost, previous: step.trail });
      bestCost = Math.min(bestCost, cost);
    }
    if (!isTransfer && mayTransfer(step, search)) queue.push(toMove(step, stop, true));

    for (const edge of isTransfer ? search.graph.edgesNear(step.edge.to, TRANSFER_REACH_METRES) : step.edge.onward) {
      const next = visited.has(edge) ? null : advance(move, edge, search);
      if (next) queue.push(toMove(next, stop, false));
    }
  }
  return arrivals;
}

function advance({ step, isTransfer }: Move, edge: Edge, search: HopSearch): Step | null {
  const isPreferred = search.preferred.has(edge);
  if (edge.to === step.edge.to || !(isPreferred || search.mayStray)) return null;
  const metres = flatMetres(step.edge.to, edge.to);
  const penalty = isTransfer ? leavingCost(step.edge) + swerveCost(step.edge, edge) : 0;
  const cost = step.cost + penalty + metres * costPerMetre(edge, isPreferred);
  return { edge, trail: step.trail, previous: step, metres: step.metres + metres, cost };
}

function mayTransfer({ edge, trail }: Step, { stop, mayStray }: HopSearch): boolean {
  if (edge.onward.length === 0) return true;
  return mayStray && Math.min(flatMetres(edge.to, trail.stop), flatMetres(edge.to, stop)) <= TRANSFER_ZONE_METRES;
}

function arrivalCost({ edge, metres, cost }: Step, { stop, statedMetres }: HopSearch): number {
  if (!passesWithin(STOP_REACH_METRES, stop, edge)) return Infinity;
  return cost + stoppingCost(stop, edge) + offDistanceCost(metres, statedMetres);
}

function toMove(step: Step, stop: LatLon, isTransfer: boolean): Move {
  const toGo = Math.max(0, flatMetres(step.edge.to, stop) - flatMetres(step.edge.from, step.edge.to));
  return { step, isTransfer, leastTotal: step.cost + toGo + (isTransfer ? leavingCost(step.edge) : 0) };
}

function byLeastTotal(left: Move, right: Move): number {
  return left.leastTotal - right.leastTotal;
}

function pathTo(last: Step): Edge[] {
  const path: Edge[] = [];
  for (let step = last; step.previous; step = step.previous) path.push(step.edge);
  return path.reverse();
}
