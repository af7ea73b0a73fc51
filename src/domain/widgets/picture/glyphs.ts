import type { BusType, Load } from "../../arrivals/arrival";
import { BUS_OUTLINES, CROWD_BARS, GLYPH_HEIGHT } from "../../arrivals/glyphs";
import type { GlyphPart, Ink, WidgetPaint } from "./parts";

const BADGE_HEIGHT = 11;
const RING = "M7 1.6a5.4 5.4 0 0 0 0 10.8a5.4 5.4 0 0 0 0-10.8";

const SYMBOLS = {
  refresh: "M11.6 8.6A4.8 4.8 0 1 1 11.2 4.8M11.7 1.7V5H8.4",
  open: "M5.2 2.6L9.6 7L5.2 11.4",
  timetable: `${RING}M7 4.2V7.2L9 8.4`,
  lock: "M3.8 6.2h6.4q1 0 1 1v4.2q0 1-1 1H3.8q-1 0-1-1V7.2q0-1 1-1zM4.6 6.2V4a2.4 2.4 0 0 1 4.8 0v2.2",
  star: "M7 1.5L8.7 5.1L12.6 5.6L9.7 8.3L10.5 12.2L7 10.3L3.5 12.2L4.3 8.3L1.4 5.6L5.3 5.1z",
  pin: "M7 12.7C4.4 9.8 2.9 7.7 2.9 5.6a4.1 4.1 0 0 1 8.2 0C11.1 7.7 9.6 9.8 7 12.7zM7 4.4a1.2 1.2 0 0 0 0 2.4a1.2 1.2 0 0 0 0-2.4",
  noEntry: `${RING}M4.4 7h5.2`,
};

export function symbol(name: keyof typeof SYMBOLS, size: number, ink: Ink): GlyphPart {
  return glyph(GLYPH_HEIGHT, size, stroke(SYMBOLS[name], ink, 1.6));
}

export function busTypeBadge(type: BusType, { colours }: WidgetPaint): GlyphPart {
  const { width, path } = BUS_OUTLINES[type];
  return glyph(width, BADGE_HEIGHT, stroke(path, colours.muted, 1.4));
}

export function crowdBadge(load: Load, isStale: boolean, { colours }: WidgetPaint): GlyphPart {
  const bars = (level: Load, ink: Ink): string => stroke(CROWD_BARS[level], ink, 3.4);
  const drawing = bars("limited", colours.hairline) + bars(load, isStale ? colours.muted : colours[load]);
  return glyph(GLYPH_HEIGHT, BADGE_HEIGHT, drawing);
}

function stroke(path: string, ink: Ink, width: number): string {
  return `<path d="${path}" fill="none" stroke="${ink}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function glyph(unitsWide: number, height: number, drawing: string): GlyphPart {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${unitsWide} ${GLYPH_HEIGHT}">${drawing}</svg>`;
  return { type: "glyph", svg, width: Math.round((height * unitsWide) / GLYPH_HEIGHT), height };
}
