import { encode } from "@mapbox/polyline";
import type { NetworkCall, NetworkRoute } from "../dataset/normalise";

export interface FittedRoute extends NetworkRoute {
  shape: string;
  calls: (NetworkCall & { shapeIndex: number })[];
}

export function fitRoutes(routes: readonly NetworkRoute[]): FittedRoute[] {
  return routes.map((route) => ({
    ...route,
    shape: encode(route.calls.map(({ stop }) => [stop.lat, stop.lon])),
    calls: route.calls.map((call, shapeIndex) => ({ ...call, shapeIndex })),
  }));
}
