import type { Geometry, Position } from "geojson";
import * as z from "zod";
import { type Point, project } from "@/domain/map/mercator";
import { type Box, boxAround, type Path } from "../geometry";

const text = z
  .string()
  .nullish()
  .transform((value) => value ?? "");

/** All that the map reads from any layer. Missing text is empty. */
export const propertiesSchema = z.object({
  class: text,
  name: text,
  ref: text,
  brunnel: text,
  ramp: z.unknown().optional().transform(Boolean),
  service: text,
  line_color: text,
  station_codes: text,
  station_colors: text,
});

export type Properties = z.infer<typeof propertiesSchema>;

/** Its coordinates are points at zoom 0. */
export interface Feature {
  properties: Properties;
  /** Whether the paths are rings. */
  isArea: boolean;
  paths: Path[];
  box: Box;
}

export function toFeature(geometry: Geometry, properties: Properties): Feature {
  const paths = positionLists(geometry).map((positions) => positions.map(toPoint));
  return { properties, isArea: geometry.type.endsWith("Polygon"), paths, box: boxAround(paths) };
}

export function ofClass(features: readonly Feature[], classes: readonly string[]): Feature[] {
  return features.filter(({ properties }) => classes.includes(properties.class));
}

function toPoint([lon = 0, lat = 0]: Position): Point {
  return project({ lat, lon }, 0);
}

function positionLists(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case "Point":
      return [[geometry.coordinates]];
    case "MultiPoint":
    case "LineString":
      return [geometry.coordinates];
    case "MultiLineString":
    case "Polygon":
      return geometry.coordinates;
    case "MultiPolygon":
      return geometry.coordinates.flat();
    case "GeometryCollection":
      return geometry.geometries.flatMap(positionLists);
  }
}
