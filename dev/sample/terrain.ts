import { ISLANDS, JOHOR, MAIN_ISLAND } from "./atlas/coast";
import { AIRFIELDS, DOCKLANDS, FORESTS, PARKS, RESERVES, RESERVOIRS, RIVERS } from "./atlas/nature";
import { townAt } from "./atlas/towns";
import { areasAboveZero, banksOf, flood, landWithin, naturalArea, naturalLine } from "./outlines";
import { noiseField } from "./plane/noise";
import { distance, pointsAt, type Point } from "./plane/point";
import { maskOf, NORTH_EAST, SOUTH_WEST, type Area } from "./plane/sheet";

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
  /** They may overhang the coast a little. */
  forests: Area[];
  parks: NamedArea[];
  airfields: NamedArea[];
  isDry(point: Point): boolean;
  /** Dry land that is none of the above, on which streets and buildings may stand. */
  isOpen(point: Point): boolean;
}

/** Woods take over at about this distance from a town's centre, give or take the fringe. */
const WOODS = { from: 2300, fringe: 900, grid: 110, densest: 0.45 };

export function shapeTerrain(): Terrain {
  const singapore = [MAIN_ISLAND, ...Object.values(ISLANDS)].map(landWithin);
  const johor = landWithin(JOHOR);
  const reservoirs = RESERVOIRS.map((water) => ({ name: water.name, area: flood(water) }));
  const rivers = Object.entries(RIVERS).map(([name, sketch]) => {
    const line = naturalLine(sketch);
    return { name, line, area: banksOf(line) };
  });
  const reserves = namedAreas(RESERVES);
  const parks = namedAreas(PARKS);
  const airfields = AIRFIELDS.map(({ name, outline }) => ({ name, area: [pointsAt(outline)] }));

  const land = [...singapore, johor];
  const water = areasOf([...reservoirs, ...rivers]);
  const cleared = [...areasOf([...parks, ...airfields]), ...DOCKLANDS.map((sketch) => [pointsAt(sketch)])];
  const forests = [...FORESTS.map(naturalArea), ...woodsBetweenTowns(maskOf(singapore, cleared))];
  const isDry = maskOf(land, water);
  const isOpen = maskOf(land, [...water, ...forests, ...areasOf([...reserves, ...parks, ...airfields])]);
  return { singapore, johor, reservoirs, rivers, reserves, forests, parks, airfields, isDry, isOpen };
}

export function areasOf(places: readonly { area: Area }[]): Area[] {
  return places.map(({ area }) => area);
}

function namedAreas(sketches: Record<string, string>): NamedArea[] {
  return Object.entries(sketches).map(([name, sketch]) => ({ name, area: naturalArea(sketch) }));
}

function woodsBetweenTowns(canGrow: (point: Point) => boolean): Area[] {
  const clearings = noiseField("woods", 2400);
  return areasAboveZero(SOUTH_WEST, NORTH_EAST, WOODS.grid, (point) => {
    if (!canGrow(point)) return -WOODS.densest;
    const remoteness = (distance(point, townAt(point)) - WOODS.from) / WOODS.fringe;
    return Math.min(remoteness, WOODS.densest) + clearings(point);
  });
}
