import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Favourite } from "@/domain/favourites/favourite";

const initialState: Favourite[] = [];

/** Holds only what has reached storage, so that Glance never shows a favourite that a restart would lose. */
export const favouritesSlice = createSlice({
  name: "favourites",
  initialState,
  reducers: {
    favouritesSaved: (_, { payload }: PayloadAction<Favourite[]>) => payload,
  },
});

export const { favouritesSaved } = favouritesSlice.actions;
