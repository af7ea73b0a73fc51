import type { Point } from "@/domain/map/mercator";
import type { Sheet } from "../draw/sheet";
import { type Box, centreOf, scalePoint } from "../geometry";
import type { Feature } from "../layers/feature";

/** A name or symbol that may go on the map, in points at one zoom. It is the same in every style but for colour. */
export interface Label {
  anchor: Point;
  /** The room that it needs, which no other label may share. */
  boxes: Box[];
  /** It stays `spacing` away from any label already placed with the same subject. */
  subject: string;
  spacing: number;
  /** The sheet's context has its origin at `anchor`. */
  draw: (sheet: Sheet) => void;
}

export function anchorOf({ box }: Feature, zoom: number): Point {
  return scalePoint(centreOf(box), 2 ** zoom);
}
