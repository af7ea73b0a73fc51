import type { LatLon } from "../geo";

/** In points, with y growing downwards. */
export interface Point {
  x: number;
  y: number;
}

/** A tile's side on screen, and so the world's at zoom 0. */
export const TILE_POINTS = 256;

/** Where a place lies on the Web Mercator map of the world at this zoom. */
export function project({ lat, lon }: LatLon, zoom: number): Point {
  const worldSize = TILE_POINTS * 2 ** zoom;
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: (lon / 360 + 0.5) * worldSize, y: (0.5 - northing / (2 * Math.PI)) * worldSize };
}

export function unproject({ x, y }: Point, zoom: number): LatLon {
  const worldSize = TILE_POINTS * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI, lon: (x / worldSize - 0.5) * 360 };
}
