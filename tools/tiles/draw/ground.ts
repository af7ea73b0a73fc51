import { SERVICE_AREA } from "@/domain/geo";
import { TILE_POINTS } from "@/domain/map/mercator";
import { type Box, boxOfBounds, pointsPerMetre } from "../geometry";
import { ofClass } from "../layers/feature";
import type { LayerName } from "../layers/layers";
import { surroundingLand } from "../layers/surroundings";
import { fadeEdges } from "./fadeEdges";
import type { Ground } from "./palettes";
import { atZoom, boxOnSheet, type ByZoom, fillAreas, type Sheet, strokeLines } from "./sheet";

interface Cover {
  layer: LayerName;
  classes: string[];
  ground: Ground;
  fromZoom: number;
}

/** Bottom to top. */
const COVERS: readonly Cover[] = [
  { layer: "landuse", classes: ["industrial", "railway", "bus_station"], ground: "works", fromZoom: 11 },
  { layer: "aeroways", classes: ["aerodrome", "apron"], ground: "works", fromZoom: 9 },
  { layer: "landuse", classes: ["school", "college", "university"], ground: "campus", fromZoom: 14 },
  { layer: "landuse", classes: ["hospital"], ground: "hospital", fromZoom: 14 },
  { layer: "landcover", classes: ["grass", "wetland"], ground: "park", fromZoom: 9 },
  { layer: "landuse", classes: ["cemetery", "zoo", "stadium", "pitch"], ground: "park", fromZoom: 13 },
  { layer: "landcover", classes: ["sand"], ground: "sand", fromZoom: 13 },
  { layer: "landcover", classes: ["wood"], ground: "wood", fromZoom: 9 },
  { layer: "nature-reserves", classes: ["nature_reserve"], ground: "wood", fromZoom: 9 },
];

/** In square points. */
const SMALLEST = { island: 0.5, cover: 24, water: 12, building: 30 };
/** In square points at zoom 16, where anything smaller is a swimming pool. */
const SMALLEST_POND = 300;

const RIVER_WIDTHS: ByZoom = [0, 0, 0, 0.6, 1, 1.6, 2.6, 4];
const STREAM_WIDTHS: ByZoom = [0, 0, 0, 0, 0, 0, 0.8, 1.2];
const RUNWAY_WIDTHS: ByZoom = [0, 0.8, 1.2, 2, 3.4, 6.5, 13, 25];
const TAXIWAY_WIDTHS: ByZoom = [0, 0, 0, 0.5, 1, 2, 4, 8];
const BUILDINGS_FROM_ZOOM = 15;
const EDGE_FADE = 7000 * pointsPerMetre(0);

/** The source's land inside `extent`, and the coarse land around it. The sea is left clear. */
export function drawLand(sheet: Sheet, extent: Box): void {
  const { context, palette } = sheet;
  const { left, top, right, bottom } = boxOnSheet(sheet, extent);
  if (left > 0 || top > 0 || right < TILE_POINTS || bottom < TILE_POINTS) {
    fillAreas(sheet, surroundingLand().within(sheet.reach), palette.ground.land, SMALLEST.island);
    // The two overlap by a point, so that no hairline of sea shows between them.
    context.clearRect(left + 1, top + 1, right - left - 2, bottom - top - 2);
  }
  fillAreas(sheet, sheet.features("land"), palette.ground.land, SMALLEST.island);
}

type Compositor = (sheet: Sheet, opacity: number, draw: () => void) => void;

function compositing(operation: "source-atop" | "destination-over"): Compositor {
  return ({ context }, opacity, draw) => {
    context.save();
    context.globalCompositeOperation = operation;
    context.globalAlpha = opacity;
    draw();
    context.restore();
  };
}

/** Draws only over what is there already. */
export const onLand = compositing("source-atop");
/** Draws only where the sheet is still clear. */
export const onSea = compositing("destination-over");

export function drawCover(sheet: Sheet): void {
  for (const { layer, classes, ground, fromZoom } of COVERS) {
    if (sheet.zoom < fromZoom) continue;
    fillAreas(sheet, ofClass(sheet.features(layer), classes), sheet.palette.ground[ground], SMALLEST.cover);
  }
}

export function drawInlandWater(sheet: Sheet): void {
  const { water } = sheet.palette.ground;
  const open = sheet.features("waterways").filter(({ properties }) => properties.brunnel !== "tunnel");
  strokeLines(sheet, ofClass(open, ["river", "canal"]), water, atZoom(RIVER_WIDTHS, sheet.zoom));
  strokeLines(sheet, ofClass(open, ["stream", "drain"]), water, atZoom(STREAM_WIDTHS, sheet.zoom));
  fillAreas(sheet, sheet.features("water"), water, Math.max(SMALLEST.water, SMALLEST_POND / 4 ** (16 - sheet.zoom)));
}

export function drawRunways(sheet: Sheet): void {
  const { runway } = sheet.palette.ground;
  const aeroways = sheet.features("aeroways");
  strokeLines(sheet, ofClass(aeroways, ["taxiway"]), runway, atZoom(TAXIWAY_WIDTHS, sheet.zoom));
  strokeLines(sheet, ofClass(aeroways, ["runway"]), runway, atZoom(RUNWAY_WIDTHS, sheet.zoom));
}

export function drawBuildings(sheet: Sheet): void {
  if (sheet.zoom < BUILDINGS_FROM_ZOOM) return;
  fillAreas(sheet, sheet.features("buildings"), sheet.palette.ground.building, SMALLEST.building);
}

/** Lets roads and woods die away rather than stop dead where the source does, but never inside Singapore. */
export function fadeDetail(sheet: Sheet, extent: Box): void {
  const kept = boxOfBounds(SERVICE_AREA, 0);
  const edges = boxOnSheet(sheet, {
    left: Math.min(extent.left, kept.left - EDGE_FADE),
    top: Math.min(extent.top, kept.top - EDGE_FADE),
    right: Math.max(extent.right, kept.right + EDGE_FADE),
    bottom: Math.max(extent.bottom, kept.bottom + EDGE_FADE),
  });
  onLand(sheet, 1, () => fadeEdges(sheet.context, edges, EDGE_FADE * 2 ** sheet.zoom, sheet.palette.ground.land));
}

export function drawSea({ context, palette }: Sheet): void {
  context.fillStyle = palette.ground.water;
  context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
}
