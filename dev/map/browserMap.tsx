import { lazy, type ReactNode } from "react";
import { CITY_CENTRE } from "@/domain/geo";
import { MAP_STYLES } from "@/domain/map/mapStyle";
import { type TileAddress, tileAt } from "@/domain/map/tile";
import type { MapService, MapSurfaceProps } from "@/services/map/MapService";
import { packDetails } from "@/services/map/packDetails";
import { createTileStore } from "./tileStore";

export interface BrowserMap extends MapService {
  /** Fetches the map's code and every style's overview, after which the map draws with no network. */
  preload: () => Promise<void>;
}

/** Stands in for the phone's map: Leaflet, showing the same tiles from the stand-in server. */
export function createBrowserMap(serverUrl: string): BrowserMap {
  // Not navigator.onLine, which is always false on a host with no network although the server answers.
  let isOffline = false;
  window.addEventListener("offline", () => (isOffline = true));
  window.addEventListener("online", () => (isOffline = false));
  const store = createTileStore(serverUrl, () => isOffline);

  const loadSurface = async (): Promise<{ default: MapService["Surface"] }> => {
    const { LeafletSurface } = await import("./LeafletSurface");
    return { default: (props: MapSurfaceProps): ReactNode => <LeafletSurface {...props} store={store} /> };
  };

  return {
    Surface: lazy(loadSurface),
    ...packDetails(store.header),
    preload: async () => {
      await loadSurface();
      // One at a time, since each holds a connection while the server draws it.
      for (const style of MAP_STYLES) {
        await store.header(style);
        await store.loadOverview(style);
      }
      await Promise.all(openingTiles().map((address) => store.loadTile("default", address, () => true)));
    },
  };
}

/** A screenful of the city centre at each zoom beyond the overview's, so that the map opens sharp even offline. */
function openingTiles(): TileAddress[] {
  return [14, 15, 16].flatMap((z) => {
    const { x, y } = tileAt(CITY_CENTRE, z);
    return [-1, 0, 1].flatMap((across) => [-2, -1, 0, 1, 2].map((down) => ({ z, x: x + across, y: y + down })));
  });
}
