import type { MapStyle } from "@/domain/map/mapStyle";
import { memoise, memoiseAsync } from "@/domain/map/memoise";
import { EMPTY_PACK_ID, type PackHeader } from "@/domain/map/tilePack";
import { type PackAssets, withPack } from "./packAssets";
import { isUnpacked, tileFolder, unpack } from "./unpackedTiles";

export interface TilesOnDisk {
  folderUri: string;
  tileSize: number;
  maxZoom: number;
}

type OnProgress = (fraction: number) => void;

export interface TileLibrary {
  header: (style: MapStyle) => Promise<PackHeader>;
  /** Unpacks the style unless that is done or under way. Null if its pack is empty. */
  open: (style: MapStyle, onProgress: OnProgress) => Promise<TilesOnDisk | null>;
}

export function createTileLibrary(packs: PackAssets): TileLibrary {
  const watchersOf = memoise<MapStyle, Set<OnProgress>>(() => new Set());
  const headerOf = memoiseAsync((style: MapStyle) => withPack(packs(style).header, (pack) => pack.header));

  const putOnDisk = memoiseAsync(async (style: MapStyle): Promise<TilesOnDisk | null> => {
    const header = await headerOf(style);
    if (header.id === EMPTY_PACK_ID) return null;
    if (!isUnpacked(style, header)) {
      const report: OnProgress = (fraction) => watchersOf(style).forEach((watcher) => watcher(fraction));
      report(0);
      await withPack(packs(style).tiles, (pack) => unpack(style, pack, report));
    }
    return { folderUri: tileFolder(style, header).uri, tileSize: header.tileSize, maxZoom: header.maxZoom };
  });

  return {
    header: headerOf,
    open: (style, onProgress) => {
      watchersOf(style).add(onProgress);
      return putOnDisk(style).finally(() => watchersOf(style).delete(onProgress));
    },
  };
}
