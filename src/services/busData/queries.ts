import type { StoredVersion } from "@/domain/dataset/bundledVersion";
import type { HeadwaySpans, HourSpans, Span } from "@/domain/dataset/dataset";
import type {
  Catalogue,
  Frequencies,
  Headway,
  OperatingHours,
  OperatingWindow,
  Route,
  RouteCall,
  Service,
  ServiceDetails,
  StopCall,
} from "@/domain/network";
import type { Connection } from "./DatabaseFile";

// Each query answers with one JSON value, which crosses from SQLite several times faster than rows do.

const DOCUMENT = "SELECT json FROM documents WHERE name = ?";

const CALLS_AT_STOP = `
  SELECT json_group_array(json_object(
    'serviceNo', service_no, 'operator', operator, 'direction', direction, 'sequence', sequence,
    'isLast', json(iif(sequence = last_sequence, 'true', 'false')),
    'originCode', origin_code,
    'destinationCode', destination_code,
    'destinationName', (SELECT name FROM stops WHERE code = destination_code),
    'loopVia', loop_via,
    'hours', json(hours)
  ) ORDER BY services.rowid, direction, sequence) AS json
  FROM route_stops
  CROSS JOIN services USING (service_no)
  CROSS JOIN route_ends USING (service_no, direction)
  WHERE stop_code = ?`;

const SERVICE = `
  SELECT json_object(
    'serviceNo', service_no, 'operator', operator, 'category', category,
    'routes', json((
      SELECT json_group_array(json_object(
        'direction', direction, 'loopVia', loop_via, 'frequencies', json(headways), 'shape', shape,
        'calls', json((
          SELECT json_group_array(json_object(
            'stop', json_object('code', code, 'name', name, 'road', road, 'lat', lat, 'lon', lon),
            'sequence', sequence, 'distanceKm', distance_km, 'shapeIndex', shape_index, 'hours', json(hours)
          ) ORDER BY sequence)
          FROM route_stops CROSS JOIN stops ON code = stop_code
          WHERE service_no = routes.service_no AND direction = routes.direction
        ))
      ) ORDER BY direction)
      FROM routes WHERE service_no = services.service_no
    ))
  ) AS json
  FROM services WHERE service_no = ?`;

type StoredCall<Call> = Omit<Call, "hours"> & { hours: HourSpans };
type StoredRoute = Omit<Route, "frequencies" | "calls"> & { frequencies: HeadwaySpans; calls: StoredCall<RouteCall>[] };

export async function readSchemaVersion(connection: Connection): Promise<number | undefined> {
  return (await connection.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []))?.user_version;
}

export function readVersion(connection: Connection): Promise<StoredVersion | null> {
  return readJson(connection, DOCUMENT, "version");
}

export async function readCatalogue(connection: Connection): Promise<Catalogue> {
  const stored = await readJson<Omit<Catalogue, "stopsByCode">>(connection, DOCUMENT, "catalogue");
  const { stops, services } = stored ?? { stops: [], services: [] };
  return { stops, stopsByCode: new Map(stops.map((stop) => [stop.code, stop])), services };
}

export async function readCallsAt(connection: Connection, stopCode: string): Promise<StopCall[]> {
  const calls = (await readJson<StoredCall<StopCall>[]>(connection, CALLS_AT_STOP, stopCode)) ?? [];
  return calls.map((call) => ({ ...call, hours: toHours(call.hours) }));
}

export async function readService(connection: Connection, serviceNo: string): Promise<ServiceDetails | null> {
  const service = await readJson<Service & { routes: StoredRoute[] }>(connection, SERVICE, serviceNo);
  return service && { ...service, routes: service.routes.map(toRoute) };
}

async function readJson<Value>(connection: Connection, sql: string, parameter: string): Promise<Value | null> {
  const row = await connection.getFirstAsync<{ json: string }>(sql, [parameter]);
  return row && JSON.parse(row.json);
}

function toRoute(route: StoredRoute): Route {
  return {
    ...route,
    frequencies: toFrequencies(route.frequencies),
    calls: route.calls.map((call) => ({ ...call, hours: toHours(call.hours) })),
  };
}

function toHours([weekday, saturday, sunday]: HourSpans): OperatingHours {
  const toWindow = (span: Span): OperatingWindow | null => span && { first: span[0], last: span[1] };
  return { weekday: toWindow(weekday), saturday: toWindow(saturday), sunday: toWindow(sunday) };
}

function toFrequencies([morningPeak, daytime, eveningPeak, night]: HeadwaySpans): Frequencies {
  const toHeadway = (span: Span): Headway | null => span && { min: span[0], max: span[1] };
  return {
    morningPeak: toHeadway(morningPeak),
    daytime: toHeadway(daytime),
    eveningPeak: toHeadway(eveningPeak),
    night: toHeadway(night),
  };
}
