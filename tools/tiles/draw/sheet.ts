import type { SKRSContext2D } from "@napi-rs/canvas";
import { type Point, TILE_POINTS } from "@/domain/map/mercator";
import { DRAWN_TILE_PIXELS, MIN_TILE_ZOOM, type TileAddress } from "@/domain/map/tile";
import type { Box } from "../geometry";
import type { Feature } from "../layers/feature";
import type { LayerName, Layers } from "../layers/layers";
import type { Palette } from "./palettes";

/** One tile being drawn. Its context counts in points from the tile's top left. */
export interface Sheet {
  context: SKRSContext2D;
  zoom: number;
  palette: Palette;
  /** The tile's top left, in points at its zoom. */
  origin: Point;
  /** At zoom 0: all that can leave a mark on the tile. */
  reach: Box;
  features: (layer: LayerName) => Feature[];
}

/** A value for each zoom from 9 to 16. */
export type ByZoom = readonly [number, number, number, number, number, number, number, number];

/** Half of the widest stroke, a runway's. */
const BLEED = 14;
/** Closer vertices than this, in points, add nothing that can be seen. */
const DETAIL = 0.4;

/** Clears `context` and scales it from pixels to points. */
export function createSheet(context: SKRSContext2D, { z, x, y }: TileAddress, palette: Palette, layers: Layers): Sheet {
  context.reset();
  context.scale(DRAWN_TILE_PIXELS / TILE_POINTS, DRAWN_TILE_PIXELS / TILE_POINTS);
  context.lineCap = "round";
  context.lineJoin = "round";
  const origin = { x: x * TILE_POINTS, y: y * TILE_POINTS };
  const reach = {
    left: (origin.x - BLEED) / 2 ** z,
    top: (origin.y - BLEED) / 2 ** z,
    right: (origin.x + TILE_POINTS + BLEED) / 2 ** z,
    bottom: (origin.y + TILE_POINTS + BLEED) / 2 ** z,
  };
  return { context, zoom: z, palette, origin, reach, features: (layer) => layers(layer).within(reach) };
}

export function atZoom(values: ByZoom, zoom: number): number {
  return values[zoom - MIN_TILE_ZOOM] ?? 0;
}

/** A box at zoom 0, in the sheet's own points. */
export function boxOnSheet({ zoom, origin }: Sheet, { left, top, right, bottom }: Box): Box {
  const scale = 2 ** zoom;
  return {
    left: left * scale - origin.x,
    top: top * scale - origin.y,
    right: right * scale - origin.x,
    bottom: bottom * scale - origin.y,
  };
}

/** Leaves out specks whose bounding box is under `smallestArea` square points. */
export function fillAreas(sheet: Sheet, areas: readonly Feature[], colour: string, smallestArea: number): void {
  const { context, zoom } = sheet;
  context.fillStyle = colour;
  for (const area of areas) {
    const { left, top, right, bottom } = area.box;
    if (!area.isArea || (right - left) * (bottom - top) * 4 ** zoom < smallestArea) continue;
    trace(sheet, area);
    context.fill("evenodd");
  }
}

export function strokeLines(sheet: Sheet, lines: readonly Feature[], colour: string, width: number): void {
  if (width === 0) return;
  sheet.context.strokeStyle = colour;
  sheet.context.lineWidth = width;
  for (const line of lines) {
    trace(sheet, line);
    sheet.context.stroke();
  }
}

function trace({ context, zoom, origin }: Sheet, { paths }: Feature): void {
  const scale = 2 ** zoom;
  context.beginPath();
  for (const path of paths) {
    let lastX = Infinity;
    let lastY = Infinity;
    path.forEach((point, index) => {
      const x = point.x * scale - origin.x;
      const y = point.y * scale - origin.y;
      if (index < path.length - 1 && Math.abs(x - lastX) + Math.abs(y - lastY) < DETAIL) return;
      if (index === 0) context.moveTo(x, y);
      else context.lineTo(x, y);
      lastX = x;
      lastY = y;
    });
  }
}
