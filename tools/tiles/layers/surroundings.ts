import { readFileSync } from "node:fs";
import { merge } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { memoise } from "@/domain/map/memoise";
import { type SpatialIndex, spatialIndex } from "../spatialIndex";
import { type Feature, propertiesSchema, toFeature } from "./feature";

/** ISO 3166 numbers of Malaysia and Indonesia. */
const NEIGHBOURS = ["458", "360"];

/** Covers the head of the Johor River, which would be left as a lake since the sources stop short of it. */
const JOHOR_RIVER_HEAD = [
  [
    [103.9, 1.58],
    [104.1, 1.58],
    [104.1, 1.7],
    [103.9, 1.7],
  ],
];

/** Natural Earth's coarse outlines of the neighbouring countries, which carry the map on where a source ends. */
export const surroundingLand = memoise<void, SpatialIndex<Feature>>(() => {
  const world: Topology<{ countries: GeometryCollection }> = JSON.parse(
    readFileSync(require.resolve("world-atlas/countries-10m.json"), "utf8"),
  );
  const countries = world.objects.countries.geometries
    .filter(({ id }) => NEIGHBOURS.includes(String(id)))
    .filter((country) => country.type === "MultiPolygon");
  const islands = [...merge(world, countries).coordinates, JOHOR_RIVER_HEAD];
  const properties = propertiesSchema.parse({});
  return spatialIndex(islands.map((coordinates) => toFeature({ type: "Polygon", coordinates }, properties)));
});
