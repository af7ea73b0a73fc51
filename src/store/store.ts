import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Favourite } from "@/domain/favourites/favourite";
import type { Settings } from "@/domain/settings";
import { FAVOURITES_FORMAT, SETTINGS_FORMAT } from "@/domain/storage/formats";
import { createProLicence, type ProLicence } from "@/services/entitlements/proLicence";
import type { Services } from "@/services/Services";
import { dataUpdateSlice } from "./dataUpdateSlice";
import { deviceSlice } from "./deviceSlice";
import { favouritesSaved, favouritesSlice } from "./favouritesSlice";
import { locationSlice } from "./locationSlice";
import { mapSlice } from "./mapSlice";
import { entitlementChecked, proSlice } from "./proSlice";
import { settingsChanged, settingsSlice } from "./settingsSlice";
import { openRecord, type StoredRecord } from "./storedRecord";

const reducer = combineSlices(
  dataUpdateSlice,
  deviceSlice,
  favouritesSlice,
  locationSlice,
  mapSlice,
  proSlice,
  settingsSlice,
);

/** Where thunks keep what must outlive the app. */
export interface Persistence {
  favourites: StoredRecord<Favourite[]>;
  settings: StoredRecord<Settings>;
  licence: ProLicence;
}

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Persistence, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, AppState, Persistence, UnknownAction>;

/** The store, already holding what the rider saved, so that the first frame has their cards and theme. */
export async function openStore({ storage, entitlements, secrets }: Services): Promise<Store<AppState>> {
  const licence = createProLicence(entitlements, secrets);
  const [favourites, settings, entitlement] = await Promise.all([
    openRecord(storage, FAVOURITES_FORMAT),
    openRecord(storage, SETTINGS_FORMAT),
    licence.cached(),
  ]);
  const extraArgument: Persistence = { favourites, settings, licence };
  const store = configureStore({ reducer, middleware: (defaults) => defaults({ thunk: { extraArgument } }) });
  store.dispatch(favouritesSaved(favourites.opened));
  store.dispatch(settingsChanged(settings.opened));
  store.dispatch(entitlementChecked(entitlement));
  return store;
}
