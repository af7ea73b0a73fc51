import { existsSync } from "node:fs";
import path from "node:path";
import type { MapStyle } from "@/domain/map/mapStyle";
import type { SourceFolder } from "../source/sourceFolder";
import { hasOneMapTiles } from "./oneMapTiles";

/** Whether the source has OneMap's tiles of this style, or layers to draw it from. */
export function hasMap(source: SourceFolder, style: MapStyle): boolean {
  return hasOneMapTiles(source, style) || existsSync(path.join(source.path, "map/land.geojson.gz"));
}
