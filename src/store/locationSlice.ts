import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { nextSortOrigin } from "@/domain/favourites/favourite";
import type { LatLon } from "@/domain/geo";

export interface RiderLocation {
  status: "unasked" | "searching" | "found" | "denied";
  position: LatLon | null;
  /** Follows `position` in steps of over 100 m. Order lists by this, so that they hold still. */
  sortOrigin: LatLon | null;
}

const initialState: RiderLocation = { status: "unasked", position: null, sortOrigin: null };

export const locationSlice = createSlice({
  name: "location",
  initialState,
  reducers: {
    locationWanted(location) {
      if (location.status === "unasked") location.status = "searching";
    },
    positionFound(location, { payload }: PayloadAction<LatLon>) {
      location.status = "found";
      location.position = payload;
      location.sortOrigin = nextSortOrigin(location.sortOrigin, payload);
    },
    locationDenied: (): RiderLocation => ({ ...initialState, status: "denied" }),
  },
});

export const { locationWanted, positionFound, locationDenied } = locationSlice.actions;
