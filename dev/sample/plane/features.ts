import type { Feature, GeoJsonProperties, Geometry, Position } from "geojson";
import { itemAt } from "../lists";
import { toLatLon, type Point } from "./point";
import type { Area } from "./sheet";

export function pointFeature(point: Point, properties: GeoJsonProperties): Feature {
  return feature({ type: "Point", coordinates: toPosition(point) }, properties);
}

export function lineFeature(line: readonly Point[], properties: GeoJsonProperties): Feature {
  return feature({ type: "LineString", coordinates: line.map(toPosition) }, properties);
}

export function multiLineFeature(lines: readonly Point[][], properties: GeoJsonProperties): Feature {
  return feature({ type: "MultiLineString", coordinates: lines.map((line) => line.map(toPosition)) }, properties);
}

export function areaFeature(area: Area, properties: GeoJsonProperties): Feature {
  const coordinates = area.map((ring) => [...ring, itemAt(ring, 0)].map(toPosition));
  return feature({ type: "Polygon", coordinates }, properties);
}

function feature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: "Feature", properties, geometry };
}

function toPosition(point: Point): Position {
  const { lat, lon } = toLatLon(point);
  return [lon, lat];
}
