import { type LatLon, SERVICE_AREA } from "@/domain/geo";
import { type Point, project, TILE_POINTS } from "@/domain/map/mercator";
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type TileAddress, tilePath } from "@/domain/map/tile";
import { pointsPerMetre } from "./geometry";

export type PackDepth = "overview" | "full";

export const DEEPEST_ZOOM: Record<PackDepth, number> = { overview: 13, full: MAX_TILE_ZOOM };

/** A little over the 600 m that is promised. */
const STOP_REACH_METRES = 605;

/** Zoomed out this far, a tall screen sees well beyond Singapore. Closer in, parent tiles fill the margins. */
const WIDE_MARGIN_MAX_ZOOM = 10;

/**
 * The tiles that a pack holds, shallowest first. Only zoom 16 is kept to the stops' surroundings: Android looks just
 * three levels up for a missing tile, so zoom 18 needs zoom 15 everywhere.
 */
export function packCoverage(stops: readonly LatLon[], depth: PackDepth): TileAddress[] {
  const zooms = range(MIN_TILE_ZOOM, DEEPEST_ZOOM[depth]);
  return zooms.flatMap((zoom) => (zoom < MAX_TILE_ZOOM ? tilesOverServiceArea(zoom) : tilesNear(stops, zoom)));
}

function tilesOverServiceArea(zoom: number): TileAddress[] {
  const { south, west, north, east } = SERVICE_AREA;
  const margin = TILE_POINTS * (zoom <= WIDE_MARGIN_MAX_ZOOM ? 2 : 0.5);
  return tilesOver(project({ lat: north, lon: west }, zoom), project({ lat: south, lon: east }, zoom), margin, zoom);
}

function tilesNear(stops: readonly LatLon[], zoom: number): TileAddress[] {
  const reach = STOP_REACH_METRES * pointsPerMetre(zoom);
  const tiles = stops.flatMap((stop) => {
    const point = project(stop, zoom);
    return tilesOver(point, point, reach, zoom).filter((tile) => distanceToTile(point, tile) <= reach);
  });
  return [...new Map(tiles.map((tile) => [tilePath(tile), tile])).values()];
}

function tilesOver(topLeft: Point, bottomRight: Point, margin: number, z: number): TileAddress[] {
  const span = (from: number, to: number): number[] =>
    range(Math.floor((from - margin) / TILE_POINTS), Math.floor((to + margin) / TILE_POINTS));
  return span(topLeft.x, bottomRight.x).flatMap((x) => span(topLeft.y, bottomRight.y).map((y) => ({ z, x, y })));
}

function distanceToTile(point: Point, tile: TileAddress): number {
  const gap = (position: number, cell: number): number =>
    Math.max(0, cell * TILE_POINTS - position, position - (cell + 1) * TILE_POINTS);
  return Math.hypot(gap(point.x, tile.x), gap(point.y, tile.y));
}

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}
