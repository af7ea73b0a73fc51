import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, type Image, loadImage } from "@napi-rs/canvas";
import sharp from "sharp";
import * as z from "zod";
import type { SourceFolder } from "../../source/sourceFolder";
import { type Box, boxOfBounds } from "../geometry";
import { fadeEdges } from "./fadeEdges";
import { boxOnSheet, type Sheet } from "./sheet";

type Surface = "land" | "sea";

export interface Imagery {
  images: Record<Surface, Image>;
  /** At zoom 0. So near the equator, an equirectangular picture needs no warping. */
  box: Box;
}

const boundsSchema = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });

/** Per channel. Dims the glare of bare ground, so that routes and names stand out, and takes off a purple cast. */
const GAIN = [0.5, 0.51, 0.48];
const LIFT = [16, 27, 18];
/** The share of the picture's height over which each edge fades away. On flat sea an edge shows sooner. */
const FEATHER: Record<Surface, number> = { land: 0.05, sea: 0.4 };

/** The source's satellite picture, toned and with soft edges, or null if it has none. */
export async function loadImagery(source: SourceFolder): Promise<Imagery | null> {
  const file = path.join(source.path, "map/satellite.png");
  if (!existsSync(file)) return null;
  const bounds = await readFile(path.join(source.path, "map/satellite-bounds.json"), "utf8");

  const toned = await loadImage(
    await sharp(file).removeAlpha().linear(GAIN, LIFT).png({ compressionLevel: 0 }).toBuffer(),
  );
  const { width, height } = toned;
  const feathered = async (surface: Surface): Promise<Image> => {
    const context = createCanvas(width, height).getContext("2d");
    context.drawImage(toned, 0, 0);
    context.globalCompositeOperation = "destination-out";
    fadeEdges(context, { left: 0, top: 0, right: width, bottom: height }, height * FEATHER[surface], "#000000");
    return loadImage(await context.canvas.encode("png"));
  };

  const [land, sea] = await Promise.all([feathered("land"), feathered("sea")]);
  return { images: { land, sea }, box: boxOfBounds(boundsSchema.parse(JSON.parse(bounds)), 0) };
}

export function drawImagery(sheet: Sheet, { images, box }: Imagery, surface: Surface): void {
  const image = images[surface];
  const { left, top, right, bottom } = boxOnSheet(sheet, box);
  // "medium" averages pixels when shrinking; "high" is smoother when enlarging.
  sheet.context.imageSmoothingQuality = (right - left) * 2 < image.width ? "medium" : "high";
  sheet.context.drawImage(image, left, top, right - left, bottom - top);
}
