import { moveItem } from "../collections";
import type { BusStop } from "../network";
import { type Favourite, orderFavourites } from "./favourite";

export type FavouritesChange = (favourites: readonly Favourite[]) => Favourite[];

/** Adds or replaces a favourite, at its place in the manual order. */
export function putFavourite(favourite: Favourite): FavouritesChange {
  return (favourites) => {
    const others = removeFavourite(favourite.id)(favourites);
    others.splice(favourite.manualOrder, 0, favourite);
    return renumbered(others);
  };
}

export function removeFavourite(id: string): FavouritesChange {
  return (favourites) => renumbered(orderFavourites(favourites, null).filter((favourite) => favourite.id !== id));
}

export function moveFavourite(id: string, to: number): FavouritesChange {
  return (favourites) => {
    const ordered = orderFavourites(favourites, null);
    const from = ordered.findIndex((favourite) => favourite.id === id);
    return renumbered(from < 0 ? ordered : moveItem(ordered, from, to));
  };
}

/** The same favourite unless its stop has been renamed or moved. One whose stop is gone keeps what it has. */
export function withCurrentStop(favourite: Favourite, stop: BusStop | undefined): Favourite {
  const { stopName, stopPosition } = favourite;
  if (!stop || (stop.name === stopName && stop.lat === stopPosition.lat && stop.lon === stopPosition.lon)) {
    return favourite;
  }
  return { ...favourite, stopName: stop.name, stopPosition: { lat: stop.lat, lon: stop.lon } };
}

export function renumbered(favourites: readonly Favourite[]): Favourite[] {
  return favourites.map((favourite, manualOrder) =>
    favourite.manualOrder === manualOrder ? favourite : { ...favourite, manualOrder },
  );
}
