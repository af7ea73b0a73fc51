import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { memoise } from "@/domain/map/memoise";
import type { Ink } from "../draw/palettes";
import type { Sheet } from "../draw/sheet";

const FONT_FILES = {
  italic: "@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf",
  medium: "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
  semibold: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  bold: "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  icons: "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf",
};

for (const [face, file] of Object.entries(FONT_FILES))
  GlobalFonts.registerFromPath(require.resolve(file), `map_${face}`);

export interface Lettering {
  face: keyof typeof FONT_FILES;
  size: number;
  ink: Ink;
}

/** Text centred on a spot, and turned about it. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  angle: number;
}

const HALO_WIDTH = 2.6;
/** From the middle of Inter's capitals down to its baseline, as a share of its size. */
export const BASELINE_DROP = 0.35;

export function fontOf({ face, size }: Lettering): string {
  return `${size}px map_${face}`;
}

const rulerFor = memoise((font: string) => {
  const context = createCanvas(1, 1).getContext("2d");
  context.font = font;
  return memoise((text: string) => context.measureText(text).width);
});

export function textWidth(text: string, lettering: Lettering): number {
  return rulerFor(fontOf(lettering))(text);
}

/** Every halo goes down before any letter, so that none bites into its neighbour. */
export function drawText({ context, palette }: Sheet, runs: readonly TextRun[], lettering: Lettering): void {
  context.font = fontOf(lettering);
  context.lineWidth = HALO_WIDTH;
  context.strokeStyle = palette.halo;
  context.fillStyle = palette.ink[lettering.ink];
  for (const paint of ["strokeText", "fillText"] as const) {
    for (const { text, x, y, angle } of runs) {
      context.save();
      context.translate(x, y);
      context.rotate(angle);
      context[paint](text, -textWidth(text, lettering) / 2, lettering.size * BASELINE_DROP);
      context.restore();
    }
  }
}
