import type { Appearance, Scheme } from "@/domain/pro/appearance";
import type { Accent } from "@/domain/settings";

export type Colour = `#${string}`;

const LIGHT = {
  background: "#F7F8FA",
  card: "#FFFFFF",
  field: "#EBECEF",
  /** The chosen segment, lifted off its field. */
  raised: "#FFFFFF",
  hairline: "#DDE0E5",
  /** The edge of a control that is off. */
  outline: "#858C98",
  text: "#12151A",
  muted: "#5D6470",
  onAccent: "#FFFFFF",
  seats: "#15803D",
  standing: "#B45309",
  limited: "#C62828",
  scrim: "#12151A66",
} satisfies Record<string, Colour>;

type Neutrals = Record<keyof typeof LIGHT, Colour>;

const DARK: Neutrals = {
  background: "#0D1014",
  card: "#181C23",
  field: "#252B35",
  raised: "#3A4250",
  hairline: "#303743",
  outline: "#737D8C",
  text: "#F1F3F6",
  muted: "#9EA7B4",
  onAccent: "#0D1014",
  seats: "#4ADE80",
  standing: "#FBBF24",
  limited: "#FF7B72",
  scrim: "#000000A6",
};

const ACCENT_COLOURS: Record<Accent, Record<Scheme, Colour>> = {
  blue: { light: "#0163CF", dark: "#6AAEFF" },
  indigo: { light: "#4F46C8", dark: "#A5A0FF" },
  orchid: { light: "#8A35B5", dark: "#D39BF5" },
  rose: { light: "#C2256B", dark: "#FF8FBC" },
  red: { light: "#C4302B", dark: "#FF958C" },
  amber: { light: "#A85200", dark: "#FFB15C" },
  green: { light: "#18793C", dark: "#62D58A" },
  teal: { light: "#00747F", dark: "#4FD1D9" },
};

const OPERATOR_COLOURS = new Map<string, Record<Scheme, Colour>>([
  ["SBST", { light: "#8B3FAE", dark: "#BC7FE0" }],
  ["SMRT", { light: "#D92B35", dark: "#FF6B70" }],
  ["TTS", { light: "#178A47", dark: "#3CC777" }],
  ["GAS", { light: "#AD7F00", dark: "#F5C518" }],
]);

const TINT_STRENGTH: Record<Scheme, number> = { light: 0.1, dark: 0.14 };

export interface Palette extends Neutrals {
  accent: Colour;
  accentTint: Colour;
  warning: Colour;
  warningTint: Colour;
  danger: Colour;
  dangerTint: Colour;
}

export type ColourName = keyof Palette;

export function paletteFor({ scheme, accent }: Appearance): Palette {
  const neutrals = neutralsFor(scheme);
  const tint = (colour: Colour): Colour => blend(neutrals.card, colour, TINT_STRENGTH[scheme]);
  return {
    ...neutrals,
    accent: ACCENT_COLOURS[accent][scheme],
    accentTint: tint(ACCENT_COLOURS[accent][scheme]),
    warning: neutrals.standing,
    warningTint: tint(neutrals.standing),
    danger: neutrals.limited,
    dangerTint: tint(neutrals.limited),
  };
}

export function operatorColour(operator: string, scheme: Scheme): Colour {
  return OPERATOR_COLOURS.get(operator)?.[scheme] ?? neutralsFor(scheme).muted;
}

function neutralsFor(scheme: Scheme): Neutrals {
  return scheme === "dark" ? DARK : LIGHT;
}

function blend(base: Colour, overlay: Colour, strength: number): Colour {
  const channels = [1, 3, 5].map((start) => {
    const channelOf = (colour: Colour): number => Number.parseInt(colour.slice(start, start + 2), 16);
    const value = Math.round(channelOf(base) * (1 - strength) + channelOf(overlay) * strength);
    return value.toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}
