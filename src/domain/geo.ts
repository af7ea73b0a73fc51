export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** City Hall. */
export const CITY_CENTRE: LatLon = { lat: 1.2931, lon: 103.852 };

/** Singapore, with the stops across the Causeway and the Second Link. */
export const SERVICE_AREA: Bounds = { south: 1.19, west: 103.59, north: 1.5, east: 104.1 };

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function metresBetween(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const latitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(sinHalfLat ** 2 + latitudeScale * sinHalfLon ** 2);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, halfChord));
}

export function isWithin({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** The point `fraction` of the way from one point to another nearby. */
export function pointBetween(from: LatLon, to: LatLon, fraction: number): LatLon {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** How far along a segment, from 0 to 1, it passes closest to `point`. So near the equator, degrees are square. */
export function closestFraction(point: LatLon, from: LatLon, to: LatLon): number {
  const north = to.lat - from.lat;
  const east = to.lon - from.lon;
  const lengthSquared = north ** 2 + east ** 2;
  if (lengthSquared === 0) return 0;
  const fraction = ((point.lat - from.lat) * north + (point.lon - from.lon) * east) / lengthSquared;
  return Math.max(0, Math.min(1, fraction));
}

export interface Nearby<Place> {
  place: Place;
  metres: number;
}

/** The `count` places nearest to `origin`, nearest first. */
export function nearest<Place extends LatLon>(
  places: readonly Place[],
  origin: LatLon,
  count: number,
): Nearby<Place>[] {
  const found: Nearby<Place>[] = [];
  for (const place of places) {
    const limit = found[count - 1]?.metres ?? Infinity;
    // Most places are too far by latitude alone, which takes no trigonometry to see.
    if (Math.abs(place.lat - origin.lat) * RADIANS_PER_DEGREE * EARTH_RADIUS_METRES > limit) continue;
    const metres = metresBetween(origin, place);
    if (metres >= limit) continue;
    const further = found.findIndex((other) => other.metres > metres);
    found.splice(further < 0 ? found.length : further, 0, { place, metres });
    if (found.length > count) found.pop();
  }
  return found;
}

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  return `${(rounded / 1000).toFixed(rounded < 99_950 ? 1 : 0)} km`;
}
