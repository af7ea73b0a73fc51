import { existsSync, readdirSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import * as z from "zod";
import type { BundledVersion } from "@/domain/dataset/bundledVersion";
import { versionOf } from "@/domain/dataset/dataset";
import { cachedFolder, contentHash } from "../cache";
import { fitRoutes } from "../lines/fitRoutes";
import { type LineQuality, measureLines } from "../lines/lineQuality";
import { linesFile, readSourceLines } from "../lines/sourceLines";
import { PROJECT_ROOT } from "../paths";
import type { SourceFolder } from "../source/sourceFolder";
import { listsFolder, readLists } from "./ltaLists";
import { normalise } from "./normalise";
import { packDatabase, packZip } from "./packDataset";
import { toDataset } from "./toDataset";

export interface BuiltDataset {
  version: BundledVersion;
  lineQuality: LineQuality;
  databaseFile: string;
  zipFile: string;
}

const DATABASE_FILE = "bus-data.db";
const ZIP_FILE = "dataset.zip";
const SUMMARY_FILE = "summary.json";

/** The code that decides what is built. */
const BUILD_CODE = [
  "tools/dataset",
  "tools/lines",
  "src/domain/dataset/zipFormat.ts",
  "src/services/busData/schema.ts",
  "src/services/busData/writeDataset.ts",
].map((name) => path.join(PROJECT_ROOT, name));

/** The dates for which a source folder has lists, oldest first. */
export function listDatasetDates(source: SourceFolder): string[] {
  const busFolder = path.join(source.path, "bus");
  const names = existsSync(busFolder) ? readdirSync(busFolder) : [];
  return names.filter((name) => z.iso.date().safeParse(name).success).sort();
}

/** The database and zip of one date in a source folder, built unless they are in the cache. */
export async function builtDataset(source: SourceFolder, date: string): Promise<BuiltDataset> {
  const inputs = [listsFolder(source, date), linesFile(source), ...BUILD_CODE];
  const folder = await cachedFolder(`dataset-${date}`, inputs, async (output) => {
    const network = normalise(readLists(listsFolder(source, date)));
    const routes = fitRoutes(network.routes, readSourceLines(source));
    const dataset = toDataset(date, network, routes);
    const version = { ...versionOf(dataset, "bundled"), buildId: contentHash(inputs) };
    await writeFile(path.join(output, DATABASE_FILE), await packDatabase({ dataset, version }));
    await writeFile(path.join(output, ZIP_FILE), await packZip(dataset));
    await writeFile(path.join(output, SUMMARY_FILE), JSON.stringify({ version, lineQuality: measureLines(routes) }));
  });
  return {
    ...JSON.parse(await readFile(path.join(folder, SUMMARY_FILE), "utf8")),
    databaseFile: path.join(folder, DATABASE_FILE),
    zipFile: path.join(folder, ZIP_FILE),
  };
}

/** What a release bundles and publishes. */
export async function newestDataset(source: SourceFolder): Promise<BuiltDataset> {
  const date = listDatasetDates(source).at(-1);
  if (!date) throw new Error(`${source.path} has no bus/<yyyy-mm-dd> folder. "npm run data:fetch" downloads one.`);
  return builtDataset(source, date);
}
