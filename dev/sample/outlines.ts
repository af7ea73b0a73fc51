import { contours } from "d3-contour";
import type { Coast } from "./atlas/coast";
import type { Water } from "./atlas/nature";
import { itemAt, leastBy } from "./lists";
import { noiseField } from "./plane/noise";
import { curveThrough, pathThrough, poseOn, ringThrough } from "./plane/path";
import { distance, pointsAt, shifted, type Point } from "./plane/point";
import type { Area } from "./plane/sheet";

const ROUGHNESS = 85;
const SHORE_GRID = 30;
const DEEPEST_INLET = 170;
const RIVER_HALF_WIDTH = { mouth: 42, source: 10 };

const eastwardNoise = noiseField("east", 1400);
const northwardNoise = noiseField("north", 1400);
const inletNoise = noiseField("inlets", 620);

export function naturalLine(sketch: string): Point[] {
  return curveThrough(pointsAt(sketch)).map(roughen);
}

export function naturalArea(sketch: string): Area {
  return [ringThrough(pointsAt(sketch)).map(roughen)];
}

export function landWithin({ shore, quays }: Coast): Area {
  return quays ? [[...naturalLine(shore), ...pointsAt(quays)]] : naturalArea(shore);
}

/** Every outline is pushed about by the same field, so neighbours keep clear of each other. */
function roughen(point: Point): Point {
  return { x: point.x + ROUGHNESS * eastwardNoise(point), y: point.y + ROUGHNESS * northwardNoise(point) };
}

/** A reservoir spreads from its arms, ragged with inlets. */
export function flood({ arms, spread }: Water): Area {
  const spine = arms.flatMap((arm) => curveThrough(pointsAt(arm)));
  const [eastings, northings] = [spine.map(({ x }) => x), spine.map(({ y }) => y)];
  const margin = 2 * spread;
  const southWest = { x: Math.min(...eastings) - margin, y: Math.min(...northings) - margin };
  const northEast = { x: Math.max(...eastings) + margin, y: Math.max(...northings) + margin };

  const pools = areasAboveZero(southWest, northEast, SHORE_GRID, (point) => {
    const fromSpine = spine.reduce((least, other) => Math.min(least, distance(point, other)), Infinity);
    return spread + Math.min(0.7 * spread, DEEPEST_INLET) * inletNoise(point) - fromSpine;
  });
  return leastBy(pools, (pool) => -pool.flat().length).slice(0, 1);
}

/** A river narrows from its mouth, where its line starts. */
export function banksOf(line: Point[]): Area {
  const path = pathThrough(line);
  const { mouth, source } = RIVER_HALF_WIDTH;
  const halfWidthAt = (along: number): number => mouth + ((source - mouth) * along) / path.length;
  const bank = (side: number): Point[] =>
    path.metres.map((along) => shifted(poseOn(path, along), 0, side * halfWidthAt(along)));
  return [[...bank(-1), ...bank(1).reverse()]];
}

/** Where a field is positive between two corners, sampled every `grid` metres. */
export function areasAboveZero(
  southWest: Point,
  northEast: Point,
  grid: number,
  field: (point: Point) => number,
): Area[] {
  const columns = Math.ceil((northEast.x - southWest.x) / grid);
  const rows = Math.ceil((northEast.y - southWest.y) / grid);
  const pointOf = (cell: number[]): Point => ({
    x: southWest.x + itemAt(cell, 0) * grid,
    y: southWest.y + itemAt(cell, 1) * grid,
  });
  const values = Array.from({ length: columns * rows }, (_, index) =>
    field(pointOf([(index % columns) + 0.5, Math.floor(index / columns) + 0.5])),
  );
  const { coordinates } = contours().size([columns, rows]).contour(values, 0);
  return coordinates.map((rings) => rings.map((ring) => ring.slice(1).map(pointOf)));
}
