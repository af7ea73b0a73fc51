import sharp from "sharp";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoise, memoiseAsync } from "@/domain/map/memoise";
import { DRAWN_TILE_PIXELS } from "@/domain/map/tile";
import { PALETTE_PNG } from "../tileMaker";
import { type Channels, channelsOf, colourDistance, mix } from "./colour";
import { type Palette, PALETTES, trackColour } from "./palettes";

const SHAPE = { width: DRAWN_TILE_PIXELS, height: DRAWN_TILE_PIXELS, channels: 4 } as const;
const JPEG = { quality: 48, quantisationTable: 3, overshootDeringing: true };
/** Hard squeezing takes several times as long. It pays only on the close zooms, which are most of a pack. */
const SQUEEZE_FROM_ZOOM = 14;

/** An in-between shade any closer than this to another adds bytes but no smoothness. */
const SMALLEST_STEP = 8;

export function encodeTile(pixels: Buffer, style: MapStyle, zoom: number): Promise<Buffer> {
  const isSqueezed = zoom >= SQUEEZE_FROM_ZOOM;
  if (style === "satellite") {
    return sharp(pixels, { raw: SHAPE })
      .removeAlpha()
      .jpeg({ ...JPEG, trellisQuantisation: isSqueezed })
      .toBuffer();
  }
  const shadeCount = snapToShades(pixels, style);
  if (shadeCount === 1) return plainTile(`#${pixels.toString("hex", 0, 3)}`);
  // Sixteen shades or fewer fit two pixels to a byte.
  const options = { ...PALETTE_PNG, colours: shadeCount <= 16 ? 16 : 256, compressionLevel: isSqueezed ? 9 : 6 };
  return sharp(pixels, { raw: SHAPE }).png(options).toBuffer();
}

/** About a third of all tiles are open sea or bare land. */
const plainTile = memoiseAsync((background: string) =>
  sharp({ create: { ...SHAPE, background } })
    .png({ ...PALETTE_PNG, colours: 16 })
    .toBuffer(),
);

/**
 * Holds every tile of a style to the same few shades. That makes them small, and unlike choosing colours tile by tile
 * it shifts no flat colour at a tile's edge and loses no small badge. Returns how many shades it used.
 */
function snapToShades(pixels: Buffer, style: MapStyle): number {
  const nearestShade = shadeFinder(style);
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
  const used = new Set<number>();
  let lastPixel = 0;
  let shade = 0;
  for (let position = 0; position < words.length; position++) {
    const pixel = words[position] ?? 0;
    if (pixel !== lastPixel) {
      lastPixel = pixel;
      shade = nearestShade(pixel);
      used.add(shade);
    }
    words[position] = shade;
  }
  return used.size;
}

/** Pixels are RGBA bytes read as one little-endian word. */
const shadeFinder = memoise((style: MapStyle) => {
  const shades = shadesOf(PALETTES[style]);
  return memoise((pixel: number): number => {
    const wanted: Channels = [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
    const distances = shades.map((shade) => colourDistance(shade, wanted));
    const [red, green, blue] = shades[distances.indexOf(Math.min(...distances))] ?? wanted;
    return (0xff << 24) | (blue << 16) | (green << 8) | red;
  });
});

/** The style's own colours, and enough blends to keep edges and lettering smooth. */
function shadesOf(palette: Palette): Channels[] {
  const { ground, paving, ink, rail, halo } = palette;
  const tracks = Object.values(rail).map((colour) => trackColour(palette, colour));
  const surfaces = [...Object.values(ground), ...Object.values(paving), ...tracks];
  const lettering = [...Object.values(ink), ...Object.values(rail)];
  const blends = [
    ...lettering.flatMap((colour) => [1 / 3, 2 / 3].map((fraction) => mix(halo, colour, fraction))),
    ...surfaces.map((colour) => mix(ground.land, colour, 0.5)),
    mix(ground.water, ground.wood, 0.5),
  ];
  const shades = [...new Set([halo, ...surfaces, ...lettering])].map(channelsOf);
  for (const blend of blends.map(channelsOf)) {
    if (shades.every((shade) => colourDistance(shade, blend) >= SMALLEST_STEP)) shades.push(blend);
  }
  return shades;
}
