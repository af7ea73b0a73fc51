import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { CITY_CENTRE, isWithin, type LatLon, SERVICE_AREA } from "@/domain/geo";
import { locationDenied, positionFound } from "./locationSlice";

/** Where the Map tab is centred, or will be when it is first opened. */
export interface MapFocus {
  centre: LatLon;
  /** What the centre keeps to. Nothing, once the rider has moved the map. */
  keepsTo: "rider" | "stop" | "nothing";
  /** The centre, but for moves to an opened stop: matches ordered from here hold still while a rider tries each. */
  searchOrigin: LatLon;
}

function focusOn({ lat, lon }: LatLon, keepsTo: MapFocus["keepsTo"]): MapFocus {
  return { centre: { lat, lon }, keepsTo, searchOrigin: { lat, lon } };
}

const initialState = focusOn(CITY_CENTRE, "rider");

function follow(position: LatLon | null): MapFocus {
  return position && isWithin(position, SERVICE_AREA) ? focusOn(position, "rider") : initialState;
}

export const mapSlice = createSlice({
  name: "map",
  initialState,
  reducers: {
    mapMoved: (_, { payload }: PayloadAction<LatLon>) => focusOn(payload, "nothing"),
    mapGrabbed(map) {
      map.keepsTo = "nothing";
    },
    stopOpened(map, { payload: { lat, lon } }: PayloadAction<LatLon>) {
      map.centre = { lat, lon };
      map.keepsTo = "stop";
    },
    riderFollowed: (_, { payload }: PayloadAction<LatLon>) => follow(payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(positionFound, (map, { payload }) => (map.keepsTo === "rider" ? follow(payload) : map))
      .addCase(locationDenied, (map) => (map.keepsTo === "rider" ? follow(null) : map)),
});

export const { mapMoved, mapGrabbed, stopOpened, riderFollowed } = mapSlice.actions;
