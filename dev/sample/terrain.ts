import { contours } from "d3-contour";
import { ISLANDS, JOHOR, MAIN_ISLAND } from "./atlas/coast";
import { AIRFIELDS, FORESTS, PARKS, RESERVES, RESERVOIRS, RIVERS, type Water } from "./atlas/nature";
import { itemAt, leastBy } from "./lists";
import { noiseField } from "./plane/noise";
import { curveThrough, pathThrough, poseOn, ringThrough } from "./plane/path";
import { distance, pointsAt, shifted, type Point } from "./plane/point";
import { maskOf, type Area } from "./plane/sheet";

export interface NamedArea {
  name: string;
  area: Area;
}

/** The atlas's sketches, given natural outlines. */
export interface Terrain {
  singapore: Area[];
  johor: Area;
  reservoirs: NamedArea[];
  rivers: (NamedArea & { line: Point[] })[];
  reserves: NamedArea[];
  forests: Area[];
  parks: NamedArea[];
  airfields: NamedArea[];
  isDry(point: Point): boolean;
  /** Dry land that is none of the above, on which streets and buildings may stand. */
  isOpen(point: Point): boolean;
}

const ROUGHNESS = 70;
const SHORE_GRID = 30;
const RIVER_HALF_WIDTH = { mouth: 55, source: 10 };

const eastwardNoise = noiseField("east", 900);
const northwardNoise = noiseField("north", 900);
const inletNoise = noiseField("inlets", 520);

export function shapeTerrain(): Terrain {
  const shapes = {
    singapore: [MAIN_ISLAND, ...Object.values(ISLANDS)].map(naturalArea),
    johor: naturalArea(JOHOR),
    reservoirs: RESERVOIRS.map((water) => ({ name: water.name, area: flood(water) })),
    rivers: Object.entries(RIVERS).map(([name, sketch]) => {
      const line = curveThrough(pointsAt(sketch)).map(roughen);
      return { name, line, area: banksOf(line) };
    }),
    reserves: Object.entries(RESERVES).map(([name, sketch]) => ({ name, area: naturalArea(sketch) })),
    forests: FORESTS.map(naturalArea),
    parks: Object.entries(PARKS).map(([name, sketch]) => ({ name, area: naturalArea(sketch) })),
    airfields: AIRFIELDS.map(({ name, outline }) => ({ name, area: [pointsAt(outline)] })),
  };
  const { singapore, johor, forests, reservoirs, rivers, reserves, parks, airfields } = shapes;
  const land = [...singapore, johor];
  const water = areasOf([...reservoirs, ...rivers]);
  const kept = [...forests, ...areasOf([...reserves, ...parks, ...airfields])];
  return { ...shapes, isDry: maskOf(land, water), isOpen: maskOf(land, [...water, ...kept]) };
}

export function areasOf(places: readonly { area: Area }[]): Area[] {
  return places.map(({ area }) => area);
}

function naturalArea(sketch: string): Area {
  return [ringThrough(pointsAt(sketch)).map(roughen)];
}

/** Every outline is pushed about by the same field, so neighbours keep clear of each other. */
function roughen(point: Point): Point {
  return { x: point.x + ROUGHNESS * eastwardNoise(point), y: point.y + ROUGHNESS * northwardNoise(point) };
}

/** The shore is the contour at which the water's depth, ragged with inlets, comes to nothing. */
function flood({ arms, spread }: Water): Area {
  const spine = arms.flatMap((arm) => curveThrough(pointsAt(arm)));
  const [eastings, northings] = [spine.map(({ x }) => x), spine.map(({ y }) => y)];
  const [west, south] = [Math.min(...eastings) - 2 * spread, Math.min(...northings) - 2 * spread];
  const columns = Math.ceil((Math.max(...eastings) + 2 * spread - west) / SHORE_GRID);
  const rows = Math.ceil((Math.max(...northings) + 2 * spread - south) / SHORE_GRID);
  const pointOf = (cell: number[]): Point => ({
    x: west + itemAt(cell, 0) * SHORE_GRID,
    y: south + itemAt(cell, 1) * SHORE_GRID,
  });

  const depths = Array.from({ length: columns * rows }, (_, index) => {
    const point = pointOf([index % columns, Math.floor(index / columns)]);
    const fromSpine = Math.min(...spine.map((other) => distance(point, other)));
    return spread + Math.min(0.7 * spread, 190) * inletNoise(point) - fromSpine;
  });
  const pools = contours().size([columns, rows]).contour(depths, 0).coordinates;
  return leastBy(pools, (pool) => -pool.flat().length).map((ring) => ring.slice(1).map(pointOf));
}

/** A river narrows from its mouth, where its line starts. */
function banksOf(line: Point[]): Area {
  const path = pathThrough(line);
  const { mouth, source } = RIVER_HALF_WIDTH;
  const bank = (side: number): Point[] =>
    path.metres.map((along) =>
      shifted(poseOn(path, along), 0, side * (mouth + ((source - mouth) * along) / path.length)),
    );
  return [[...bank(-1), ...bank(1).reverse()]];
}
