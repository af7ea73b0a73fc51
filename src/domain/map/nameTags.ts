import type { Size } from "./camera";
import type { Point } from "./mercator";

/** The box that holds a name, and the spot in it, or beyond it, that lies on the named marker. */
export interface NameTag {
  size: Size;
  anchor: Point;
}

/** A box, by its middle. */
type Box = Point & Size;

const MARKER: Size = { width: 30, height: 30 };
const TAG = { height: 20, padding: 14, letterWidth: 6.4, widest: 170 };
const SIDES: readonly Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];

/** For each marker, a tag below, above or beside it that covers no other marker or tag. Null where there is no room. */
export function placeNameTags(
  markers: readonly (Point & { name: string })[],
  obstacles: readonly Point[],
): (NameTag | null)[] {
  const taken = [...markers, ...obstacles].map(({ x, y }): Box => ({ x, y, ...MARKER }));
  return markers.map(({ x, y, name }) => {
    const { height } = TAG;
    const width = Math.min(TAG.widest, Math.ceil(name.length * TAG.letterWidth) + TAG.padding);
    const box = SIDES.map((side) => ({
      x: x + (side.x * (MARKER.width + width)) / 2,
      y: y + (side.y * (MARKER.height + height)) / 2,
      width,
      height,
    })).find((tried) => !taken.some((other) => overlap(tried, other)));
    if (!box) return null;

    taken.push(box);
    return { size: { width, height }, anchor: { x: 0.5 + (x - box.x) / width, y: 0.5 + (y - box.y) / height } };
  });
}

/** By more than a point, so that boxes may touch. */
function overlap(one: Box, other: Box): boolean {
  return (
    Math.abs(one.x - other.x) + 1 < (one.width + other.width) / 2 &&
    Math.abs(one.y - other.y) + 1 < (one.height + other.height) / 2
  );
}
