import Flatbush from "flatbush";
import { itemAt } from "../lists";
import { noiseField } from "../plane/noise";
import { poseOn } from "../plane/path";
import { distance, QUARTER_TURN, type Point, type Pose } from "../plane/point";
import type { Road } from "./road";

/** How far a street should turn to run with the main roads around it, or square to them. */
export type Grain = (pose: Pose) => number;

const POINTS_PER_GUIDE = 5;
const GUIDES_CONSULTED = 10;
const CELL_SIZE = 120;
const WANDER = 0.3;

export function grainOf(mainRoads: readonly Road[]): Grain {
  const guides = mainRoads.flatMap(({ path }) =>
    path.metres.filter((_, index) => index % POINTS_PER_GUIDE === 0).map((along) => poseOn(path, along)),
  );
  const index = new Flatbush(guides.length);
  for (const { x, y } of guides) index.add(x, y);
  index.finish();
  const wander = noiseField("grain", 2200);

  /** Headings are averaged at four times their angle, which makes those a quarter turn apart the same. */
  function headingAt(point: Point): number {
    let [sin, cos] = [0, 0];
    for (const found of index.neighbors(point.x, point.y, GUIDES_CONSULTED)) {
      const guide = itemAt(guides, found);
      const weight = 1 / (CELL_SIZE + distance(point, guide)) ** 2;
      sin += weight * Math.sin(4 * guide.heading);
      cos += weight * Math.cos(4 * guide.heading);
    }
    return Math.atan2(sin, cos) / 4 + WANDER * wander(point);
  }

  const known = new Map<string, number>();
  return (pose) => {
    const cell = `${Math.round(pose.x / CELL_SIZE)},${Math.round(pose.y / CELL_SIZE)}`;
    const heading = known.get(cell) ?? headingAt(pose);
    known.set(cell, heading);
    const turn = heading - pose.heading;
    return turn - QUARTER_TURN * Math.round(turn / QUARTER_TURN);
  };
}
