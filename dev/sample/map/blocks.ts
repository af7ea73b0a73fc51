import type { Sight } from "../atlas/sights";
import { townAt, type TownKind } from "../atlas/towns";
import { itemAt, pairs } from "../lists";
import { centreOf, crossingOf, distance, headingOf, type Point } from "../plane/point";
import { SOUTH_WEST, type Area } from "../plane/sheet";
import { seededRandom } from "../random";
import { isDeadEnd, lineOf, stretchesOf, type Step } from "../roads/graph";
import type { Road } from "../roads/road";

/** The ground that some roads enclose. Its use is a class of the map's `landuse` or `landcover` layer. */
export interface Block {
  area: Area;
  use: "residential" | "commercial" | "industrial" | "school" | "college" | "hospital" | "grass" | "wood";
}

const USUAL_USE: Record<TownKind, Block["use"]> = {
  estate: "residential",
  houses: "residential",
  city: "commercial",
  industry: "industrial",
};
const GREEN_USES: Block["use"][] = ["grass", "grass", "grass", "wood"];
const GREEN_SHARE = 0.08;
const WIDEST_GROUNDS = 400;
const SQUARE_METRES = { min: 3000, max: 400_000 };

export function isGreen({ use }: Block): boolean {
  return GREEN_USES.includes(use);
}

export function blocksBetween(
  roads: readonly Road[],
  sights: readonly Sight[],
  isOpen: (point: Point) => boolean,
): Block[] {
  const random = seededRandom("blocks");

  function findUse(outline: readonly Point[]): Block["use"] {
    const centre = centreOf(outline);
    const sight = sights.find(
      (candidate) => distance(candidate, centre) < WIDEST_GROUNDS && encloses(outline, candidate),
    );
    if (sight?.class === "school" || sight?.class === "college" || sight?.class === "hospital") return sight.class;
    return !sight && random.chance(GREEN_SHARE) ? random.pick(GREEN_USES) : USUAL_USE[townAt(centre).kind];
  }

  return outlinesBetween(roads)
    .filter((outline) => isBlockSized(outline) && isOpen(centreOf(outline)))
    .map((outline) => ({ area: [outline.slice(1)], use: findUse(outline) }));
}

/** A line out from inside crosses the outline an odd number of times. */
function encloses(outline: readonly Point[], point: Point): boolean {
  return pairs(outline).filter(([from, to]) => crossingOf(point, SOUTH_WEST, from, to)).length % 2 === 1;
}

/** Turning left at every junction leads round a block. */
function outlinesBetween(roads: readonly Road[]): Point[][] {
  const unwalked = new Set(stretchesOf(roads).flatMap(({ from, to }) => [...from.exits, ...to.exits]));
  const outlines: Point[][] = [];
  for (const first of unwalked) {
    const steps: Step[] = [];
    for (let step = first; unwalked.delete(step); step = leftTurnAfter(step)) steps.push(step);
    outlines.push(lineOf(steps.filter(({ stretch }) => !isDeadEnd(stretch))));
  }
  return outlines;
}

function leftTurnAfter({ stretch, to }: Step): Step {
  const anticlockwise = to.exits.toSorted((left, right) => headingOut(left) - headingOut(right));
  return itemAt(anticlockwise, anticlockwise.findIndex((exit) => exit.stretch === stretch) - 1);
}

function headingOut({ from, stretch }: Step): number {
  return headingOf(from, stretch.middle);
}

/** By the shoelace formula, under which the way round the outside of the roads comes out negative. */
function isBlockSized(outline: readonly Point[]): boolean {
  const centre = centreOf(outline);
  const area = pairs(outline).reduce((sum, [from, to]) => sum + ((from.x + to.x) / 2 - centre.x) * (to.y - from.y), 0);
  return area > SQUARE_METRES.min && area < SQUARE_METRES.max;
}
