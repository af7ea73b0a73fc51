import type { Point } from "@/domain/map/mercator";
import { distance, type Path } from "../geometry";

/** Joins paths whose ends lie within `tolerance` of each other, but never doubles back along a second carriageway. */
export function joinPaths(paths: readonly Path[], tolerance: number): Path[] {
  const loose = new Set(paths);
  const extend = (chain: Path): Path => {
    for (const path of loose) {
      const next = [path, [...path].reverse()].find((candidate) => carriesOn(chain, candidate, tolerance));
      if (!next) continue;
      loose.delete(path);
      return extend([...chain, ...next.slice(1)]);
    }
    return chain;
  };

  const chains: Path[] = [];
  for (const path of loose) {
    loose.delete(path);
    chains.push(extend([...extend(path)].reverse()));
  }
  return chains;
}

function carriesOn(chain: Path, [start, second]: Path, tolerance: number): boolean {
  const [beforeEnd, end] = chain.slice(-2);
  if (!beforeEnd || !end || !start || !second || distance(end, start) > tolerance) return false;
  return isSameWay(
    { x: end.x - beforeEnd.x, y: end.y - beforeEnd.y },
    { x: second.x - start.x, y: second.y - start.y },
  );
}

function isSameWay(one: Point, other: Point): boolean {
  return one.x * other.x + one.y * other.y > 0;
}
