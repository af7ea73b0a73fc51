import { encode } from "@mapbox/polyline";
import type { Direction } from "../../network";
import { type Dataset, type HourSpans, type StopRow, versionOf } from "../dataset";

const HOURS: HourSpans = [[330, 1481], [360, 1380], null];

export const codeOf = (stop: number) => String(stop).padStart(5, "0");

const stopRow = (stop: number): StopRow => [codeOf(stop), `Blk ${stop}`, "Bedok Rd", 1.3, (1_036_000 + stop) / 1e4];

/** Stops 1 to 4,010, and services given as the stops of each direction. */
export function makeDataset(datasetDate: string, services: Record<string, number[][]>): Dataset {
  const routes = Object.entries(services).flatMap(([serviceNo, directions]) =>
    directions.map((stops, index) => ({ serviceNo, direction: (index + 1) as Direction, stops })),
  );
  return {
    datasetDate,
    stops: Array.from({ length: 4010 }, (_, index) => stopRow(index + 1)),
    services: Object.keys(services).map((serviceNo) => [serviceNo, "SBST", "TRUNK"]),
    routes: routes.map(({ serviceNo, direction, stops }) => [
      serviceNo,
      direction,
      stops[0] === stops.at(-1) ? "Bedok Rd" : null,
      [[8, 10], [12, 12], null, [15, 20]],
      encode(stops.map(stopRow).map(([, , , lat, lon]) => [lat, lon])),
    ]),
    routeStops: routes.flatMap(({ serviceNo, direction, stops }): Dataset["routeStops"] =>
      stops.map((stop, index) => [serviceNo, direction, index + 1, codeOf(stop), index / 2, index, HOURS]),
    ),
  };
}

export function olderDataset() {
  return makeDataset("2026-03-01", {
    "175": [[1, 4]],
    SWA: [[1, 2, 1]],
    "12e": [[5, 1]],
    "12": [
      [1, 2, 3],
      [3, 4, 1],
    ],
  });
}

/** 175 and stop 4 go, 2 and stop 5000 come, 12 is rerouted and stop 3 is renamed. */
export function newerDataset() {
  const dataset = makeDataset("2026-09-01", {
    SWA: [[1, 2, 1]],
    "12e": [[5, 1]],
    "12": [
      [1, 2, 3],
      [3, 5000, 1],
    ],
    "2": [[1, 6]],
  });
  dataset.stops.splice(2, 2, ["00003", `St. Joseph’s "Ch" 教堂'); --`, "Bedok Rd", 1.3, 103.6003], stopRow(5000));
  return dataset;
}

export function bundledVersionOf(dataset: Dataset, buildId = "first") {
  return { ...versionOf(dataset, "bundled"), buildId };
}
