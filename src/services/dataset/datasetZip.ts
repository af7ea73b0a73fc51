import { checkDataset } from "@/domain/dataset/checkDataset";
import { type Dataset, type DatasetRows, TABLE_NAMES, type TableName } from "@/domain/dataset/dataset";
import { DatasetError, toDatasetError } from "@/domain/dataset/datasetError";
import { parseManifest, parseRow } from "@/domain/dataset/parseFiles";
import { type Manifest, MANIFEST_FILE, MAX_LINE_LENGTH, TABLE_FILES } from "@/domain/dataset/zipFormat";
import type { TaskControl } from "../busData/BusData";
import { createPacer } from "../busData/pacer";
import type { PackedDataset } from "./DatasetSource";
import { openZip, type ZipReader } from "./zipReader";

/** Reads a dataset zip's manifest, and leaves the rest packed until it is wanted. */
export async function openDatasetZip(bytes: Uint8Array): Promise<PackedDataset> {
  const zip = await openZip(bytes).catch(rejectAsDamaged);
  const manifest = await readManifest(zip).catch(rejectAsDamaged);
  return {
    datasetDate: manifest.datasetDate,
    unpack: (control = {}) => readDataset(zip, manifest, control).catch(rejectAsDamaged),
  };
}

async function readManifest(zip: ZipReader): Promise<Manifest> {
  let json = "";
  await zip.readLines(MANIFEST_FILE, async (lines) => {
    json += lines.join("");
    if (json.length > MAX_LINE_LENGTH) throw new DatasetError("damaged", `${MANIFEST_FILE} is too long`);
  });
  return parseManifest(json);
}

async function readDataset(
  zip: ZipReader,
  { datasetDate, rowCounts }: Manifest,
  { signal, onProgress }: TaskControl,
): Promise<Dataset> {
  const pace = createPacer(signal);
  const rowCount = TABLE_NAMES.reduce((count, table) => count + rowCounts[table], 0);
  let rowsRead = 0;

  async function readTable<Table extends TableName>(table: Table): Promise<DatasetRows[Table][]> {
    const rows: DatasetRows[Table][] = [];
    await zip.readLines(TABLE_FILES[table], (lines) => {
      for (const line of lines) rows.push(parseRow(table, line));
      rowsRead += lines.length;
      onProgress?.(rowsRead / Math.max(rowCount, rowsRead, 1));
      return pace();
    });
    if (rows.length !== rowCounts[table]) {
      throw new DatasetError("damaged", `${TABLE_FILES[table]} has ${rows.length} rows of ${rowCounts[table]}`);
    }
    return rows;
  }

  const dataset: Dataset = {
    datasetDate,
    stops: await readTable("stops"),
    services: await readTable("services"),
    routes: await readTable("routes"),
    routeStops: await readTable("routeStops"),
  };
  await checkDataset(dataset, pace);
  return dataset;
}

function rejectAsDamaged(error: unknown): never {
  throw toDatasetError(error, "damaged");
}
