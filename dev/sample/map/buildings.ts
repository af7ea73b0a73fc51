import { townAt, type TownKind } from "../atlas/towns";
import { pairs } from "../lists";
import { poseOn } from "../plane/path";
import { between, distance, facing, headingOf, shifted, type Point } from "../plane/point";
import type { Area } from "../plane/sheet";
import { seededRandom } from "../random";
import { ROAD_WIDTHS, type Road } from "../roads/road";
import { createLandRegister, type LandRegister, type Plot } from "./plots";

/** Corners, as shares of a plot's width and depth. */
type Footprint = [across: number, back: number][];

// prettier-ignore
const FOOTPRINTS = {
  box: [[0, 0], [1, 0], [1, 1], [0, 1]],
  slab: [[0, 0.25], [1, 0.25], [1, 0.7], [0, 0.7]],
  wing: [[0, 0], [1, 0], [1, 1], [0.76, 1], [0.76, 0.45], [0, 0.45]],
  court: [[0, 0], [1, 0], [1, 1], [0.78, 1], [0.78, 0.42], [0.22, 0.42], [0.22, 1], [0, 1]],
  stepped: [[0, 0], [0.58, 0], [0.58, 0.3], [1, 0.3], [1, 0.75], [0.42, 0.75], [0.42, 0.45], [0, 0.45]],
  notched: [[0, 0], [1, 0], [1, 0.65], [0.6, 0.65], [0.6, 1], [0, 1]],
} satisfies Record<string, Footprint>;

interface Style {
  width: [min: number, max: number];
  depth: [min: number, max: number];
  gap: number;
  footprints: (keyof typeof FOOTPRINTS)[];
}

const STYLES: Record<TownKind, Style> = {
  estate: { width: [55, 95], depth: [30, 40], gap: 13, footprints: ["slab", "slab", "wing", "court", "stepped"] },
  city: { width: [26, 62], depth: [26, 46], gap: 7, footprints: ["box", "box", "notched", "court"] },
  houses: { width: [38, 80], depth: [18, 26], gap: 9, footprints: ["box", "notched", "stepped"] },
  industry: { width: [55, 125], depth: [44, 76], gap: 16, footprints: ["box", "box", "notched"] },
};

const SETBACK = 8;
const ROWS_DEEP = 2;

/** Lines both sides of every street with buildings in its town's style, wherever they fit. */
export function raiseBuildings(roads: readonly Road[], isBuildable: (point: Point) => boolean): Area[] {
  const random = seededRandom("buildings");
  const register = registerOf(roads);
  const buildings: Area[] = [];

  function build(plot: Plot, footprint: Footprint): void {
    if (!isBuildable(plot.centre) || !register.isFree(plot)) return;
    const { centre, width, depth } = plot;
    const outline = footprint.map(([across, back]) => shifted(centre, (across - 0.5) * width, (back - 0.5) * depth));
    if (!outline.every(isBuildable)) return;
    register.claim(plot);
    buildings.push([outline]);
  }

  // Every street gets its front row before any gets a second.
  for (let row = 0; row < ROWS_DEEP; row++) {
    for (const road of roads.filter((candidate) => candidate.class !== "motorway")) {
      for (let along = 2 * SETBACK; along < road.path.length;) {
        const style = STYLES[townAt(poseOn(road.path, along)).kind];
        const width = random.between(...style.width);
        const kerb = poseOn(road.path, along + width / 2);
        for (const heading of [kerb.heading, kerb.heading + Math.PI]) {
          const depth = random.between(...style.depth);
          const fromRoad = ROAD_WIDTHS[road.class] / 2 + SETBACK + row * (style.depth[1] + style.gap) + depth / 2;
          const centre = shifted(facing(kerb, heading), 0, fromRoad);
          build({ centre, width, depth }, FOOTPRINTS[random.pick(style.footprints)]);
        }
        along += width + style.gap;
      }
    }
  }
  return buildings;
}

function registerOf(roads: readonly Road[]): LandRegister {
  const register = createLandRegister();
  for (const road of roads) {
    for (const [from, to] of pairs(road.path.points)) {
      const centre = facing(between(from, to, 0.5), headingOf(from, to));
      register.claim({ centre, width: distance(from, to), depth: ROAD_WIDTHS[road.class] });
    }
  }
  return register;
}
