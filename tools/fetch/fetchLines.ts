import { existsSync } from "node:fs";
import { readFile, rm } from "node:fs/promises";
import path from "node:path";
import type { Feature, FeatureCollection, MultiLineString, Position } from "geojson";
import { SECOND } from "@/domain/time";
import { type NetworkRoute, routeKey } from "../dataset/normalise";
import type { FetchJob } from "./fetchJob";
import { downloadFile, writeWhole } from "./files";
import { askPolitely } from "./politeness";

/** LTA's website is reported to block an address that asks too quickly. */
const PAUSE = SECOND;

/** New routes wait months for a line. If most have none, LTA has moved the files. */
const LEAST_SHARE_WITH_LINES = 0.5;

/** Downloads into `folder` each route's KML that it lacks, and gives them all as GeoJSON. */
export async function fetchLines(
  job: FetchJob,
  routes: readonly NetworkRoute[],
  folder: string,
): Promise<FeatureCollection<MultiLineString>> {
  const features: Feature<MultiLineString>[] = [];
  for (const [index, route] of routes.entries()) {
    const file = path.join(folder, `${encodeURIComponent(routeKey(route.serviceNo, route.direction))}.kml`);
    if (!existsSync(file)) await writeWhole(file, await downloadKml(job, route));
    job.onProgress("Route lines", index + 1, routes.length);

    const coordinates = parseKmlLines(await readFile(file, "utf8"));
    if (coordinates.length === 0) continue;
    const properties = { ServiceNo: route.serviceNo, Direction: route.direction };
    features.push({ type: "Feature", properties, geometry: { type: "MultiLineString", coordinates } });
  }

  if (features.length < routes.length * LEAST_SHARE_WITH_LINES) {
    await rm(folder, { recursive: true });
    throw new Error(`${job.addresses.routeKml} has lines for only ${features.length} of ${routes.length} routes.`);
  }
  return { type: "FeatureCollection", features };
}

/** LTA's website and DataMall may disagree on a number's case, so both spellings are tried. */
async function downloadKml(job: FetchJob, { serviceNo, direction }: NetworkRoute): Promise<Buffer> {
  for (const name of new Set([`${serviceNo}-${direction}`, routeKey(serviceNo, direction)])) {
    const url = `${job.addresses.routeKml}/${encodeURIComponent(name)}.kml`;
    const kml = await askPolitely(job.wait, PAUSE, () => downloadFile(url, (bytes) => bytes.includes("</kml>")));
    if (kml.length > 0) return kml;
  }
  return Buffer.alloc(0);
}

function parseKmlLines(kml: string): Position[][] {
  return [...kml.matchAll(/<LineString\b.*?<coordinates>(.*?)<\/coordinates>/gs)]
    .map(([, tuples = ""]) => [...tuples.matchAll(/([-\d.]+),\s*([-\d.]+)(?:,[-\d.]+)?/g)])
    .map((tuples) => tuples.map(([, lon, lat]) => [Number(lon), Number(lat)]))
    .filter((line) => line.length >= 2);
}
