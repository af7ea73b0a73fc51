import type { MapStyle } from "@/domain/map/mapStyle";
import type { PackHeader } from "@/domain/map/tilePack";
import type { MapService } from "./MapService";

/** The part of a map service that each style's pack answers. */
export function packDetails(headerOf: (style: MapStyle) => Promise<PackHeader>): Omit<MapService, "Surface"> {
  return {
    getCredit: async (style) => (await headerOf(style)).credit,
    getThumbnail: async (style) => {
      const { thumbnailUri } = await headerOf(style);
      return thumbnailUri ? { uri: thumbnailUri } : null;
    },
  };
}
