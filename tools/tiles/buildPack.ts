import { createHash } from "node:crypto";
import limitConcurrency from "p-limit";
import sharp from "sharp";
import type { MapStyle } from "@/domain/map/mapStyle";
import { DRAWN_TILE_PIXELS, type TileAddress, tileAt, tilePath } from "@/domain/map/tile";
import type { PackHeader } from "@/domain/map/tilePack";
import { creditFor } from "./credit";
import { encodePack } from "./encodePack";
import { hasOneMapTiles, ONEMAP_TILE_PIXELS } from "./oneMapTiles";
import { type TileSet, WORKERS } from "./tileSet";

/** A stretch of the East Coast with sea, park, streets and an expressway. Its corner is a share of the tile's side. */
const THUMBNAIL_TILE = tileAt({ lat: 1.305, lon: 103.92 }, 14);
const THUMBNAIL_CORNER = 0.42;

export async function buildHeader(
  tiles: TileSet,
  style: MapStyle,
  coverage: readonly TileAddress[],
): Promise<PackHeader> {
  const tileSize = hasOneMapTiles(tiles.source, style) ? ONEMAP_TILE_PIXELS : DRAWN_TILE_PIXELS;
  const corner = Math.round(tileSize * THUMBNAIL_CORNER);
  const thumbnail = await sharp(await tiles.tile(style, THUMBNAIL_TILE))
    .extract({ left: corner, top: corner, width: tileSize / 2, height: tileSize / 2 })
    .jpeg()
    .toBuffer();
  return {
    id: createHash("sha256")
      .update([tiles.version, style, ...coverage.map(tilePath)].join())
      .digest("hex")
      .slice(0, 16),
    tileSize,
    maxZoom: Math.max(...coverage.map(({ z }) => z)),
    credit: creditFor(tiles.source, style),
    thumbnailUri: `data:image/jpeg;base64,${thumbnail.toString("base64")}`,
  };
}

export async function buildPack(
  tiles: TileSet,
  style: MapStyle,
  coverage: readonly TileAddress[],
  onTile?: () => void,
): Promise<Buffer<ArrayBuffer>> {
  // Asking for few at a time keeps the pool's queue short, so that a tile wanted on screen never waits for a pack.
  const inTurn = limitConcurrency(2 * WORKERS);
  const images = await Promise.all(
    coverage.map(async (address) => {
      const image = await inTurn(() => tiles.tile(style, address));
      onTile?.();
      return { ...address, image };
    }),
  );
  return encodePack(await buildHeader(tiles, style, coverage), images);
}
