import type { Bounds, LatLon } from "../geo";

/** Zoom is the slippy-map kind: the world is 256 × 2^zoom points wide. */
export interface Camera {
  centre: LatLon;
  zoom: number;
}

/** `centre` is the middle of the map less its padding; `bounds` is all that it shows. */
export interface Viewport extends Camera {
  bounds: Bounds;
}

/** In points: the edges of the map that other views cover. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}
