import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "../paths";

/** A folder that holds `bus/` and `map/`, as docs/data.md lays out. */
export interface SourceFolder {
  path: string;
  isSample: boolean;
}

/** Where `npm run data:fetch` writes by default. */
export const FETCHED_SOURCE_DIR = path.join(PROJECT_ROOT, "data");

const DEFAULT_FOLDERS = [FETCHED_SOURCE_DIR, path.resolve(PROJECT_ROOT, "../shared/data")];

/** The real source folder that the TIBA_DATA setting leads to, or null where the sample network is to be used. */
export function findRealSource(setting: string | undefined = process.env.TIBA_DATA): SourceFolder | null {
  if (setting === "sample") return null;
  const candidates = setting ? [path.resolve(setting)] : DEFAULT_FOLDERS;
  const found = candidates.find((folder) => existsSync(path.join(folder, "bus")));
  if (found) return { path: found, isSample: false };
  if (setting)
    throw new Error(`TIBA_DATA is "${setting}", which has no bus/ folder. Name a source folder, or "sample".`);
  return null;
}

export function describeSource(source: SourceFolder): string {
  return source.isSample ? "the sample network" : path.relative(PROJECT_ROOT, source.path);
}
