import { itemAt, pairs, runningTotals } from "../lists";
import { between, distance, facing, headingOf, shifted, type Point, type Pose } from "./point";

export interface Path {
  points: Point[];
  /** How far along each point is. */
  metres: number[];
  length: number;
}

const CURVE_STEP = 50;
const SAME_POINT = 0.1;

export function pathThrough(points: Point[]): Path {
  const metres = runningTotals(pairs(points).map(([from, to]) => distance(from, to)));
  return { points, metres, length: itemAt(metres, -1) };
}

/** Beyond either end, the path is taken to run straight on. */
export function poseOn(path: Path, along: number): Pose {
  const { points, metres } = path;
  const next = Math.max(1, Math.min(pointsPassed(path, along), points.length - 1));
  const [from, to] = [itemAt(points, next - 1), itemAt(points, next)];
  const fraction = (along - itemAt(metres, next - 1)) / distance(from, to);
  return facing(between(from, to, fraction), headingOf(from, to));
}

export function pointsBetween(path: Path, start: number, end: number): Point[] {
  const [first, last] = [start + SAME_POINT, end - SAME_POINT].map((along) => pointsPassed(path, along));
  const inside = path.points.slice(first, last);
  return [poseOn(path, start), ...inside, poseOn(path, end)];
}

function pointsPassed({ metres }: Path, along: number): number {
  const next = metres.findIndex((reached) => reached > along);
  return next < 0 ? metres.length : next;
}

/** A smooth line that passes through every given point. */
export function curveThrough(points: readonly Point[]): Point[] {
  const poses = points.map((point, index) =>
    facing(point, headingOf(points[index - 1] ?? point, points[index + 1] ?? point)),
  );
  return [...pairs(poses).flatMap(([from, to]) => bend(from, to)), itemAt(points, -1)];
}

/** A smooth outline that passes through every given point. Its first point is not repeated. */
export function ringThrough(points: readonly Point[]): Point[] {
  const poses = points.map((point, index) =>
    facing(point, headingOf(itemAt(points, index - 1), itemAt(points, (index + 1) % points.length))),
  );
  return pairs([...poses, itemAt(poses, 0)]).flatMap(([from, to]) => bend(from, to));
}

/** A cubic Bézier curve from one pose up to the next. */
function bend(from: Pose, to: Pose): Point[] {
  const span = distance(from, to);
  const [leaving, arriving] = [shifted(from, span / 3, 0), shifted(to, -span / 3, 0)];
  const steps = Math.ceil(span / CURVE_STEP);
  return Array.from({ length: steps }, (_, step) => {
    const blend = (a: Point, b: Point): Point => between(a, b, step / steps);
    const middle = blend(leaving, arriving);
    return blend(blend(blend(from, leaving), middle), blend(middle, blend(arriving, to)));
  });
}
