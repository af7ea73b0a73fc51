import limitConcurrency from "p-limit";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoise, memoiseAsync } from "@/domain/map/memoise";
import { type CoveringTile, coveringTiles, type TileAddress, tilePath } from "@/domain/map/tile";
import { type PackHeader, packInMemory, readTilePack, type TilePack } from "@/domain/map/tilePack";
import { serverPacks, styleUrl } from "./serverPacks";

/** The tiles that the page holds: the overview packs, and whatever the server has drawn for it. */
export interface TileStore {
  header: (style: MapStyle) => Promise<PackHeader>;
  loadOverview: (style: MapStyle) => Promise<void>;
  /** Asks the server for a tile, unless it is held or has been given up by its turn. */
  loadTile: (style: MapStyle, address: TileAddress, isWanted: () => boolean) => Promise<void>;
  /** The tile if it is held, or else the nearest of its parents that is. */
  bestCover: (style: MapStyle, address: TileAddress) => (CoveringTile & { url: string }) | null;
}

type ImageBytes = Uint8Array<ArrayBuffer>;

/** A browser opens six connections to a host. This leaves some free, so that arrivals never queue behind tiles. */
const TILE_CONNECTIONS = 3;

export function createTileStore(serverUrl: string, isOffline: () => boolean): TileStore {
  const packUrls = serverPacks(serverUrl);
  const imagesOf = memoise<MapStyle, Map<string, ImageBytes>>(() => new Map());
  const urlOf = memoise((image: ImageBytes) => URL.createObjectURL(new Blob([image])));
  const inTurn = limitConcurrency(TILE_CONNECTIONS);

  const download = async (url: string): Promise<ImageBytes> => {
    // A request that is bound to fail would still be logged as an error.
    if (isOffline()) throw new Error("The browser is offline.");
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
  };
  const downloadPack = async (url: string): Promise<TilePack> => readTilePack(packInMemory(await download(url)));

  return {
    header: memoiseAsync(async (style) => (await downloadPack(packUrls(style).header)).header),

    loadOverview: memoiseAsync(async (style) => {
      const { tiles } = await downloadPack(packUrls(style).tiles);
      for (const tile of tiles) imagesOf(style).set(tilePath(tile), tile.readImage());
    }),

    loadTile: async (style, address, isWanted) => {
      const path = tilePath(address);
      if (imagesOf(style).has(path)) return;
      await inTurn(async () => {
        if (isWanted()) imagesOf(style).set(path, await download(`${styleUrl(serverUrl, style)}/${path}`));
      });
    },

    bestCover: (style, address) => {
      for (const cover of coveringTiles(address)) {
        const image = imagesOf(style).get(tilePath(cover.address));
        if (image) return { ...cover, url: urlOf(image) };
      }
      return null;
    },
  };
}
