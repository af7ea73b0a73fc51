import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import type { Ink, Palette } from "../draw/palettes";
import { BASELINE_DROP, drawText, fontOf, type Lettering, textWidth } from "./lettering";
import type { MapSymbol } from "./pointLabel";

export type IconName = keyof typeof glyphs;

export interface BadgePart {
  text: string;
  colour: (palette: Palette) => string;
}

const ICON_SIZE = 11;
const BADGE_LETTERING: Lettering = { face: "bold", size: 8.5, ink: "place" };
const BADGE_TEXT_PADDING = 3.5;
const BADGE_RADIUS = 4;
const BADGE_OUTLINE = 2;

export const LETTERED_BADGE_HEIGHT = 13;

export function icon(name: IconName, ink: Ink): MapSymbol {
  const runs = [{ text: String.fromCodePoint(glyphs[name]), x: 0, y: 0, angle: 0 }];
  return {
    width: ICON_SIZE,
    height: ICON_SIZE,
    draw: (sheet) => drawText(sheet, runs, { face: "icons", size: ICON_SIZE, ink }),
  };
}

/** A row of coloured parts, like the codes on a station's signs. A part with no text is square. */
export function badge(parts: readonly BadgePart[], height: number): MapSymbol {
  const widthOf = ({ text }: BadgePart): number =>
    text ? Math.round(textWidth(text, BADGE_LETTERING) + 2 * BADGE_TEXT_PADDING) : height;
  const width = parts.reduce((sum, part) => sum + widthOf(part), 0);
  const radius = Math.min(BADGE_RADIUS, height / 2);

  return {
    width,
    height,
    draw: ({ context, palette }) => {
      context.font = fontOf(BADGE_LETTERING);
      context.strokeStyle = palette.halo;
      context.lineWidth = BADGE_OUTLINE;
      context.beginPath();
      context.roundRect(-width / 2, -height / 2, width, height, radius);
      context.stroke();

      let left = -width / 2;
      parts.forEach((part, position) => {
        const leftRadius = position === 0 ? radius : 0;
        const rightRadius = position === parts.length - 1 ? radius : 0;
        context.fillStyle = part.colour(palette);
        context.beginPath();
        context.roundRect(left, -height / 2, widthOf(part), height, [leftRadius, rightRadius, rightRadius, leftRadius]);
        context.fill();
        context.fillStyle = palette.halo;
        context.fillText(part.text, left + BADGE_TEXT_PADDING, BADGE_LETTERING.size * BASELINE_DROP);
        left += widthOf(part);
      });
    },
  };
}
