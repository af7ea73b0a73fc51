import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Box } from "../geometry";

/** Paints a colour that is solid along the box's edges and gone `width` inside them. */
export function fadeEdges(
  context: SKRSContext2D,
  { left, top, right, bottom }: Box,
  width: number,
  colour: string,
): void {
  const setGradient = (fromX: number, fromY: number, toX: number, toY: number): void => {
    const gradient = context.createLinearGradient(fromX, fromY, toX, toY);
    gradient.addColorStop(0, colour);
    gradient.addColorStop(1, `${colour}00`);
    context.fillStyle = gradient;
  };
  for (const [edge, inwards] of [
    [left, width],
    [right, -width],
  ] as const) {
    setGradient(edge, 0, edge + inwards, 0);
    context.fillRect(edge, top, inwards, bottom - top);
  }
  for (const [edge, inwards] of [
    [top, width],
    [bottom, -width],
  ] as const) {
    setGradient(0, edge, 0, edge + inwards);
    context.fillRect(left, edge, right - left, inwards);
  }
}
