import { ARTERIALS, EXPRESSWAYS } from "../atlas/mainRoads";
import { leastBy } from "../lists";
import { curveThrough, pathThrough } from "../plane/path";
import { distance, pointsAt, type Point } from "../plane/point";
import { joiningPath, type Road } from "./road";

const JOINING_DISTANCE = 300;

/** The atlas's expressways and arterials, as curves that meet. */
export function layMainRoads(): Road[] {
  const sketches = [
    ...EXPRESSWAYS.map((expressway) => ({ ...expressway, class: "motorway" as const })),
    ...Object.entries(ARTERIALS).map(([name, line]) => ({ name, line, class: "primary" as const })),
  ];
  const roads: Road[] = [];
  for (const { line, ...road } of sketches) {
    const laid = roads.filter((other) => other.class === road.class).flatMap((other) => other.path.points);
    const points = pointsAt(line).map((point, index, { length }) =>
      index === 0 || index === length - 1 ? joined(point, laid) : point,
    );
    roads.push({ ...road, path: joiningPath(pathThrough(curveThrough(points))) });
  }
  return roads;
}

function joined(end: Point, laid: readonly Point[]): Point {
  const near = laid.filter((point) => distance(point, end) < JOINING_DISTANCE);
  return near.length > 0 ? leastBy(near, (point) => distance(point, end)) : end;
}
