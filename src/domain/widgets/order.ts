import * as z from "zod/mini";
import type { Favourite } from "../favourites/favourite";
import { disposableFormat } from "./disposableFormat";

/** The favourites' ids, nearest first, as Glance last had them. Empty while Glance keeps the rider's own order. */
export const ORDER_FORMAT = disposableFormat("tiba.widgets.order", z.array(z.string()), []);

/** Favourites made since `ids` were noted go last. */
export function inRememberedOrder(favourites: readonly Favourite[], ids: readonly string[]): Favourite[] {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = ({ id }: Favourite): number => places.get(id) ?? ids.length;
  return [...favourites].sort((left, right) => placeOf(left) - placeOf(right) || left.manualOrder - right.manualOrder);
}
