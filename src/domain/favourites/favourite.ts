import type { RouteEnds } from "../arrivals/direction";
import { type LatLon, metresBetween } from "../geo";
import type { Direction } from "../network";

export const MOST_FAVOURITES = 200;

/** The number of cards visible on the smallest phone. Their arrivals are requested before the first layout. */
export const INITIAL_CARD_COUNT = 3;
export const LONGEST_LABEL = 40;

const RESORT_METRES = 100;

/** Carries the route's ends, so that its buses can be picked out before the bus data has opened. */
export interface ChosenDirection extends RouteEnds {
  serviceNo: string;
  direction: Direction;
}

export interface Favourite {
  id: string;
  label: string;
  stopCode: string;
  /** Copied from the stop, so that a card shows at once and outlives the stop. */
  stopName: string;
  stopPosition: LatLon;
  serviceNos: string[];
  /** Only for services that call here both ways, where the rider chose one. */
  directions: ChosenDirection[];
  manualOrder: number;
  createdAt: string;
}

/** Glance's order: nearest first where the rider's position is known, otherwise as they arranged them. */
export function orderFavourites(favourites: readonly Favourite[], origin: LatLon | null): Favourite[] {
  const metresTo = (favourite: Favourite): number => (origin ? metresBetween(origin, favourite.stopPosition) : 0);
  return [...favourites].sort(
    (left, right) => metresTo(left) - metresTo(right) || left.manualOrder - right.manualOrder,
  );
}

/** Cards hold still until the rider has moved more than 100 m from where they were last sorted. */
export function nextSortOrigin(sortOrigin: LatLon | null, position: LatLon): LatLon {
  return sortOrigin && metresBetween(sortOrigin, position) <= RESORT_METRES ? sortOrigin : position;
}
