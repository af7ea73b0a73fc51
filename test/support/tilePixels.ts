import sharp from "sharp";
import { project } from "@/domain/map/mercator";
import { tileAt } from "../../tools/tiles/coverage";

/** The colour, as #RRGGBB, that a tile maker gives a place. */
export async function colourAt(makeTile, style, place, zoom) {
  const image = sharp(await makeTile(style, tileAt(place, zoom)));
  const { width } = await image.metadata();
  const { x, y } = project(place, zoom);
  const [left, top] = [x, y].map((points) => Math.floor(((points % 256) / 256) * width));
  const pixel = await image.extract({ left, top, width: 1, height: 1 }).removeAlpha().raw().toBuffer();
  return `#${pixel.toString("hex").toUpperCase()}`;
}
