import { useEffect, useMemo } from "react";
import {
  type FavouritesChange,
  moveFavourite,
  putFavourite,
  removeFavourite,
  withCurrentStop,
} from "@/domain/favourites/changes";
import type { Favourite } from "@/domain/favourites/favourite";
import { saveFavourites } from "@/store/thunks";
import { showToast } from "./toast";
import { useCatalogue } from "./useBusData";
import { useAppDispatch, useAppSelector } from "./useStore";

/** In manual order. */
export function useFavourites(): Favourite[] {
  return useAppSelector((state) => state.favourites);
}

/** Each gives whether the change was stored, and has told the rider if it was not. */
export interface FavouriteActions {
  save: (favourite: Favourite) => Promise<boolean>;
  move: (favourite: Favourite, to: number) => Promise<boolean>;
  remove: (favourite: Favourite) => Promise<boolean>;
}

export function useFavouriteActions(): FavouriteActions {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    async function apply(change: FavouritesChange): Promise<boolean> {
      try {
        await dispatch(saveFavourites(change));
        return true;
      } catch {
        showToast({
          kind: "error",
          message: "Your favourites couldn’t be saved. Check that your phone has free space.",
        });
        return false;
      }
    }

    const save: FavouriteActions["save"] = (favourite) => apply(putFavourite(favourite));
    return {
      save,
      move: (favourite, to) => apply(moveFavourite(favourite.id, to)),
      async remove(favourite) {
        const isRemoved = await apply(removeFavourite(favourite.id));
        const action = { label: "Undo", onPress: (): void => void save(favourite) };
        if (isRemoved) showToast({ kind: "done", message: `Deleted “${favourite.label}”`, action });
        return isRemoved;
      },
    };
  }, [dispatch]);
}

/** Carries a renamed or moved stop into the favourites that hold a copy of it. Called once, at the root. */
export function useFavouriteStopRefresh(): void {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const favourites = useFavourites();
  useEffect(() => {
    const refresh = (favourite: Favourite): Favourite =>
      withCurrentStop(favourite, catalogue?.stopsByCode.get(favourite.stopCode));
    if (favourites.every((favourite) => refresh(favourite) === favourite)) return;
    // The old copy still serves, and the next launch tries again.
    dispatch(saveFavourites((saved) => saved.map(refresh))).catch(() => {});
  }, [catalogue, dispatch, favourites]);
}
