import { createCanvas } from "@napi-rs/canvas";
import { memoise, memoiseAsync } from "@/domain/map/memoise";
import { DRAWN_TILE_PIXELS } from "@/domain/map/tile";
import type { SourceFolder } from "../../source/sourceFolder";
import { boxAround } from "../geometry";
import { drawLabels, layOutLabels } from "../labels/layOutLabels";
import { openLayers } from "../layers/layers";
import type { TileMaker } from "../tileMaker";
import { encodeTile } from "./encodeTile";
import {
  drawBuildings,
  drawCover,
  drawInlandWater,
  drawLand,
  drawRunways,
  drawSea,
  fadeDetail,
  onLand,
  onSea,
} from "./ground";
import { drawImagery, loadImagery } from "./imagery";
import { PALETTES } from "./palettes";
import { createSheet } from "./sheet";
import { drawRail, drawRoads } from "./transport";

/** The imagery is coarse, so a wash of mapped woods and buildings gives it back their outlines. */
const OPACITY_OVER_IMAGERY = 0.35;
/** Enough to give the water depth, without its blotches. */
const IMAGERY_OPACITY_AT_SEA = 0.3;

/** Draws the four styles from a source folder's vector layers. */
export function drawnTiles(source: SourceFolder): TileMaker {
  const layers = openLayers(source);
  const extent = boxAround(layers("land").all.flatMap(({ paths }) => paths));
  const labelsAt = memoise((zoom: number) => layOutLabels(layers, zoom));
  const imageryOf = memoiseAsync(loadImagery);
  // Shared by every tile: the native memory of a canvas per tile triggers frequent full garbage collections.
  const context = createCanvas(DRAWN_TILE_PIXELS, DRAWN_TILE_PIXELS).getContext("2d");

  return async (style, address) => {
    const imagery = style === "satellite" ? await imageryOf(source) : null;
    const opacity = imagery ? OPACITY_OVER_IMAGERY : 1;
    const sheet = createSheet(context, address, PALETTES[style], layers);

    drawLand(sheet, extent);
    if (imagery) onLand(sheet, 1, () => drawImagery(sheet, imagery, "land"));
    onLand(sheet, opacity, () => drawCover(sheet));
    onLand(sheet, 1, () => drawInlandWater(sheet));
    drawRunways(sheet);
    onLand(sheet, opacity, () => drawBuildings(sheet));
    drawRoads(sheet);
    drawRail(sheet);
    fadeDetail(sheet, extent);
    if (imagery) onSea(sheet, IMAGERY_OPACITY_AT_SEA, () => drawImagery(sheet, imagery, "sea"));
    onSea(sheet, 1, () => drawSea(sheet));
    drawLabels(sheet, labelsAt(address.z));

    const { data } = sheet.context.getImageData(0, 0, DRAWN_TILE_PIXELS, DRAWN_TILE_PIXELS);
    return encodeTile(Buffer.from(data.buffer), style, address.z);
  };
}
