import type { ComponentType, ReactNode, Ref } from "react";
import type { ImageURISource } from "react-native";
import type { MapStyle } from "@/domain/map/mapStyle";
import type { MapCredit, MapHandle, MapScene } from "@/domain/map/surface";

export interface MapSurfaceProps extends MapScene<ReactNode> {
  ref?: Ref<MapHandle>;
}

export interface MapService {
  /** Fills its parent, and draws no text or theme of its own. Its library loads when it is first shown. */
  Surface: ComponentType<MapSurfaceProps>;
  getCredit: (style: MapStyle) => Promise<MapCredit>;
  /** A square piece of the map, or null where the app was built without tiles. */
  getThumbnail: (style: MapStyle) => Promise<ImageURISource | null>;
}
