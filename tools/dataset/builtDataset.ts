import { execFile } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import * as z from "zod";
import type { BundledVersion } from "@/domain/dataset/bundledVersion";
import { cachedFolder, contentHash } from "../cache";
import type { LineQuality } from "../lines/lineQuality";
import { linesFile } from "../lines/sourceLines";
import { PROJECT_ROOT } from "../paths";
import type { SourceFolder } from "../source/sourceFolder";
import { listsFolder } from "./ltaLists";

export interface BuiltDataset {
  version: BundledVersion;
  lineQuality: LineQuality;
  databaseFile: string;
  zipFile: string;
}

export interface BuildOrder {
  source: SourceFolder;
  date: string;
  buildId: string;
  folder: string;
}

export const BUILT_FILES = { database: "bus-data.db", zip: "dataset.zip", summary: "summary.json" };

/** The code that decides what is built. */
const BUILD_CODE = [
  "tools/dataset",
  "tools/lines",
  "src/domain/dataset/zipFormat.ts",
  "src/domain/serviceNumber.ts",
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
  const folder = await cachedFolder(`dataset-${date}`, inputs, (scratch) =>
    build({ source, date, buildId: contentHash(inputs), folder: scratch }),
  );
  return {
    ...JSON.parse(await readFile(path.join(folder, BUILT_FILES.summary), "utf8")),
    databaseFile: path.join(folder, BUILT_FILES.database),
    zipFile: path.join(folder, BUILT_FILES.zip),
  };
}

/** What a release bundles and publishes. */
export async function newestDataset(source: SourceFolder): Promise<BuiltDataset> {
  const date = listDatasetDates(source).at(-1);
  if (!date) throw new Error(`${source.path} has no bus/<yyyy-mm-dd> folder. "npm run data:fetch" downloads one.`);
  return builtDataset(source, date);
}

/** The preview starts on the oldest date and updates to the newest. Any between are not used. */
export async function oldestAndNewest(source: SourceFolder): Promise<[oldest: BuiltDataset, newest: BuiltDataset]> {
  const [oldestDate, laterDate] = listDatasetDates(source);
  const newest = newestDataset(source);
  return Promise.all([oldestDate && laterDate ? builtDataset(source, oldestDate) : newest, newest]);
}

/** In a process of its own, so that dates can build side by side, and several times faster than inside Jest. */
function build(order: BuildOrder): Promise<void> {
  const command = ["--import", "tsx", path.join(__dirname, "buildInto.ts"), JSON.stringify(order)];
  return new Promise((resolve, reject) => {
    execFile(process.execPath, command, { cwd: PROJECT_ROOT }, (error, _, complaint) =>
      error ? reject(new Error(complaint.trim() || error.message)) : resolve(),
    );
  });
}
