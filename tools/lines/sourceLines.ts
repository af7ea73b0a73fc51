import { existsSync } from "node:fs";
import path from "node:path";
import * as z from "zod";
import type { LatLon } from "@/domain/geo";
import { routeKey } from "../dataset/normalise";
import { readSourceFile } from "../source/sourceFile";
import type { SourceFolder } from "../source/sourceFolder";

/** The parts of each route's line as LTA draws it, by `routeKey`. */
export type SourceLines = ReadonlyMap<string, LatLon[][]>;

const linesSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ ServiceNo: z.string(), Direction: z.number() }),
      geometry: z.object({ coordinates: z.array(z.array(z.tuple([z.number(), z.number()], z.number()))) }),
    }),
  ),
});

export function linesFile(source: SourceFolder): string {
  return path.join(source.path, "bus/route-lines.geojson.gz");
}

export function readSourceLines(source: SourceFolder): SourceLines {
  if (!existsSync(linesFile(source))) return new Map();
  return new Map(
    readSourceFile(linesFile(source), linesSchema).features.map(({ properties, geometry }) => [
      routeKey(properties.ServiceNo, properties.Direction),
      geometry.coordinates.map((part) => part.map(([lon, lat]) => ({ lat, lon }))),
    ]),
  );
}
