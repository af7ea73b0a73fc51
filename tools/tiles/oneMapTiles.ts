import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoiseAsync } from "@/domain/map/memoise";
import { coveringTiles, type TileAddress, tileAt, tilePath } from "@/domain/map/tile";
import type { SourceFolder } from "../source/sourceFolder";
import { colourAt } from "./colourAt";
import { PALETTES } from "./draw/palettes";
import { PALETTE_PNG, type TileMaker } from "./tileMaker";

export const ONEMAP_TILE_PIXELS = 256;

export const ONEMAP_MIN_ZOOM = 11;
const OFF_EAST_COAST = { lat: 1.28, lon: 103.93 };
const PHOTO_QUALITY = 65;
const QUARTERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
] as const;

export function oneMapFolder(source: SourceFolder): string {
  return path.join(source.path, "map/onemap");
}

export function hasOneMapTiles(source: SourceFolder, style: MapStyle): boolean {
  return existsSync(path.join(oneMapFolder(source), style));
}

/** OneMap's own tiles. Those it lacks are cut from a parent, shrunk from their children, or plain sea. */
export function oneMapTiles(source: SourceFolder): TileMaker {
  const side = ONEMAP_TILE_PIXELS;
  const fileOf = (style: MapStyle, address: TileAddress): string =>
    path.join(oneMapFolder(source), style, `${tilePath(address)}.png`);

  const seaColour = memoiseAsync(async (style: MapStyle) => {
    const file = fileOf(style, tileAt(OFF_EAST_COAST, ONEMAP_MIN_ZOOM));
    return existsSync(file)
      ? colourAt(await readFile(file), OFF_EAST_COAST, ONEMAP_MIN_ZOOM)
      : PALETTES[style].ground.water;
  });

  const pictureOf = async (style: MapStyle, { z, x, y }: TileAddress): Promise<Sharp> => {
    const background = await seaColour(style);
    const cover = coveringTiles({ z, x, y }).find(({ address }) => existsSync(fileOf(style, address)));
    if (cover) {
      const cell = side / cover.scale;
      return sharp(fileOf(style, cover.address))
        .extract({ left: cover.column * cell, top: cover.row * cell, width: cell, height: cell })
        .resize(side)
        .flatten({ background });
    }
    const children = (z < ONEMAP_MIN_ZOOM ? QUARTERS : []).map(async ([column, row]) => {
      const child = await pictureOf(style, { z: z + 1, x: 2 * x + column, y: 2 * y + row });
      const input = await sharp(await child.png().toBuffer())
        .resize(side / 2)
        .toBuffer();
      return { input, left: (column * side) / 2, top: (row * side) / 2 };
    });
    return sharp({ create: { width: side, height: side, channels: 3, background } }).composite(
      await Promise.all(children),
    );
  };

  return async (style, address) => {
    const picture = await pictureOf(style, address);
    return (style === "satellite" ? picture.jpeg({ quality: PHOTO_QUALITY }) : picture.png(PALETTE_PNG)).toBuffer();
  };
}
