import { ACCENTS } from "@/domain/settings";
import { operatorColour, paletteFor } from "../palette";

/** WCAG 2's relative luminance and contrast ratio. */
function contrast(...pair: string[]) {
  const [darker, lighter] = pair
    .map((colour) => {
      const [red, green, blue] = [1, 3, 5]
        .map((start) => Number.parseInt(colour.slice(start, start + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
      return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
    })
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ["background", "card", "field", "accentTint", "warningTint", "dangerTint"];

const TEXT = {
  text: [...GROUNDS, "raised"],
  muted: GROUNDS,
  accent: ["background", "card", "field", "accentTint"],
  danger: ["background", "card", "dangerTint"],
  onAccent: ["accent"],
};

const CONTROLS = {
  outline: ["background", "card"],
  onAccent: ["outline"],
  warning: ["card", "warningTint"],
  seats: ["card", "hairline"],
  standing: ["card", "hairline"],
  limited: ["card", "hairline"],
};

test("black on white measures 21:1", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(["light", "dark"].flatMap((scheme) => ACCENTS.map((accent) => ({ scheme, accent }))))(
  "$scheme $accent",
  (appearance) => {
    const palette = paletteFor(appearance);
    const pairsBelow = (least: number, groundsByInk: Record<string, string[]>) =>
      Object.entries(groundsByInk).flatMap(([ink, grounds]) =>
        grounds
          .filter((ground) => !(contrast(palette[ink], palette[ground]) >= least))
          .map((ground) => `${ink} on ${ground}`),
      );

    test("holds text at 4.5:1", () => {
      expect(pairsBelow(4.5, TEXT)).toEqual([]);
    });

    test("holds controls, crowd bars and operators' dots at 3:1", () => {
      expect(pairsBelow(3, CONTROLS)).toEqual([]);
      for (const operator of ["SBST", "SMRT", "TTS", "GAS", "A newcomer"]) {
        expect(contrast(operatorColour(operator, appearance.scheme), palette.field)).toBeGreaterThanOrEqual(3);
      }
    });
  },
);
