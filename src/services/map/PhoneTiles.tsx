import { Paths } from "expo-file-system";
import { memo, type ReactNode } from "react";
import { UrlTile } from "react-native-maps";
import { DRAWN_TILE_PIXELS, MAX_TILE_ZOOM } from "@/domain/map/tile";
import type { TilesOnDisk } from "../tiles/tileLibrary";

/** With no age set, every read of a tile would also write its date. */
const TEN_YEARS_IN_SECONDS = 315_360_000;

/**
 * An offline tile cache is the only kind of overlay that upscales on both platforms. It must be the map's first child
 * and stay mounted, so until there are tiles it points at a folder that holds none.
 */
export const PhoneTiles = memo(function PhoneTiles({ tiles }: { tiles: TilesOnDisk | null }): ReactNode {
  const folderUri = (tiles?.folderUri ?? Paths.cache.uri).replace(/\/$/, "");
  return (
    <UrlTile
      urlTemplate={`${folderUri}/{z}/{x}/{y}`}
      tileCachePath={decodeURIComponent(folderUri.replace("file://", ""))}
      tileCacheMaxAge={TEN_YEARS_IN_SECONDS}
      tileSize={tiles?.tileSize ?? DRAWN_TILE_PIXELS}
      maximumNativeZ={tiles?.maxZoom ?? MAX_TILE_ZOOM}
      offlineMode
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
});
