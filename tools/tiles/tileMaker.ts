import type { MapStyle } from "@/domain/map/mapStyle";
import type { TileAddress } from "@/domain/map/tile";

/** Gives a tile's image: a JPEG for satellite, a palette PNG for the rest. */
export type TileMaker = (style: MapStyle, address: TileAddress) => Promise<Uint8Array>;

/** With less effort than this, sharp rounds colours off. */
export const PALETTE_PNG = { palette: true, dither: 0, effort: 4 };

export function imageType(style: MapStyle): string {
  return style === "satellite" ? "image/jpeg" : "image/png";
}
