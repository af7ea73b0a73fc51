// Writes the sample network into the folder named on the command line, laid out as any other source folder.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";
import type { Feature } from "geojson";
import { LIST_NAMES, listFile, listsFolder } from "../../tools/dataset/ltaLists";
import { listsOn } from "./bus/listsOn";
import { routeLines } from "./bus/routeLines";
import { buildIsland } from "./island";
import { SAMPLE_DATES } from "./landmarks";
import { itemAt } from "./lists";
import { mapLayers } from "./map/layers";
import { paintSatellite, SATELLITE_BOUNDS } from "./map/satellite";

async function generate(folder: string): Promise<void> {
  const island = buildIsland();
  const satellite = paintSatellite(island);
  const writeLayer = (name: string, features: Feature[]): Promise<void> =>
    writeGzipped(path.join(folder, `${name}.geojson.gz`), { type: "FeatureCollection", features });

  for (const date of Object.values(SAMPLE_DATES)) {
    const lists = listsOn(date, island.services);
    const dateFolder = listsFolder({ path: folder, isSample: true }, date);
    await Promise.all(LIST_NAMES.map((name) => writeGzipped(listFile(dateFolder, name), lists[name])));
  }
  await writeLayer("bus/route-lines", routeLines(island.services));
  await Promise.all(Object.entries(mapLayers(island)).map(([name, features]) => writeLayer(`map/${name}`, features)));
  await writeFile(path.join(folder, "map/satellite.png"), await satellite);
  await writeFile(path.join(folder, "map/satellite-bounds.json"), JSON.stringify(SATELLITE_BOUNDS));
}

async function writeGzipped(file: string, content: unknown): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await promisify(gzip)(JSON.stringify(content), { level: constants.Z_BEST_SPEED }));
}

void generate(itemAt(process.argv, 2));
