import { metresBetween } from "@/domain/geo";
import { decodePolyline } from "@/domain/polyline";
import type { FittedRoute } from "./fitRoutes";
import { segmentsAlong } from "./segment";

export interface LineQuality {
  routeCount: number;
  /** As "<service>-<direction>". */
  failingRoutes: string[];
  hopCount: number;
  straightJoins: number;
}

const STOP_TOLERANCE_METRES = 150;
const LENGTH_TOLERANCE = 0.15;
const LENGTH_TOLERANCE_METRES = 500;

/** Judges the encoded shapes that the app will get, and not the fitting's own workings. */
export function measureLines(routes: readonly FittedRoute[]): LineQuality {
  return {
    routeCount: routes.length,
    failingRoutes: routes.filter((route) => !passes(route)).map((route) => `${route.serviceNo}-${route.direction}`),
    hopCount: routes.reduce((sum, route) => sum + route.calls.length - 1, 0),
    straightJoins: routes.reduce((sum, route) => sum + route.straightJoins, 0),
  };
}

export function describeLineQuality({ routeCount, failingRoutes, hopCount, straightJoins }: LineQuality): string[] {
  const share = (part: number, whole: number): string => `${part} of ${whole} (${((100 * part) / whole).toFixed(2)}%)`;
  return [
    `Routes whose line fits: ${share(routeCount - failingRoutes.length, routeCount)}`,
    `Hops joined straight: ${share(straightJoins, hopCount)}`,
    `Routes that do not fit: ${failingRoutes.join(", ") || "none"}`,
  ];
}

function passes({ shape, calls, statedKm }: FittedRoute): boolean {
  const points = decodePolyline(shape);
  const meetsStopsInOrder = calls.every(({ stop, shapeIndex }, index) => {
    const point = points[shapeIndex];
    const isInOrder = shapeIndex >= (calls[index - 1]?.shapeIndex ?? 0);
    return point !== undefined && isInOrder && metresBetween(point, stop) <= STOP_TOLERANCE_METRES;
  });
  const metres = segmentsAlong(points).reduce((sum, { from, to }) => sum + metresBetween(from, to), 0);
  const statedMetres = statedKm * 1000;
  const tolerance = Math.max(LENGTH_TOLERANCE_METRES, statedMetres * LENGTH_TOLERANCE);
  return meetsStopsInOrder && Math.abs(metres - statedMetres) <= tolerance;
}
