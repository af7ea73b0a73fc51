import type { LatLon } from "@/domain/geo";
import { alignment, metresFromSegment, passesWithin, type Segment, segmentsAlong } from "./segment";

const BESIDE_METRES = 40;

/** A loop's two sides can cancel out, so a line is turned only on a clear vote. */
const CLEARLY_BACKWARDS = -0.3;

/** One part of a route's line, turned round if it is drawn against the order of the stops beside it. */
export function orient(part: readonly LatLon[], stops: readonly LatLon[]): readonly LatLon[] {
  const segments = segmentsAlong(part);
  const votes = stops.flatMap((stop, index) => {
    const beside = segmentBeside(stop, segments);
    return beside ? [alignment(beside, { from: stops[index - 1] ?? stop, to: stops[index + 1] ?? stop })] : [];
  });
  const total = votes.reduce((sum, vote) => sum + vote, 0);
  return total < CLEARLY_BACKWARDS * votes.length ? [...part].reverse() : part;
}

function segmentBeside(stop: LatLon, segments: readonly Segment[]): Segment | undefined {
  return segments
    .filter((segment) => passesWithin(BESIDE_METRES, stop, segment))
    .sort((left, right) => metresFromSegment(stop, left) - metresFromSegment(stop, right))[0];
}
