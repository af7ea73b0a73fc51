import { existsSync } from "node:fs";
import path from "node:path";
import type { Geometry } from "geojson";
import * as z from "zod";
import { memoise } from "@/domain/map/memoise";
import { readSourceFile } from "../../source/sourceFile";
import type { SourceFolder } from "../../source/sourceFolder";
import { type SpatialIndex, spatialIndex } from "../spatialIndex";
import { type Feature, propertiesSchema, toFeature } from "./feature";
import { unmappedRoads } from "./unmappedRoads";

export type LayerName =
  | "land"
  | "landcover"
  | "landuse"
  | "nature-reserves"
  | "water"
  | "waterways"
  | "aeroways"
  | "buildings"
  | "roads"
  | "unmapped-roads"
  | "rail"
  | "places"
  | "pois";

export type Layers = (name: LayerName) => SpatialIndex<Feature>;

export const ROUTE_LINES_FILE = "bus/route-lines.geojson.gz";

// Checking millions of coordinates would take longer than drawing them.
const geometrySchema = z.custom<Geometry>((value) => typeof value === "object" && value !== null && "type" in value);
const layerSchema = z.object({
  features: z.array(z.object({ geometry: geometrySchema, properties: propertiesSchema })),
});

/** Each layer is read when first needed. One that the folder lacks is empty. */
export function openLayers(source: SourceFolder): Layers {
  const read = (name: string): Feature[] => {
    const file = path.join(source.path, name);
    if (!existsSync(file)) return [];
    return readSourceFile(file, layerSchema).features.map(({ geometry, properties }) =>
      toFeature(geometry, properties),
    );
  };
  const layers: Layers = memoise((name) =>
    spatialIndex(
      name === "unmapped-roads"
        ? unmappedRoads(read(ROUTE_LINES_FILE), layers("roads").all)
        : read(`map/${name}.geojson.gz`),
    ),
  );
  return layers;
}
