import type { FavouritesChange } from "@/domain/favourites/changes";
import type { Settings } from "@/domain/settings";
import type { StoreOutcome } from "@/services/entitlements/proLicence";
import { favouritesSaved } from "./favouritesSlice";
import { entitlementChecked, type StoreRequest, storeRequestChanged } from "./proSlice";
import { settingsChanged } from "./settingsSlice";
import type { AppThunk } from "./store";

/** Rejects, and changes nothing, if the change cannot be stored. */
export function saveFavourites(change: FavouritesChange): AppThunk<Promise<void>> {
  return async (dispatch, _, { favourites }) => {
    dispatch(favouritesSaved(await favourites.update(change)));
  };
}

/** Takes effect at once, and rejects if it cannot also be stored. */
export function saveSettings(change: Partial<Settings>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { settings }) => {
    dispatch(settingsChanged(change));
    await settings.update(() => getState().settings);
  };
}

export function recheckPro(): AppThunk<Promise<void>> {
  return async (dispatch, _, { licence }) => {
    // The cache first: the grace period must end even if the store never answers.
    dispatch(entitlementChecked(await licence.cached()));
    dispatch(entitlementChecked(await licence.recheck()));
  };
}

/** Gives null, and asks nothing, while an earlier request is still open. */
export function askStore(request: StoreRequest): AppThunk<Promise<StoreOutcome | null>> {
  return async (dispatch, getState, { licence }) => {
    if (getState().pro.pending) return null;
    dispatch(storeRequestChanged(request));
    const outcome = await licence[request]();
    dispatch(entitlementChecked(await licence.cached()));
    dispatch(storeRequestChanged(null));
    return outcome;
  };
}
