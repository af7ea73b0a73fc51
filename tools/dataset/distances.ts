import { type LatLon, metresBetween } from "@/domain/geo";

export interface ListedDistance {
  stop: LatLon;
  /** LTA's Distance, in km. */
  listed: number;
}

/**
 * Kilometres from a route's first stop, starting at 0 and never falling. LTA's figures may start above 0. Where they
 * fall, some are the length of one hop and not a running total, so each hop takes the reading nearer to the crow's.
 */
export function runningDistances(calls: readonly ListedDistance[]): number[] {
  const everFalls = calls.some(({ listed }, index) => listed < (calls[index - 1]?.listed ?? listed));
  let total = 0;
  return calls.map(({ stop, listed }, index) => {
    const previous = calls[index - 1];
    if (!previous) return 0;
    const difference = listed - previous.listed;
    const crow = metresBetween(previous.stop, stop) / 1000;
    const isHopLength = everFalls && Math.abs(listed - crow) < Math.abs(difference - crow);
    total += Math.max(0, isHopLength ? listed : difference);
    return Number(total.toFixed(2));
  });
}
