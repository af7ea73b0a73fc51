import { addTo, itemAt, pairs } from "../lists";
import { crossingOf, distance, headingOf, type Point, type Pose } from "../plane/point";
import type { Road } from "./road";

/** Where a line meets a road, with the road's heading there. */
export interface Crossing extends Pose {
  road: Road;
  /** How far along that road. */
  along: number;
}

/** Roads are added between searches, which a packed index such as Flatbush does not allow. */
export interface RoadIndex {
  add(road: Road): void;
  /** Nearest to `from` first. */
  crossings(from: Point, to: Point): Crossing[];
}

interface Segment {
  road: Road;
  start: Point;
  end: Point;
  along: number;
}

const CELL_SIZE = 150;
const CELLS_PER_ROW = 4096;

export function createRoadIndex(roads: readonly Road[]): RoadIndex {
  const cells = new Map<number, Segment[]>();

  function add(road: Road): void {
    pairs(road.path.points).forEach(([start, end], index) => {
      const segment = { road, start, end, along: itemAt(road.path.metres, index) };
      for (const cell of cellsAround(start, end)) addTo(cells, cell, segment);
    });
  }

  function crossings(from: Point, to: Point): Crossing[] {
    const found = new Map<Segment, Crossing>();
    for (const cell of cellsAround(from, to)) {
      for (const segment of cells.get(cell) ?? []) {
        const { road, start, end, along } = segment;
        const point = crossingOf(from, to, start, end);
        if (!point) continue;
        const { x, y } = point;
        found.set(segment, { x, y, heading: headingOf(start, end), road, along: along + distance(start, point) });
      }
    }
    return [...found.values()].sort((left, right) => distance(from, left) - distance(from, right));
  }

  roads.forEach(add);
  return { add, crossings };
}

function cellsAround(from: Point, to: Point): number[] {
  const cells: number[] = [];
  const [east, north] = [Math.max(from.x, to.x) / CELL_SIZE, Math.max(from.y, to.y) / CELL_SIZE];
  for (let row = Math.floor(Math.min(from.y, to.y) / CELL_SIZE); row <= north; row++) {
    for (let column = Math.floor(Math.min(from.x, to.x) / CELL_SIZE); column <= east; column++) {
      cells.push(row * CELLS_PER_ROW + column);
    }
  }
  return cells;
}
