import type { Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent } from "react";
import type { MapStyle } from "@/domain/map/mapStyle";
import type { MapStatus } from "@/domain/map/surface";
import { EMPTY_PACK_ID } from "@/domain/map/tilePack";
import { StoreTileLayer } from "./StoreTileLayer";
import type { TileStore } from "./tileStore";

export function useTileLayer(
  map: LeafletMap,
  store: TileStore,
  style: MapStyle,
  onStatusChange: (status: MapStatus) => void,
): void {
  const report = useEffectEvent(onStatusChange);

  useEffect(() => {
    const layer = new StoreTileLayer(store, style).addTo(map);
    const checkStatus = async (): Promise<void> => {
      const status = await store.header(style).then<MapStatus, MapStatus>(
        ({ id }) => ({ kind: id === EMPTY_PACK_ID ? "noTiles" : "ready" }),
        () => ({ kind: "failed" }),
      );
      if (map.hasLayer(layer)) report(status);
    };
    const sharpen = (): void => {
      layer.remove().addTo(map);
      void checkStatus();
    };

    void checkStatus();
    window.addEventListener("online", sharpen);
    return () => {
      window.removeEventListener("online", sharpen);
      layer.remove();
    };
  }, [map, store, style]);
}
