import { type Request, Router } from "express";
import * as z from "zod";
import { MAP_STYLES, type MapStyle } from "@/domain/map/mapStyle";
import { memoiseAsync } from "@/domain/map/memoise";
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from "@/domain/map/tile";
import { buildHeader, buildPack } from "../../tools/tiles/buildPack";
import { packCoverage } from "../../tools/tiles/coverage";
import { EMPTY_PACK, encodePack } from "../../tools/tiles/encodePack";
import { hasMap } from "../../tools/tiles/hasMap";
import { imageType } from "../../tools/tiles/tileMaker";
import type { TileSet } from "../../tools/tiles/tileSet";

const wholeNumber = z
  .string()
  .regex(/^\d{1,5}$/)
  .transform(Number);
const addressSchema = z
  .object({ z: wholeNumber, x: wholeNumber, y: wholeNumber })
  .refine((tile) => tile.z >= MIN_TILE_ZOOM && tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z);

/** Each style's tiles, overview pack and that pack's header. Nothing is read or drawn until it is asked for. */
export function tileRoutes(tileSet: TileSet): Router {
  const { source } = tileSet;
  const coverage = packCoverage([], "overview");
  const packs = {
    "header.pack": memoiseAsync(async (style: MapStyle) => encodePack(await buildHeader(tileSet, style, coverage), [])),
    "overview.pack": memoiseAsync((style: MapStyle) => buildPack(tileSet, style, coverage)),
  };

  const router = Router();
  for (const [name, packOf] of Object.entries(packs)) {
    router.get(`/:style/${name}`, async (request, response) => {
      const style = styleOf(request);
      if (style) response.send(hasMap(source, style) ? await packOf(style) : EMPTY_PACK);
      else response.sendStatus(404);
    });
  }
  router.get("/:style/:z/:x/:y", async (request, response) => {
    const style = styleOf(request);
    const address = addressSchema.safeParse(request.params).data;
    if (!style || !address || !hasMap(source, style)) {
      response.sendStatus(404);
      return;
    }
    const image = await tileSet.tile(style, address);
    response.type(imageType(style)).send(Buffer.from(image));
  });
  return router;
}

function styleOf(request: Request): MapStyle | undefined {
  return MAP_STYLES.find((style) => style === request.params.style);
}
