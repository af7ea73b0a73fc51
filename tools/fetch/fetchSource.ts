import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import type { LatLon } from "@/domain/geo";
import { MAP_STYLES } from "@/domain/map/mapStyle";
import type { TileAddress } from "@/domain/map/tile";
import { listsFolder } from "../dataset/ltaLists";
import { linesFile } from "../lines/sourceLines";
import type { SourceFolder } from "../source/sourceFolder";
import { oneMapFolder } from "../tiles/oneMapTiles";
import type { FetchJob } from "./fetchJob";
import { fetchLines } from "./fetchLines";
import { fetchLists } from "./fetchLists";
import { fetchLogo, fetchTiles } from "./fetchTiles";
import { moveInto, writeSourceFile } from "./files";

export interface FetchPlan {
  folder: string;
  /** Today, as yyyy-MM-dd. */
  date: string;
  tilesFor(stops: readonly LatLon[]): TileAddress[];
}

const LOGO_FILE = "logo.png";

/**
 * Adds today's lists and lines to a source folder, with any map style that it lacks. Downloads wait in `.partial/`,
 * where a later run finds them, and move into use only when all have arrived.
 */
export async function fetchSource(job: FetchJob, { folder, date, tilesFor }: FetchPlan): Promise<void> {
  const partial = path.join(folder, ".partial");
  const target: SourceFolder = { path: folder, isSample: false };
  // Lists from different days may not agree with each other, so only today's are resumed.
  const staged: SourceFolder = { path: path.join(partial, date), isSample: false };

  const { routes, stops } = await fetchLists(job, listsFolder(staged, date));
  await writeSourceFile(linesFile(staged), await fetchLines(job, routes, path.join(partial, "kml")));
  const mapParts = await fetchMissingMap(job, tilesFor(stops), oneMapFolder(target), partial);

  for (const name of mapParts) await moveInto(path.join(partial, name), path.join(oneMapFolder(target), name));
  // Having bus/ is what puts a folder in use, so it goes last.
  if (existsSync(path.join(folder, "bus"))) {
    await moveInto(linesFile(staged), linesFile(target));
    await moveInto(listsFolder(staged, date), listsFolder(target, date));
  } else {
    await moveInto(path.join(staged.path, "bus"), path.join(folder, "bus"));
  }
  await rm(partial, { recursive: true });
}

/** Gives the names of what it has put in `partial`. */
async function fetchMissingMap(
  job: FetchJob,
  tiles: readonly TileAddress[],
  mapFolder: string,
  partial: string,
): Promise<string[]> {
  if (tiles.length === 0) return [];
  const isMissing = (name: string): boolean => !existsSync(path.join(mapFolder, name));
  const styles = MAP_STYLES.filter(isMissing);
  for (const style of styles) await fetchTiles(job, style, tiles, path.join(partial, style));
  const hasNewLogo = isMissing(LOGO_FILE) && (await fetchLogo(job, path.join(partial, LOGO_FILE)));
  return hasNewLogo ? [...styles, LOGO_FILE] : styles;
}
