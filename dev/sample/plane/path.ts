import { itemAt, pairs, runningTotals } from "../lists";
import { between, distance, facing, headingOf, shifted, type Point, type Pose } from "./point";

export interface Path {
  points: Point[];
  /** How far along each point is. */
  metres: number[];
  length: number;
}

const CURVE_STEP = 50;

export function pathThrough(points: Point[]): Path {
  const metres = runningTotals(pairs(points).map(([from, to]) => distance(from, to)));
  return { points, metres, length: itemAt(metres, -1) };
}

/** Beyond either end, the path is taken to run straight on. */
export function poseOn({ points, metres }: Path, along: number): Pose {
  const after = metres.findIndex((passed) => passed > along);
  const next = after < 0 ? points.length - 1 : Math.max(1, after);
  const [from, to] = [itemAt(points, next - 1), itemAt(points, next)];
  const fraction = (along - itemAt(metres, next - 1)) / distance(from, to);
  return facing(between(from, to, fraction), headingOf(from, to));
}

export function pointsBetween(path: Path, start: number, end: number): Point[] {
  const isInside = (along: number): boolean => along > start + 0.1 && along < end - 0.1;
  const inside = path.points.filter((_, index) => isInside(itemAt(path.metres, index)));
  return [poseOn(path, start), ...inside, poseOn(path, end)];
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
