import * as z from "zod/mini";
import { STOP_CODE } from "../network";
import { MINUTES_PER_DAY } from "../time";
import type { DatasetRows, TableName } from "./dataset";
import { DatasetError } from "./datasetError";
import { FORMAT_VERSION, type Manifest, MANIFEST_FILE, TABLE_FILES } from "./zipFormat";

const MAX_TEXT_LENGTH = 200;

const count = z.int().check(z.gte(0));
const text = z.string().check(z.maxLength(MAX_TEXT_LENGTH));
const name = text.check(z.minLength(1));
const direction = z.literal([1, 2]);
const degrees = (limit: number): z.ZodMiniNumber<number> => z.number().check(z.gte(-limit), z.lte(limit));
const span = z.nullable(
  z.tuple([count, count]).check(z.refine(([from, to]) => from <= to && to < 2 * MINUTES_PER_DAY)),
);

const ROW_SCHEMAS: { [Table in TableName]: z.ZodMiniType<DatasetRows[Table]> } = {
  stops: z.tuple([z.string().check(z.regex(STOP_CODE)), name, text, degrees(90), degrees(180)]),
  services: z.tuple([name, text, text]),
  routes: z.tuple([name, direction, z.nullable(name), z.tuple([span, span, span, span]), z.string()]),
  routeStops: z.tuple([name, direction, count, text, z.number(), count, z.tuple([span, span, span])]),
};

const versionSchema = z.object({ formatVersion: z.number() });

const manifestSchema = z.extend(versionSchema, {
  datasetDate: z.iso.date(),
  rowCounts: z.object({ stops: count, services: count, routes: count, routeStops: count }),
});

export function parseManifest(json: string): Manifest {
  // The version is read alone, since nothing else about another format is known.
  const { formatVersion } = parse(versionSchema, json, MANIFEST_FILE);
  if (formatVersion !== FORMAT_VERSION) throw new DatasetError("unknownFormat", `format version ${formatVersion}`);
  return parse(manifestSchema, json, MANIFEST_FILE);
}

export function parseRow<Table extends TableName>(table: Table, line: string): DatasetRows[Table] {
  return parse(ROW_SCHEMAS[table], line, TABLE_FILES[table]);
}

function parse<Value>(schema: z.ZodMiniType<Value>, json: string, file: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new DatasetError("damaged", `${file}: ${json.slice(0, MAX_TEXT_LENGTH)}`);
  }
}
