import { createNoise2D } from "simplex-noise";
import { seededRandom } from "../random";
import type { Point } from "./point";

/** A smooth field from -1 to 1, whose hills are about `size` metres across and carry smaller ones. */
export function noiseField(key: string, size: number): (point: Point) => number {
  const random = seededRandom(key);
  const noise = createNoise2D(() => random.between(0, 1));
  return ({ x, y }) => 0.72 * noise(x / size, y / size) + 0.28 * noise((3 * x) / size, (3 * y) / size);
}
