import { townAt, type TownKind } from "../atlas/towns";
import { pathThrough, poseOn } from "../plane/path";
import { distance, facing, QUARTER_TURN, shifted, type Point, type Pose } from "../plane/point";
import { seededRandom, type Random } from "../random";
import type { Grain } from "./grain";
import { joiningPath, type Road } from "./road";
import { createRoadIndex, type RoadIndex } from "./roadIndex";
import { createStreetNamer, type StreetClass } from "./streetNames";

interface Ground {
  isOpen(point: Point): boolean;
  grain: Grain;
}

interface Habit {
  /** The least distance from any road alongside. */
  clearance: Record<TownKind, number>;
  /** The furthest that it runs each way from where it starts. */
  reach: number;
  /** The chance that it carries on across a road that it meets. */
  persistence: number;
}

const HABITS: Record<StreetClass, Habit> = {
  secondary: { clearance: { estate: 520, city: 360, houses: 760, industry: 700 }, reach: 2600, persistence: 0.8 },
  tertiary: { clearance: { estate: 300, city: 230, houses: 460, industry: 440 }, reach: 1300, persistence: 0.5 },
  minor: { clearance: { estate: 150, city: 85, houses: 110, industry: 190 }, reach: 560, persistence: 0.45 },
};

const STEP = 50;
const SHARPEST_TURN = 0.07;
const STEERING = 0.3;
/** Roads that differ in heading by less than this run alongside each other. */
const ALONGSIDE = 0.7;
/** No street starts further than this from a town's centre. */
const TOWN_RADIUS = 2400;

/** Branches streets of one class off the given roads, and off each other, until the towns have no room for more. */
export function growStreets(streetClass: StreetClass, roads: readonly Road[], ground: Ground): Road[] {
  const random = seededRandom(streetClass);
  const index = createRoadIndex(roads);
  const nameFor = createStreetNamer(streetClass);
  const parents = roads.filter((road) => road.class !== "motorway" && road.class !== "service");
  const givenCount = parents.length;

  // The list grows as it is walked.
  for (const parent of parents) {
    for (let along = STEP; along < parent.path.length;) {
      const start = poseOn(parent.path, along);
      const town = townAt(start);
      const clearance = HABITS[streetClass].clearance[town.kind];
      along += clearance * random.between(0.5, 1.1);
      if (distance(start, town) > TOWN_RADIUS) continue;

      const survey = { ...ground, index, random, streetClass, clearance };
      const arm = (side: number): Point[] => trace(facing(start, start.heading + side * QUARTER_TURN), survey);
      const path = pathThrough([...arm(-1).reverse(), start, ...arm(1)]);
      if (path.length < clearance) continue;

      const name = nameFor(townAt(poseOn(path, path.length / 2)));
      const street = { name, class: streetClass, path: joiningPath(path) };
      index.add(street);
      parents.push(street);
    }
  }
  return parents.slice(givenCount);
}

interface Survey extends Ground {
  index: RoadIndex;
  random: Random;
  streetClass: StreetClass;
  clearance: number;
}

/** Follows the grain from `start` until something is in the way, and ends at the last road that it met, if any. */
function trace(start: Pose, { isOpen, grain, index, random, streetClass, clearance }: Survey): Point[] {
  const { reach, persistence } = HABITS[streetClass];
  const points: Point[] = [];
  let joined: Point[] | null = null;
  let pose = shifted(start, 1, 0);

  while (points.length * STEP < reach) {
    const turn = Math.max(-SHARPEST_TURN, Math.min(SHARPEST_TURN, STEERING * grain(pose)));
    const next = shifted(facing(pose, pose.heading + turn), STEP, 0);
    const [crossing] = index.crossings(pose, next);
    if (crossing?.road.class === "motorway") {
      // Only avenues get a flyover.
      if (streetClass !== "secondary") break;
    } else if (crossing) {
      joined = [...points, crossing];
      if (!random.chance(persistence)) break;
    }
    const beside = index.crossings(shifted(next, 0, -clearance), shifted(next, 0, clearance));
    if (!isOpen(next) || beside.some((road) => Math.abs(Math.sin(road.heading - next.heading)) < ALONGSIDE)) break;
    points.push(next);
    pose = next;
  }
  return joined ?? (points.length * STEP > clearance + STEP ? points.slice(0, -1) : []);
}
