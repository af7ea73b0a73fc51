import JSZip from "jszip";
import initSqlJs from "sql.js";
import type { BundledVersion } from "@/domain/dataset/bundledVersion";
import { type Dataset, TABLE_NAMES } from "@/domain/dataset/dataset";
import { FORMAT_VERSION, type Manifest, MANIFEST_FILE, TABLE_FILES } from "@/domain/dataset/zipFormat";
import { SCHEMA } from "@/services/busData/schema";
import { writeDataset } from "@/services/busData/writeDataset";
import { connectToSqlJs } from "./sqlJsConnection";

/** The bytes of a database to bundle. With no content, it has the tables and no rows. */
export async function packDatabase(content?: { dataset: Dataset; version: BundledVersion }): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  try {
    database.exec(SCHEMA);
    if (content) await writeDataset(connectToSqlJs(database), content.dataset, content.version);
    database.exec("VACUUM");
    return database.export();
  } finally {
    database.close();
  }
}

/** The bytes of the zip that "Update bus data" downloads. The same dataset always gives the same bytes. */
export function packZip(dataset: Dataset): Promise<Uint8Array> {
  const { datasetDate, stops, services, routes, routeStops } = dataset;
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    datasetDate,
    rowCounts: { stops: stops.length, services: services.length, routes: routes.length, routeStops: routeStops.length },
  };
  const date = new Date(datasetDate);
  const zip = new JSZip().file(MANIFEST_FILE, JSON.stringify(manifest, null, 2), { date });
  for (const table of TABLE_NAMES) {
    zip.file(TABLE_FILES[table], dataset[table].map((row) => `${JSON.stringify(row)}\n`).join(""), { date });
  }
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
