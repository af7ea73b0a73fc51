import type { Bounds } from "@/domain/geo";
import { type Point, project, TILE_POINTS } from "@/domain/map/mercator";

export type Path = readonly Point[];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const EQUATOR_METRES = 40_075_017;

/** Singapore is near enough to the equator for one scale to serve. */
export function pointsPerMetre(zoom: number): number {
  return (TILE_POINTS * 2 ** zoom) / EQUATOR_METRES;
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function scalePoint({ x, y }: Point, scale: number): Point {
  return { x: x * scale, y: y * scale };
}

export function boxAround(paths: readonly Path[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const path of paths) {
    for (const { x, y } of path) {
      box.left = Math.min(box.left, x);
      box.top = Math.min(box.top, y);
      box.right = Math.max(box.right, x);
      box.bottom = Math.max(box.bottom, y);
    }
  }
  return box;
}

export function boxOfBounds({ south, west, north, east }: Bounds, zoom: number): Box {
  return boxAround([[project({ lat: north, lon: west }, zoom), project({ lat: south, lon: east }, zoom)]]);
}

export function boxCentredOn({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function centreOf({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Each point paired with the next. */
export function segmentsOf(path: Path): [Point, Point][] {
  return path.slice(1).map((to, index) => [path[index] ?? to, to]);
}

/** Points at even steps along a path, from its start. */
export function resample(path: Path, step: number): Point[] {
  const points: Point[] = [];
  let along = 0;
  for (const [from, to] of segmentsOf(path)) {
    const length = distance(from, to);
    for (; along < length; along += step) {
      points.push({ x: from.x + ((to.x - from.x) * along) / length, y: from.y + ((to.y - from.y) * along) / length });
    }
    along -= length;
  }
  return points;
}

export function ringArea(ring: Path): number {
  return Math.abs(segmentsOf(ring).reduce((sum, [from, to]) => sum + (to.x - from.x) * (to.y + from.y), 0)) / 2;
}

export function ringContains(ring: Path, { x, y }: Point): boolean {
  const crossings = segmentsOf(ring).filter(
    ([from, to]) => from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y),
  );
  return crossings.length % 2 === 1;
}
