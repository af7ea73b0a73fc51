import type { Point } from "@/domain/map/mercator";
import { boxCentredOn, type Path, resample } from "../geometry";
import type { Label } from "./label";
import { drawText, type Lettering, type TextRun, textWidth } from "./lettering";

/** In points. */
const STEP = 4;
const END_MARGIN = 4;
const SAME_NAME_SPACING = 260;
/** In steps: between the places tried, and each way from a letter to find its slope. */
const TRY_EVERY = 4;
const SLOPE_REACH = 2;
/** In radians, between any two letters. Under the first, the name is set in one straight run. */
const NEARLY_STRAIGHT = 0.1;
const SHARPEST_BEND = 0.65;

/** The places along a path where a name lies smoothly, from its middle outwards. */
export function* pathLabels(name: string, path: Path, lettering: Lettering): Generator<Label> {
  const points = resample(path, STEP);
  const reach = Math.ceil((textWidth(name, lettering) / 2 + END_MARGIN) / STEP);
  const middle = Math.floor((points.length - 1) / 2);

  for (let shift = 0; shift <= middle - reach; shift += TRY_EVERY) {
    for (const centre of new Set([middle + shift, middle - shift])) {
      const stretch = points.slice(centre - reach, centre + reach + 1);
      if (pointAt(stretch, 0).x > pointAt(stretch, stretch.length).x) stretch.reverse();
      const bend = bendOf(stretch);
      if (bend > SHARPEST_BEND) continue;
      yield {
        anchor: pointAt(stretch, reach),
        boxes: stretch
          .filter((_, step) => step % 2 === 0)
          .map((point) => boxCentredOn(point, lettering.size + 3, lettering.size + 3)),
        subject: name,
        spacing: SAME_NAME_SPACING,
        draw: (sheet) => {
          const straight = { text: name, x: 0, y: 0, angle: slopeAt(stretch, reach, reach) };
          drawText(sheet, bend < NEARLY_STRAIGHT ? [straight] : lettersAlong(name, stretch, lettering), lettering);
        },
      };
    }
  }
}

function lettersAlong(name: string, stretch: Path, lettering: Lettering): TextRun[] {
  const middle = (stretch.length - 1) / 2;
  const anchor = pointAt(stretch, middle);
  const halfWidth = textWidth(name, lettering) / 2;
  return [...name].map((text, position) => {
    // Measuring from the start of the name keeps its kerning.
    const along = textWidth(name.slice(0, position + 1), lettering) - textWidth(text, lettering) / 2;
    const step = middle + (along - halfWidth) / STEP;
    const { x, y } = pointAt(stretch, step);
    return { text, x: x - anchor.x, y: y - anchor.y, angle: slopeAt(stretch, step, SLOPE_REACH) };
  });
}

function bendOf(stretch: Path): number {
  const slopes = stretch.map((_, step) => slopeAt(stretch, step, 1));
  return Math.max(...slopes) - Math.min(...slopes);
}

function slopeAt(stretch: Path, step: number, reach: number): number {
  const from = pointAt(stretch, step - reach);
  const to = pointAt(stretch, step + reach);
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** `step` may be a fraction, and stops at either end. */
function pointAt(stretch: Path, step: number): Point {
  const within = Math.max(0, Math.min(stretch.length - 1, step));
  const from = stretch[Math.floor(within)] ?? { x: 0, y: 0 };
  const to = stretch[Math.ceil(within)] ?? from;
  return { x: from.x + (to.x - from.x) * (within % 1), y: from.y + (to.y - from.y) * (within % 1) };
}
