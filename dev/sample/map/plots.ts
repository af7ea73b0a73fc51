import type { Pose } from "../plane/point";
import { NORTH_EAST, SOUTH_WEST } from "../plane/sheet";

/** A rectangle of ground, whose width lies along the heading of its centre. */
export interface Plot {
  centre: Pose;
  width: number;
  depth: number;
}

/** Which ground is spoken for. */
export interface LandRegister {
  isFree(plot: Plot): boolean;
  claim(plot: Plot): void;
}

const CELL_SIZE = 6;
const COLUMNS = Math.ceil((NORTH_EAST.x - SOUTH_WEST.x) / CELL_SIZE);
const ROWS = Math.ceil((NORTH_EAST.y - SOUTH_WEST.y) / CELL_SIZE);

export function createLandRegister(): LandRegister {
  const claimed = new Uint8Array(COLUMNS * ROWS);
  return {
    isFree: (plot) => cellsUnder(plot).every((cell) => claimed[cell] === 0),
    claim(plot) {
      for (const cell of cellsUnder(plot)) claimed[cell] = 1;
    },
  };
}

function cellsUnder({ centre, width, depth }: Plot): number[] {
  const [cos, sin] = [Math.cos(centre.heading), Math.sin(centre.heading)];
  const [east, north] = [centre.x - SOUTH_WEST.x, centre.y - SOUTH_WEST.y];
  const [across, back] = [Math.ceil(width / CELL_SIZE), Math.ceil(depth / CELL_SIZE)];
  const cells: number[] = [];
  for (let step = 0; step <= across; step++) {
    for (let rank = 0; rank <= back; rank++) {
      const ahead = width * (step / across - 0.5);
      const left = depth * (rank / back - 0.5);
      const column = Math.floor((east + ahead * cos - left * sin) / CELL_SIZE);
      cells.push(Math.floor((north + ahead * sin + left * cos) / CELL_SIZE) * COLUMNS + column);
    }
  }
  return cells;
}
