import { encode } from "@mapbox/polyline";
import simplify from "simplify-js";
import type { LatLon } from "@/domain/geo";
import { type NetworkCall, type NetworkRoute, routeKey } from "../dataset/normalise";
import { EXPRESS_HOP_METRES, findTrail, metresDriven } from "./findTrail";
import { orient } from "./orient";
import { buildRoadGraph, type Edge } from "./roadGraph";
import { closestPoint, flatMetres, METRES_PER_DEGREE } from "./segment";
import type { SourceLines } from "./sourceLines";
import type { Trail } from "./trail";

export interface FittedRoute extends NetworkRoute {
  shape: string;
  calls: (NetworkCall & { shapeIndex: number })[];
  /** How many hops found no road, and are drawn straight. */
  straightJoins: number;
}

const SIMPLIFY_METRES = 1.5;

/** LTA's lines often end at an interchange's gate. From further than this, the shape is carried on to the stop. */
const END_GAP_METRES = 30;

/** Gives each route the likeliest way through its stops, over the roads that all the lines together reveal. */
export function fitRoutes(routes: readonly NetworkRoute[], lines: SourceLines): FittedRoute[] {
  const oriented = routes.map(({ serviceNo, direction, calls }) => {
    const key = routeKey(serviceNo, direction);
    const stops = calls.map((call) => call.stop);
    return [key, (lines.get(key) ?? []).map((part) => orient(part, stops))] as const;
  });
  const graph = buildRoadGraph(new Map(oriented));
  const expressways = new Set<Edge>();
  const ownEdges = ({ serviceNo, direction }: NetworkRoute): ReadonlySet<Edge> =>
    graph.edgesByRoute.get(routeKey(serviceNo, direction)) ?? new Set();
  const fit = (route: NetworkRoute): FittedRoute => {
    const trails = findTrail(route.calls, { graph, own: ownEdges(route), expressways });
    const expressHops = trails.filter((trail) => metresDriven(trail) >= EXPRESS_HOP_METRES);
    for (const edge of expressHops.flatMap(({ path }) => path ?? [])) expressways.add(edge);
    return drawRoute(route, trails);
  };

  // Routes with a line go first, to show the others where the expressways are.
  const fitted = routes.map((route) => (ownEdges(route).size > 0 ? fit(route) : null));
  return routes.map((route, index) => fitted[index] ?? fit(route));
}

function drawRoute(route: NetworkRoute, trails: readonly Trail[]): FittedRoute {
  const points: LatLon[] = [];
  const shapeIndexes = trails.map((trail, index) => {
    const { stop, edge, path } = trail;
    const kerb = edge ? closestPoint(stop, edge) : stop;
    const isShort = flatMetres(kerb, stop) > END_GAP_METRES;
    if (index === 0) {
      points.push(...(isShort ? [stop, kerb] : [kerb]));
      return 0;
    }
    const driven = path && trail.previous?.edge ? [trail.previous.edge, ...path.slice(0, -1)] : [];
    points.push(...thin([...points.slice(-1), ...driven.map(({ to }) => to), kerb]).slice(1));
    if (isShort && index === trails.length - 1) points.push(stop);
    return points.length - 1;
  });

  return {
    ...route,
    shape: encode(points.map(({ lat, lon }) => [lat, lon])),
    calls: route.calls.map((call, index) => ({ ...call, shapeIndex: shapeIndexes[index] ?? 0 })),
    straightJoins: trails.filter(({ path, previous }) => previous && !path).length,
  };
}

function thin(points: readonly LatLon[]): LatLon[] {
  const plane = points.map(({ lat, lon }) => ({ x: lon, y: lat }));
  return simplify(plane, SIMPLIFY_METRES / METRES_PER_DEGREE, true).map(({ x, y }) => ({ lat: y, lon: x }));
}
