import type { BusType, Load } from "./arrival";

const wheel = (x: number): string => `M${x} 11.4a.7.7 0 0 0 0 1.4a.7.7 0 0 0 0-1.4`;

const body = (left: number, right: number, top: number): string =>
  `M${left + 2} ${top}H${right - 2}q2 0 2 2V10q0 1.4-1.4 1.4H${left + 1.4}q-1.4 0-1.4-1.4V${top + 2}q0-2 2-2z`;

const windows = (y: number, lefts: number[]): string => lefts.map((left) => `M${left} ${y}h1.8`).join("");

export const GLYPH_HEIGHT = 14;

/** Side views, told apart by outline. */
export const BUS_OUTLINES: Record<BusType, { width: number; path: string }> = {
  single: { width: 19, path: body(1, 18, 4.6) + windows(7.4, [4.2, 8.6, 13]) + wheel(5) + wheel(14) },
  double: {
    width: 19,
    path: body(1, 18, 1) + windows(4, [4.2, 8.6, 13]) + windows(7.6, [4.2, 8.6, 13]) + wheel(5) + wheel(14),
  },
  bendy: {
    width: 25,
    path: `${body(1, 10.6, 4.6)}${body(13, 24, 4.6)}M10.6 8h2.4${windows(7.4, [4.8, 15.6, 19.6])}${wheel(5.6)}${wheel(16)}${wheel(21)}`,
  },
};

/** More bars for a fuller bus, so that crowding does not rest on colour. */
export const CROWD_BARS: Record<Load, string> = {
  seats: "M2 11.5V8.5",
  standing: "M2 11.5V8.5M7 11.5V5.5",
  limited: "M2 11.5V8.5M7 11.5V5.5M12 11.5V2.5",
};
