/** A flick carries the sheet on for about this long. */
const COAST_SECONDS = 0.18;

export interface SheetRelease {
  height: number;
  /** Points a second, positive upwards. */
  velocity: number;
}

/** Which of the heights a released sheet comes to rest at. */
export function snapIndex(heights: readonly number[], { height, velocity }: SheetRelease): number {
  const gaps = heights.map((candidate) => Math.abs(candidate - (height + velocity * COAST_SECONDS)));
  return gaps.indexOf(Math.min(...gaps));
}
