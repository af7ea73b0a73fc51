import { memoise } from "@/domain/map/memoise";
import type { Point } from "@/domain/map/mercator";
import { type Box, distance } from "../geometry";
import type { Label } from "./label";

/** In points. */
const CELL = 64;
const CELLS_PER_ROW = 2 ** 20;

/** Takes each label in turn unless it would touch an earlier one, or repeat one too soon. */
export function chooseLabels(groups: readonly Iterable<Label>[]): Label[] {
  const boxesInCell = memoise<number, Box[]>(() => []);
  const anchorsOf = memoise<string, Point[]>(() => []);
  const isTaken = (box: Box): boolean =>
    cellsUnder(box).some((cell) => boxesInCell(cell).some((other) => overlap(box, other)));

  const chosen: Label[] = [];
  for (const group of groups) {
    for (const label of group) {
      const isRepeat = anchorsOf(label.subject).some((anchor) => distance(anchor, label.anchor) < label.spacing);
      if (isRepeat || label.boxes.some(isTaken)) continue;
      chosen.push(label);
      anchorsOf(label.subject).push(label.anchor);
      for (const box of label.boxes) cellsUnder(box).forEach((cell) => boxesInCell(cell).push(box));
    }
  }
  return chosen;
}

function overlap(one: Box, other: Box): boolean {
  return one.left < other.right && other.left < one.right && one.top < other.bottom && other.top < one.bottom;
}

function cellsUnder({ left, top, right, bottom }: Box): number[] {
  const cells: number[] = [];
  for (let row = Math.floor(top / CELL); row * CELL <= bottom; row++) {
    for (let column = Math.floor(left / CELL); column * CELL <= right; column++)
      cells.push(row * CELLS_PER_ROW + column);
  }
  return cells;
}
