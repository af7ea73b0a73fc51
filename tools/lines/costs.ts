import type { LatLon } from "@/domain/geo";
import type { Edge } from "./roadGraph";
import { alignment, isOnLeft, metresFromSegment } from "./segment";

// What makes one way through a route's stops likelier than another. The unit is a metre of the route's own line.

/** A hop that costs no more than this beyond its length needs no second opinion. */
export const GOOD_FIT = 200;

const OTHER_LINE_FACTOR = 2;
const WRONG_WAY_FACTOR = 3;

/** Leaving one line for another where no bus is known to. */
const TRANSFER = 200;
/** Carrying on from where a part of a line ends. */
const LOOSE_END = 20;
const ABOUT_TURN = 400;

const PER_METRE_FROM_STOP = 2;
/** Metres near the kerb count for more. An interchange's position is too vague to be worth a detour. */
const KERB_METRES = 30;
const PER_METRE_FROM_KERB = 3;
/** Buses keep left. */
const STOP_ON_RIGHT = 80;

/** LTA gives distances to 100 m. */
const DISTANCE_SLACK_METRES = 120;
const PER_METRE_OFF_DISTANCE = 2;

const STRAIGHT_JOIN = 2500;
const PER_METRE_OF_STRAIGHT_JOIN = 4;

export function costPerMetre(edge: Edge, isPreferred: boolean): number {
  return (isPreferred ? 1 : OTHER_LINE_FACTOR) * (edge.isDriven ? 1 : WRONG_WAY_FACTOR);
}

export function leavingCost(edge: Edge): number {
  return edge.onward.length > 0 ? TRANSFER : LOOSE_END;
}

/** Of cutting across from the end of one edge to the end of another. */
export function swerveCost(from: Edge, to: Edge): number {
  const across = { from: from.to, to: to.to };
  return (ABOUT_TURN * (2 - alignment(from, across) - alignment(across, to))) / 2;
}

export function stoppingCost(stop: LatLon, edge: Edge): number {
  const metres = metresFromSegment(stop, edge);
  const gap = metres * PER_METRE_FROM_STOP + Math.min(metres, KERB_METRES) * PER_METRE_FROM_KERB;
  return gap + (isOnLeft(stop, edge) ? 0 : STOP_ON_RIGHT);
}

export function offDistanceCost(metres: number, statedMetres: number): number {
  return Math.max(0, Math.abs(metres - statedMetres) - DISTANCE_SLACK_METRES) * PER_METRE_OFF_DISTANCE;
}

export function straightJoinCost(metres: number, statedMetres: number): number {
  return STRAIGHT_JOIN + metres * PER_METRE_OF_STRAIGHT_JOIN + offDistanceCost(metres, statedMetres);
}
