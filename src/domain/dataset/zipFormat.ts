import type { TableName } from "./dataset";

// The dataset zip, as docs/data.md describes it.

/** Raise this with any change that an installed app could not read. */
export const FORMAT_VERSION = 1;

export const MANIFEST_FILE = "manifest.json";

/** Each has one JSON array a line, so that it can be read a slice at a time. */
export const TABLE_FILES: Record<TableName, string> = {
  stops: "stops.jsonl",
  services: "services.jsonl",
  routes: "routes.jsonl",
  routeStops: "route-stops.jsonl",
};

export interface Manifest {
  formatVersion: number;
  datasetDate: string;
  rowCounts: Record<TableName, number>;
}

export const MEGABYTE = 1_000_000;
export const MAX_ZIPPED_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_ZIP_ENTRIES = 100;

/** In characters. The longest real line, a route with its shape, has about 2,000. */
export const MAX_LINE_LENGTH = 100_000;
