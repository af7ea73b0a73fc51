import type { Point } from "./mercator";

/** In points. At this distance a marker's middle is outside its neighbour's touch target, whichever way that lies. */
export const MARKER_GAP = 36;

const MOST_ROUNDS = 40;
/** Points further apart than this are never pushed into each other. */
const REACH = 3 * MARKER_GAP;
const CLOSE_ENOUGH = 0.5;

/** Nudges points away from each other and from those that are `fixed`, until each can be tapped. */
export function spreadApart<Movable extends Point>(points: readonly Movable[], fixed: readonly Point[]): Movable[] {
  const moved = points.map((point) => ({ ...point }));
  const pairs = moved.flatMap((point, index) => {
    const isNear = ({ x, y }: Point): boolean => Math.abs(y - point.y) < REACH && Math.abs(x - point.x) < REACH;
    return [
      ...moved
        .slice(0, index)
        .filter(isNear)
        .map((other) => ({ point, other, share: 0.5 })),
      ...fixed.filter(isNear).map((other) => ({ point, other: { ...other }, share: 1 })),
    ];
  });

  for (let round = 0; round < MOST_ROUNDS; round++) {
    const pushed = pairs.filter(({ point, other, share }) => pushApart(point, other, share));
    if (pushed.length === 0) break;
  }
  return moved;
}

/** `point` takes `share` of the move and `other` the rest. False if they were far enough apart already. */
function pushApart(point: Point, other: Point, share: number): boolean {
  const overlap = MARKER_GAP - Math.hypot(point.x - other.x, point.y - other.y);
  if (overlap < CLOSE_ENOUGH) return false;

  const angle = Math.atan2(point.y - other.y, point.x - other.x);
  point.x += Math.cos(angle) * overlap * share;
  point.y += Math.sin(angle) * overlap * share;
  other.x -= Math.cos(angle) * overlap * (1 - share);
  other.y -= Math.sin(angle) * overlap * (1 - share);
  return true;
}
