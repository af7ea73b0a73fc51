import { addTo, itemAt, pairs } from "../lists";
import { pointsBetween, poseOn } from "../plane/path";
import { distance, type Point, type Pose } from "../plane/point";
import type { Road } from "./road";
import { createRoadIndex } from "./roadIndex";

/** Where roads meet, or where one ends. */
export interface Junction extends Point {
  exits: Step[];
}

/** A road from one junction to the next. */
export interface Stretch {
  road: Road;
  /** How far along the road it starts. */
  start: number;
  length: number;
  middle: Pose;
  from: Junction;
  to: Junction;
}

/** A stretch, taken one way. */
export interface Step {
  stretch: Stretch;
  isForward: boolean;
  from: Junction;
  to: Junction;
}

interface Mark {
  along: number;
  junction: Junction;
}

/** Crossings closer together than this are one junction. */
const JUNCTION_SIZE = 2;

/** Cuts roads wherever they cross. */
export function stretchesOf(roads: readonly Road[]): Stretch[] {
  const stretches = [...markJunctions(roads)].flatMap(([road, marks]) =>
    pairs(marks.sort((left, right) => left.along - right.along))
      .filter(([first, second]) => first.junction !== second.junction)
      .map(([first, second]) => ({
        road,
        start: first.along,
        length: second.along - first.along,
        middle: poseOn(road.path, (first.along + second.along) / 2),
        from: first.junction,
        to: second.junction,
      })),
  );
  for (const step of stretches.flatMap(stepsAlong)) step.from.exits.push(step);
  return stretches;
}

function markJunctions(roads: readonly Road[]): Map<Road, Mark[]> {
  const junctionAt = createJunctionFinder();
  const index = createRoadIndex([]);
  const marks = new Map<Road, Mark[]>();
  for (const road of roads) {
    const { path } = road;
    pairs(path.points).forEach(([from, to], segment) => {
      for (const crossing of index.crossings(from, to)) {
        const junction = junctionAt(crossing);
        addTo(marks, road, { junction, along: itemAt(path.metres, segment) + distance(from, crossing) });
        addTo(marks, crossing.road, { junction, along: crossing.along });
      }
    });
    for (const along of [0, path.length]) addTo(marks, road, { junction: junctionAt(poseOn(path, along)), along });
    index.add(road);
  }
  return marks;
}

function createJunctionFinder(): (point: Point) => Junction {
  const columns = new Map<number, Junction[]>();
  return (point) => {
    const column = Math.round(point.x / JUNCTION_SIZE);
    const known = [column - 1, column, column + 1]
      .flatMap((near) => columns.get(near) ?? [])
      .find((junction) => distance(junction, point) < JUNCTION_SIZE);
    if (known) return known;
    const junction = { x: point.x, y: point.y, exits: [] };
    addTo(columns, column, junction);
    return junction;
  };
}

export function stepsAlong(stretch: Stretch): Step[] {
  const forward = { stretch, isForward: true, from: stretch.from, to: stretch.to };
  return [forward, reversed(forward)];
}

export function reversed({ stretch, isForward, from, to }: Step): Step {
  return { stretch, isForward: !isForward, from: to, to: from };
}

export function isDeadEnd({ from, to }: Stretch): boolean {
  return from.exits.length === 1 || to.exits.length === 1;
}

/** The line of some steps that follow on from each other. */
export function lineOf(steps: readonly Step[]): Point[] {
  return steps.flatMap(({ stretch: { road, start, length }, isForward }, index) => {
    const points = pointsBetween(road.path, start, start + length);
    return (isForward ? points : points.reverse()).slice(index === 0 ? 0 : 1);
  });
}
