import sharp from "sharp";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoise } from "@/domain/map/memoise";
import { DRAWN_TILE_PIXELS } from "@/domain/map/tile";
import { type Channels, channelsOf, colourDistance, mix } from "./colour";
import { type Palette, PALETTES, trackColour } from "./palettes";

export const JPEG_OPTIONS = { quality: 50 };

/** An in-between shade any closer than this to another adds bytes but no smoothness. */
const SMALLEST_STEP = 6;

export function encodeTile(pixels: Uint8ClampedArray, style: MapStyle): Promise<Buffer> {
  const raw = { width: DRAWN_TILE_PIXELS, height: DRAWN_TILE_PIXELS, channels: 4 } as const;
  if (style === "satellite") return sharp(pixels, { raw }).removeAlpha().jpeg(JPEG_OPTIONS).toBuffer();
  snapToShades(pixels, style);
  return sharp(pixels, { raw }).png({ palette: true, dither: 0, effort: 3, compressionLevel: 9 }).toBuffer();
}

/**
 * Holds every tile of a style to the same few shades. That makes them small, and unlike choosing colours tile by tile
 * it shifts no flat colour at a tile's edge and loses no small badge.
 */
function snapToShades(pixels: Uint8ClampedArray, style: MapStyle): void {
  const nearestShade = shadeFinder(style);
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
  let lastPixel = 0;
  let shade = 0;
  words.forEach((pixel, position) => {
    if (pixel !== lastPixel) shade = nearestShade(pixel);
    lastPixel = pixel;
    words[position] = shade;
  });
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
    ...lettering.flatMap((colour) => [0.25, 0.5, 0.75].map((fraction) => mix(halo, colour, fraction))),
    ...surfaces.map((colour) => mix(ground.land, colour, 0.5)),
    mix(ground.water, ground.wood, 0.5),
  ];
  const shades = [...new Set([halo, ...surfaces, ...lettering])].map(channelsOf);
  for (const blend of blends.map(channelsOf)) {
    if (shades.every((shade) => colourDistance(shade, blend) >= SMALLEST_STEP)) shades.push(blend);
  }
  return shades;
}
