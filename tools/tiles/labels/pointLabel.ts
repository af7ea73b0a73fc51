import type { Size } from "@/domain/map/camera";
import type { Point } from "@/domain/map/mercator";
import type { Sheet } from "../draw/sheet";
import { boxCentredOn } from "../geometry";
import type { Label } from "./label";
import { drawText, type Lettering, textWidth } from "./lettering";
import { wrapName } from "./names";

/** Drawn centred on the context's origin. */
export interface MapSymbol extends Size {
  draw: (sheet: Sheet) => void;
}

const LINE_HEIGHT = 1.15;
const SYMBOL_GAP = 2;
const CLEARANCE = 3;
const SAME_NAME_SPACING = 160;

/** A name centred on a spot, with `clearance` kept free around it. */
export function nameLabel(name: string, anchor: Point, lettering: Lettering, clearance: number): Label {
  const { width, height, draw } = nameBlock(name, lettering);
  const boxes = [boxCentredOn(anchor, width + 2 * clearance, height + 2 * clearance)];
  return { anchor, boxes, subject: name, spacing: SAME_NAME_SPACING, draw };
}

export function symbolLabel(subject: string, anchor: Point, { width, height, draw }: MapSymbol): Label {
  const boxes = [boxCentredOn(anchor, width + CLEARANCE, height + CLEARANCE)];
  return { anchor, boxes, subject, spacing: SAME_NAME_SPACING, draw };
}

/** A symbol with its name below, above, right and left of it. They share a subject, so only the first to fit is kept. */
export function namedSymbolLabels(name: string, anchor: Point, symbol: MapSymbol, lettering: Lettering): Label[] {
  const bare = symbolLabel(name, anchor, symbol);
  const block = nameBlock(name, lettering);
  const across = (symbol.width + block.width) / 2 + 2 * SYMBOL_GAP;
  const down = (symbol.height + block.height) / 2 + SYMBOL_GAP;
  const offsets = [
    { x: 0, y: down },
    { x: 0, y: -down },
    { x: across, y: 0 },
    { x: -across, y: 0 },
  ];
  return offsets.map(({ x, y }) => ({
    ...bare,
    boxes: [
      ...bare.boxes,
      boxCentredOn({ x: anchor.x + x, y: anchor.y + y }, block.width + 2 * CLEARANCE, block.height + 2 * CLEARANCE),
    ],
    draw: (sheet) => {
      symbol.draw(sheet);
      sheet.context.translate(x, y);
      block.draw(sheet);
    },
  }));
}

function nameBlock(name: string, lettering: Lettering): MapSymbol {
  const lines = wrapName(name);
  const lineHeight = lettering.size * LINE_HEIGHT;
  const runs = lines.map((text, line) => ({ text, x: 0, y: (line - (lines.length - 1) / 2) * lineHeight, angle: 0 }));
  return {
    width: Math.max(...lines.map((line) => textWidth(line, lettering))),
    height: lines.length * lineHeight,
    draw: (sheet) => drawText(sheet, runs, lettering),
  };
}
