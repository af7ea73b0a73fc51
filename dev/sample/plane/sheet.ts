import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";
import { pointAt, type Point } from "./point";

/** An outline, then any holes in it. */
export type Area = Point[][];

export const SOUTH_WEST = pointAt("180,590");
export const NORTH_EAST = pointAt("510,1100");

const MASK_METRES_PER_PIXEL = 20;

/** A canvas of the whole island, on which one draws in metres. */
export function createSheet(metresPerPixel: number): SKRSContext2D {
  const pixels = (axis: keyof Point): number => Math.round((NORTH_EAST[axis] - SOUTH_WEST[axis]) / metresPerPixel);
  const sheet = createCanvas(pixels("x"), pixels("y")).getContext("2d");
  sheet.scale(1 / metresPerPixel, -1 / metresPerPixel);
  sheet.translate(-SOUTH_WEST.x, -NORTH_EAST.y);
  return sheet;
}

export function fillAreas(sheet: SKRSContext2D, areas: readonly Area[], colour: string): void {
  sheet.fillStyle = colour;
  for (const area of areas) {
    trace(sheet, area);
    sheet.fill("evenodd");
  }
}

export function strokeLines(sheet: SKRSContext2D, lines: readonly Point[][], colour: string, width: number): void {
  sheet.strokeStyle = colour;
  sheet.lineWidth = width;
  sheet.lineJoin = "round";
  for (const line of lines) {
    trace(sheet, [line]);
    sheet.stroke();
  }
}

function trace(sheet: SKRSContext2D, lines: readonly Point[][]): void {
  sheet.beginPath();
  for (const line of lines) line.forEach(({ x, y }, index) => (index === 0 ? sheet.moveTo(x, y) : sheet.lineTo(x, y)));
}

/** A quick test of whether a point is on the sheet, in one of the `included` areas and in none of the `excluded`. */
export function maskOf(included: readonly Area[], excluded: readonly Area[]): (point: Point) => boolean {
  const sheet = createSheet(MASK_METRES_PER_PIXEL);
  fillAreas(sheet, included, "white");
  fillAreas(sheet, excluded, "black");
  const { data, width } = sheet.getImageData(0, 0, sheet.canvas.width, sheet.canvas.height);
  return ({ x, y }) => {
    const column = Math.floor((x - SOUTH_WEST.x) / MASK_METRES_PER_PIXEL);
    const row = Math.floor((NORTH_EAST.y - y) / MASK_METRES_PER_PIXEL);
    return column >= 0 && column < width && data[4 * (row * width + column)] === 255;
  };
}
