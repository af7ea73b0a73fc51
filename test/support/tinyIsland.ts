import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

const feature = (type, coordinates, properties = {}) => ({ geometry: { type, coordinates }, properties });
const block = (west, south, east, north, properties) =>
  feature(
    "Polygon",
    [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
    properties,
  );
const eastwards = (lat, west, east, properties) =>
  feature(
    "LineString",
    [
      [west, lat],
      [east, lat],
    ],
    properties,
  );

const FILES = {
  "map/land": [block(103.65, 1.27, 104, 1.45, { country: "SG" })],
  "map/landcover": [
    block(103.8, 1.36, 103.81, 1.37, { class: "wood" }),
    block(103.8, 1.25, 103.81, 1.28, { class: "wood" }),
  ],
  "map/water": [block(103.82, 1.36, 103.83, 1.37, { class: "lake" })],
  "map/roads": [eastwards(1.35, 103.78, 103.86, { class: "primary", name: "Kenari Road" })],
  "bus/route-lines": [
    feature(
      "LineString",
      [0, 1, 2, 3].map((step) => [103.8 + step * 0.003, 1.34]),
    ),
  ],
};

export const TINY_ISLAND_SPOTS = {
  land: { lat: 1.355, lon: 103.84 },
  wood: { lat: 1.365, lon: 103.805 },
  lake: { lat: 1.365, lon: 103.825 },
  woodDrawnOverSea: { lat: 1.26, lon: 103.805 },
  road: { lat: 1.35, lon: 103.78001 },
  unmappedRoad: { lat: 1.34, lon: 103.804 },
};

/** A new folder, removed after the suite. Call it at the top of a test file. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "tiba-map-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A source folder whose map is one square island with a wood, a lake and a road. */
export function tinyIsland() {
  const folder = scratchFolder();
  for (const [name, features] of Object.entries(FILES)) {
    const file = path.join(folder, `${name}.geojson.gz`);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, gzipSync(JSON.stringify({ features })));
  }
  return { path: folder, isSample: false };
}
