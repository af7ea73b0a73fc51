import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { Piscina } from "piscina";
import { CITY_CENTRE } from "@/domain/geo";
import type { MapStyle } from "@/domain/map/mapStyle";
import { MAX_TILE_ZOOM, type TileAddress, tileAt, tilePath } from "@/domain/map/tile";
import { contentHash } from "../cache";
import { CACHE_DIR } from "../paths";
import type { SourceFolder } from "../source/sourceFolder";
import { ROUTE_LINES_FILE } from "./layers/layers";
import type { TileTask } from "./tileWorker";

/** A source's tiles, made on worker threads when first asked for and then kept on disk. */
export interface TileSet {
  source: SourceFolder;
  /** Changes with the source's map and with the code that draws it. */
  version: string;
  tile: (style: MapStyle, address: TileAddress) => Promise<Uint8Array>;
  /** Starts every worker and loads its layers, which would otherwise delay the first uncached tile by seconds. */
  warmUpWorkers: () => Promise<void>;
}

/** Each holds its own copy of the layers, about 700 MB for the real ones. */
export const WORKERS = 2;
const IDLE_WORKER_MS = 30 * 60_000;

export function openTileSet(source: SourceFolder): TileSet {
  const version = contentHash([path.join(source.path, "map"), path.join(source.path, ROUTE_LINES_FILE), __dirname]);
  const pool = new Piscina<TileTask, Uint8Array>({
    filename: path.join(__dirname, "tileWorker.ts"),
    name: "makeTile",
    execArgv: ["--require", "tsx/cjs"],
    workerData: source,
    minThreads: 0,
    maxThreads: WORKERS,
    idleTimeout: IDLE_WORKER_MS,
    // Canvases are freed between turns of the event loop, which waiting on an atomic would hold up.
    atomics: "disabled",
  });

  const tile: TileSet["tile"] = async (style, address) => {
    const file = path.join(CACHE_DIR, `tiles-${version}`, style, tilePath(address));
    if (existsSync(file)) return readFile(file);

    const image = await pool.run({ style, address });
    const partial = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(partial, image);
    await rename(partial, file);
    return image;
  };

  const warmUpWorkers = async (): Promise<void> => {
    const task: TileTask = { style: "default", address: tileAt(CITY_CENTRE, MAX_TILE_ZOOM) };
    // A source that cannot be rendered reports its error when a tile is requested.
    await Promise.allSettled(Array.from({ length: WORKERS }, () => pool.run(task)));
  };

  return { source, version, tile, warmUpWorkers };
}
