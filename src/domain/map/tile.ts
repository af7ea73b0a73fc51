import type { LatLon } from "../geo";
import { project, TILE_POINTS } from "./mercator";

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const MIN_TILE_ZOOM = 9;
export const MAX_TILE_ZOOM = 16;

/** The side of a drawn tile: twice its size on screen, so that it is sharp on a 2x display. */
export const DRAWN_TILE_PIXELS = 512;

export function tileAt(place: LatLon, z: number): TileAddress {
  const { x, y } = project(place, z);
  return { z, x: Math.floor(x / TILE_POINTS), y: Math.floor(y / TILE_POINTS) };
}

export function tilePath({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** A tile that contains another, which is one cell of it when it is cut into `scale` columns and rows. */
export interface CoveringTile {
  address: TileAddress;
  scale: number;
  column: number;
  row: number;
}

/** The tile itself, then its parent, and so on out to the whole-island view. */
export function coveringTiles({ z, x, y }: TileAddress): CoveringTile[] {
  return Array.from({ length: z - MIN_TILE_ZOOM + 1 }, (_, levels) => {
    const scale = 2 ** levels;
    return { address: { z: z - levels, x: x >> levels, y: y >> levels }, scale, column: x % scale, row: y % scale };
  });
}
