import { existsSync } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { Presets, SingleBar } from "cli-progress";
import type { LatLon } from "@/domain/geo";
import { MAP_STYLES, type MapStyle } from "@/domain/map/mapStyle";
import { EMPTY_PACK_ID, packInMemory, readTilePack } from "@/domain/map/tilePack";
import { listDatasetDates } from "../dataset/builtDataset";
import { listsFolder, readLists } from "../dataset/ltaLists";
import { normalise } from "../dataset/normalise";
import { GENERATED_ASSETS_DIR } from "../paths";
import type { SourceFolder } from "../source/sourceFolder";
import { buildHeader, buildPack } from "./buildPack";
import { packCoverage, type PackDepth } from "./coverage";
import { EMPTY_PACK, encodePack } from "./encodePack";
import { hasMap } from "./hasMap";
import { openTileSet } from "./tileSet";

const PROGRESS_FORMAT = "Map tiles {bar} {value}/{total}, {eta_formatted} left";

/**
 * Writes the packs that the phone's bundle takes in. "overview" only fills in for packs that are missing or empty, so
 * it never replaces full ones. A style that the source has no map for gets an empty pack.
 */
export async function writePhonePacks(
  source: SourceFolder | null,
  depth: PackDepth,
  folder: string = GENERATED_ASSETS_DIR,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  const styles: MapStyle[] = [];
  for (const style of MAP_STYLES) {
    const writtenId = await writtenPackId(folder, style);
    if (writtenId === null) await writePack(folder, style, EMPTY_PACK, EMPTY_PACK);
    const isWanted = depth === "full" || writtenId === null || writtenId === EMPTY_PACK_ID;
    if (isWanted && source && hasMap(source, style)) styles.push(style);
  }
  if (!source || styles.length === 0) return;

  const tiles = openTileSet(source);
  const coverage = packCoverage(depth === "full" ? stopsOf(source) : [], depth);
  const progress = new SingleBar(
    { format: PROGRESS_FORMAT, etaBuffer: 2000, noTTYOutput: true, notTTYSchedule: 30_000 },
    Presets.shades_classic,
  );
  progress.start(styles.length * coverage.length, 0);
  try {
    for (const style of styles) {
      const pack = await buildPack(tiles, style, coverage, () => progress.increment());
      await writePack(folder, style, encodePack(await buildHeader(tiles, style, coverage), []), pack);
    }
  } finally {
    progress.stop();
  }
}

function stopsOf(source: SourceFolder): LatLon[] {
  return listDatasetDates(source).flatMap((date) => normalise(readLists(listsFolder(source, date))).stops);
}

function headerFile(folder: string, style: MapStyle): string {
  return path.join(folder, `${style}-header.pack`);
}

async function writtenPackId(folder: string, style: MapStyle): Promise<string | null> {
  const header = headerFile(folder, style);
  if (!existsSync(header) || !existsSync(path.join(folder, `${style}.pack`))) return null;
  return readTilePack(packInMemory(await readFile(header))).header.id;
}

/** The header goes last, so that a pack whose writing was cut short counts as missing. */
async function writePack(folder: string, style: MapStyle, header: Uint8Array, pack: Uint8Array): Promise<void> {
  await rm(headerFile(folder, style), { force: true });
  await writeFile(path.join(folder, `${style}.pack`), pack);
  await writeFile(headerFile(folder, style), header);
}
