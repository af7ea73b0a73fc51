import sharp from "sharp";
import type { LatLon } from "@/domain/geo";
import { project, TILE_POINTS } from "@/domain/map/mercator";

/** A place's colour, as #RRGGBB, in the image of the tile that holds it. */
export async function colourAt(tile: Uint8Array, place: LatLon, zoom: number): Promise<string> {
  const { width } = await sharp(tile).metadata();
  const toPixel = (points: number): number => Math.floor(((points % TILE_POINTS) / TILE_POINTS) * width);
  const { x, y } = project(place, zoom);
  const pixel = await sharp(tile)
    .extract({ left: toPixel(x), top: toPixel(y), width: 1, height: 1 })
    .raw()
    .toBuffer();
  return `#${pixel.toString("hex", 0, 3).toUpperCase()}`;
}
