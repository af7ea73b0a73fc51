import { closestFraction, type LatLon, metresBetween, pointBetween } from "@/domain/geo";

export interface Segment {
  from: LatLon;
  to: LatLon;
}

export const METRES_PER_DEGREE = metresBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** Within 0.04% of the haversine distance in Singapore, and several times quicker. */
export function flatMetres(from: LatLon, to: LatLon): number {
  return Math.sqrt((to.lat - from.lat) ** 2 + (to.lon - from.lon) ** 2) * METRES_PER_DEGREE;
}

export function segmentsAlong(points: readonly LatLon[]): Segment[] {
  return points.slice(1).map((to, index) => ({ from: points[index] ?? to, to }));
}

export function closestPoint(point: LatLon, { from, to }: Segment): LatLon {
  return pointBetween(from, to, closestFraction(point, from, to));
}

export function metresFromSegment(point: LatLon, segment: Segment): number {
  return flatMetres(point, closestPoint(point, segment));
}

/** Most segments are ruled out by their bounds, at a fraction of the cost. */
export function passesWithin(metres: number, point: LatLon, segment: Segment): boolean {
  const reach = metres / METRES_PER_DEGREE;
  const { from, to } = segment;
  if (point.lat < Math.min(from.lat, to.lat) - reach || point.lat > Math.max(from.lat, to.lat) + reach) return false;
  if (point.lon < Math.min(from.lon, to.lon) - reach || point.lon > Math.max(from.lon, to.lon) + reach) return false;
  return metresFromSegment(point, segment) <= metres;
}

export function isOnLeft(point: LatLon, { from, to }: Segment): boolean {
  return (to.lon - from.lon) * (point.lat - from.lat) >= (to.lat - from.lat) * (point.lon - from.lon);
}

/** The cosine of the angle between two segments: 1 where they head the same way, -1 where they are opposed. */
export function alignment(one: Segment, other: Segment): number {
  return Math.cos(heading(one) - heading(other));
}

function heading({ from, to }: Segment): number {
  return Math.atan2(to.lat - from.lat, to.lon - from.lon);
}
