import type { LatLon } from "@/domain/geo";

/** Metres east and north of 1°N 103°E. So near the equator, degrees are square. */
export interface Point {
  x: number;
  y: number;
}

/** A point and a direction, in radians anticlockwise from east. */
export interface Pose extends Point {
  heading: number;
}

export const QUARTER_TURN = Math.PI / 2;

const ORIGIN: LatLon = { lat: 1, lon: 103 };
const METRES_PER_DEGREE = 111_195;

/** Reads the atlas's notation, thousandths of a degree north and east of the origin: "304,832" is 1.304°N 103.832°E. */
export function pointAt(reference: string): Point {
  const [y = NaN, x = NaN] = reference.split(",").map((part) => (Number(part) / 1000) * METRES_PER_DEGREE);
  if (Number.isNaN(x + y)) throw new Error(`"${reference}" is not a map reference.`);
  return { x, y };
}

export function pointsAt(references: string): Point[] {
  return references.trim().split(/\s+/).map(pointAt);
}

export function toLatLon({ x, y }: Point): LatLon {
  return { lat: degreesFrom(ORIGIN.lat, y), lon: degreesFrom(ORIGIN.lon, x) };
}

function degreesFrom(origin: number, metres: number): number {
  return Math.round((origin + metres / METRES_PER_DEGREE) * 1e6) / 1e6;
}

export function distance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function headingOf(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function between(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function facing({ x, y }: Point, heading: number): Pose {
  return { x, y, heading };
}

/** The pose so many metres ahead and to the left. */
export function shifted({ x, y, heading }: Pose, ahead: number, left: number): Pose {
  const cos = Math.cos(heading);
  const sin = Math.sin(heading);
  return { x: x + ahead * cos - left * sin, y: y + ahead * sin + left * cos, heading };
}

export function centreOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean("x"), y: mean("y") };
}

/** Where two segments cross, or null if they don't. Touching counts. */
export function crossingOf(a: Point, b: Point, c: Point, d: Point): Point | null {
  const turn = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const first = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / turn;
  const second = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / turn;
  return isOnSegment(first) && isOnSegment(second) ? between(a, b, first) : null;
}

function isOnSegment(fraction: number): boolean {
  return fraction > -1e-6 && fraction < 1 + 1e-6;
}
