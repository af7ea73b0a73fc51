import { decodePolyline } from "../polyline";
import { serviceKey } from "../serviceNumber";
import type { DatasetTables, RouteRow, RouteStopRow } from "./dataset";
import { DatasetError } from "./datasetError";

/** A whole network has more stops than this. */
export const TOO_FEW_STOPS = 4000;

const ROWS_PER_STEP = 1000;

/** Throws a `DatasetError` unless the tables agree with each other. `pause` is awaited between short steps. */
export async function checkDataset(tables: DatasetTables, pause: () => Promise<void>): Promise<void> {
  const { stops, services, routes, routeStops } = tables;
  if (stops.length <= TOO_FEW_STOPS) throw new DatasetError("tooFewStops", `${stops.length} stops`);
  const stopCodes = uniqueKeys(stops, ([code]) => code);
  uniqueKeys(services, ([serviceNo]) => serviceKey(serviceNo));
  const callsByRoute = new Map([...uniqueKeys(routes, keyOfRoute)].map((key): [string, RouteStopRow[]] => [key, []]));
  checkServicesMatchRoutes(tables);

  for (let start = 0; start < routeStops.length; start += ROWS_PER_STEP) {
    await pause();
    for (const call of routeStops.slice(start, start + ROWS_PER_STEP)) {
      const [, , , stopCode] = call;
      if (!stopCodes.has(stopCode)) throw new DatasetError("unknownStop", `${keyOfRoute(call)} calls at ${stopCode}`);
      const calls = callsByRoute.get(keyOfRoute(call));
      if (!calls) throw new DatasetError("damaged", `${keyOfRoute(call)} has stops but no route`);
      calls.push(call);
    }
  }

  for (const route of routes) {
    await pause();
    checkRoute(route, callsByRoute.get(keyOfRoute(route)) ?? []);
  }
}

function checkServicesMatchRoutes({ services, routes }: DatasetTables): void {
  const routed = new Set(routes.map(([serviceNo]) => serviceNo));
  if (routed.size === 0 || routed.size !== services.length || services.some(([serviceNo]) => !routed.has(serviceNo))) {
    throw new DatasetError("damaged", "the services and the routes do not match");
  }
}

function checkRoute(route: RouteRow, rows: readonly RouteStopRow[]): void {
  const [, , loopVia, , shape] = route;
  const key = keyOfRoute(route);
  const calls = rows.map(([, , sequence, code, km, shapeIndex]) => ({ sequence, code, km, shapeIndex }));
  uniqueKeys(calls, ({ sequence }) => `${key} sequence ${sequence}`);

  const first = calls[0];
  const last = calls[calls.length - 1];
  if (!first || !last || first === last) throw new DatasetError("damaged", `${key} has fewer than two stops`);

  const runsInOrder = calls.every(({ sequence, km, shapeIndex }, index) => {
    const previous = calls[index - 1] ?? first;
    return sequence === index + 1 && km >= previous.km && shapeIndex >= previous.shapeIndex;
  });
  if (!runsInOrder || first.km !== 0) throw new DatasetError("damaged", `the stops of ${key} are out of order`);
  if (first.shapeIndex !== 0 || last.shapeIndex !== decodePolyline(shape).length - 1) {
    throw new DatasetError("damaged", `the shape of ${key} does not span its stops`);
  }
  if ((loopVia !== null) !== (first.code === last.code)) {
    throw new DatasetError("damaged", `the ends of ${key} disagree with its loopVia`);
  }
}

function uniqueKeys<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Set<string> {
  const keys = new Set<string>();
  for (const key of rows.map(keyOf)) {
    if (keys.has(key)) throw new DatasetError("duplicateKey", key);
    keys.add(key);
  }
  return keys;
}

function keyOfRoute([serviceNo, direction]: RouteRow | RouteStopRow): string {
  return `${serviceNo}-${direction}`;
}
