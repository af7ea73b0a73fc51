import type { DataVersion, Direction } from "../network";

// Rows are positional: the same arrays are the lines of the dataset zip and the rows of the database.

export type StopRow = [code: string, name: string, road: string, lat: number, lon: number];

export type ServiceRow = [serviceNo: string, operator: string, category: string];

/** A range of minutes, least first; null where there is no service. */
export type Span = [from: number, to: number] | null;

export type HeadwaySpans = [morningPeak: Span, daytime: Span, eveningPeak: Span, night: Span];

export type RouteRow = [
  serviceNo: string,
  direction: Direction,
  loopVia: string | null,
  headways: HeadwaySpans,
  shape: string,
];

export type HourSpans = [weekday: Span, saturday: Span, sunday: Span];

export type RouteStopRow = [
  serviceNo: string,
  direction: Direction,
  sequence: number,
  stopCode: string,
  distanceKm: number,
  shapeIndex: number,
  hours: HourSpans,
];

export interface DatasetRows {
  stops: StopRow;
  services: ServiceRow;
  routes: RouteRow;
  routeStops: RouteStopRow;
}

export type TableName = keyof DatasetRows;

/** Each table refers only to those before it. */
export const TABLE_NAMES: readonly TableName[] = ["stops", "services", "routes", "routeStops"];

export type DatasetTables = { [Table in TableName]: DatasetRows[Table][] };

/** The whole bus network on one date. */
export interface Dataset extends DatasetTables {
  /** yyyy-MM-dd, so dates compare as text. */
  datasetDate: string;
}

export function versionOf({ datasetDate, stops, services }: Dataset, source: DataVersion["source"]): DataVersion {
  return { datasetDate, source, stopCount: stops.length, serviceCount: services.length };
}
