import type { LatLon } from "./geo";

const UNITS_PER_DEGREE = 1e5;
const FIRST_CHARACTER = 63;
/** Each character carries one digit in this base, raised by the base again when another digit follows. */
const BASE = 32;

/** Reads an encoded polyline of precision 5. Damaged text gives the whole points before the damage. */
export function decodePolyline(text: string): LatLon[] {
  const points: LatLon[] = [];
  let position = 0;

  const readStep = (): number | null => {
    let value = 0;
    for (let place = 1; place < BASE ** 6; place *= BASE) {
      const digit = text.charCodeAt(position++) - FIRST_CHARACTER;
      if (!(digit >= 0 && digit < 2 * BASE)) break;
      value += (digit % BASE) * place;
      if (digit < BASE) return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
    }
    return null;
  };

  let lat = 0;
  let lon = 0;
  for (;;) {
    const north = readStep();
    const east = readStep();
    if (north === null || east === null) return points;
    lat += north;
    lon += east;
    points.push({ lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE });
  }
}
