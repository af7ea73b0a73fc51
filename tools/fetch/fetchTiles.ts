import { existsSync } from "node:fs";
import { rm, stat } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import type { MapStyle } from "@/domain/map/mapStyle";
import { type TileAddress, tilePath } from "@/domain/map/tile";
import { ONEMAP_MIN_ZOOM } from "../tiles/oneMapTiles";
import type { FetchJob } from "./fetchJob";
import { downloadFile, writeWhole } from "./files";
import { askPolitely } from "./politeness";

const PAUSE_MILLISECONDS = 100;

const ONEMAP_STYLES: Record<MapStyle, string> = {
  default: "Default",
  night: "Night",
  grey: "Grey",
  satellite: "Satellite",
};

/** Downloads into `folder` those of the tiles that it lacks, in one style. */
export async function fetchTiles(
  job: FetchJob,
  style: MapStyle,
  tiles: readonly TileAddress[],
  folder: string,
): Promise<void> {
  const address = `${job.addresses.oneMapTiles}/${ONEMAP_STYLES[style]}`;
  const names = tiles.filter(({ z }) => z >= ONEMAP_MIN_ZOOM).map((tile) => `${tilePath(tile)}.png`);
  for (const [index, name] of names.entries()) {
    await fetchPicture(job, `${address}/${name}`, path.join(folder, name));
    job.onProgress(`OneMap ${style}`, index + 1, names.length);
  }

  // OneMap gives no bytes for a tile outside Singapore. Until now, the empty file recorded that it was asked for.
  let kept = 0;
  for (const name of names) kept += Number(await keepUnlessEmpty(path.join(folder, name)));
  if (kept === 0) throw new Error(`${address} has no tiles.`);
}

/** Whether OneMap gave its logo. */
export async function fetchLogo(job: FetchJob, file: string): Promise<boolean> {
  await fetchPicture(job, job.addresses.oneMapLogo, file);
  return keepUnlessEmpty(file);
}

async function fetchPicture(job: FetchJob, url: string, file: string): Promise<void> {
  if (existsSync(file)) return;
  await writeWhole(file, await askPolitely(job.wait, PAUSE_MILLISECONDS, () => downloadFile(url, isPicture)));
}

async function keepUnlessEmpty(file: string): Promise<boolean> {
  const { size } = await stat(file);
  if (size === 0) await rm(file);
  return size > 0;
}

async function isPicture(bytes: Buffer): Promise<boolean> {
  try {
    await sharp(bytes).metadata();
    return true;
  } catch {
    return false;
  }
}
