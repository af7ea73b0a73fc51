import { decodePolyline } from "@/domain/polyline";
import type { NetworkRoute } from "../../dataset/normalise";
import { fitRoutes, type FittedRoute } from "../fitRoutes";
import { measureLines } from "../lineQuality";
import { METRES_PER_DEGREE } from "../segment";

// Places are written "east,north" in hundreds of metres, and a stop as "east,north,km".

const place = ([east, north]: number[]) => ({
  lat: 1.3 + (north * 100) / METRES_PER_DEGREE,
  lon: 103.8 + (east * 100) / METRES_PER_DEGREE,
});
const parse = (text: string) => text.split(" ").map((item) => item.split(",").map(Number));

function route(serviceNo: string, stops: string): NetworkRoute {
  const calls: NetworkRoute["calls"] = parse(stops).map((numbers) => ({
    stop: { ...place(numbers), code: "", name: "", road: "" },
    distanceKm: numbers[2],
    hours: [null, null, null],
  }));
  const statedKm = calls[calls.length - 1].distanceKm;
  return { serviceNo, direction: 1, loopVia: null, headways: [null, null, null, null], statedKm, calls };
}

/** Fits the first of some services, each given as its stops and then the parts of its line. */
function fit(...services: string[][]) {
  const lines = services.map(
    ([, ...parts], index) => [`${index}-1`, parts.map((part) => parse(part).map(place))] as const,
  );
  return fitRoutes(
    services.map(([stops], index) => route(String(index), stops)),
    new Map(lines),
  )[0];
}

function drawn({ shape }: FittedRoute) {
  const hundreds = (degrees: number) => Math.round((degrees * METRES_PER_DEGREE) / 10) / 10;
  return decodePolyline(shape)
    .map(({ lat, lon }) => `${hundreds(lon - 103.8)},${hundreds(lat - 1.3)}`)
    .join(" ");
}

const STOPS = "1,0.1,0 5,0.1,0.4 9.9,4,1.3 9.9,9,1.8";
const ROAD = "0,0 10,0 10,10";
const FITTED = "1,0 5,0 10,0 10,4 10,9";

it("trims a line to its first and last stops, and records where each stop falls", () => {
  const fitted = fit([STOPS, ROAD]);
  expect(drawn(fitted)).toBe(FITTED);
  expect(fitted.calls.map(({ shapeIndex }) => shapeIndex)).toEqual([0, 1, 3, 4]);
  expect(measureLines([fitted])).toEqual({ routeCount: 1, failingRoutes: [], hopCount: 3, straightJoins: 0 });
});

it.each([
  ["reversed", ["10,10 10,0 0,0"]],
  ["split, shuffled and gapped", ["10,10 10,2", "0,0 7,0", "7.1,0 10,0 10,2"]],
])("mends a line that is %s", (_, parts) => {
  expect(drawn(fit([STOPS, ...parts]))).toBe(FITTED);
});

it.each([
  ["short", ["0,0 6,0"]],
  ["stale", ["0,0 6,0 6,10 10,10"]],
  ["missing", []],
])("follows another service's line where its own is %s", (_, parts) => {
  expect(drawn(fit([STOPS, ...parts], [STOPS, ROAD]))).toBe(FITTED);
});

it("keeps to its own line where another service takes a short cut", () => {
  expect(drawn(fit([STOPS, ROAD], [STOPS, "0,0 6,0 10,3 10,10"]))).toBe(FITTED);
});

it("goes round a loop's far end to the stop across the road, on the right carriageway", () => {
  const fitted = fit(["1,0.3,0 5,0.3,0.4 5,-0.1,1.4 1,-0.1,1.8", "0,0.2 10,0.2 10,0 0,0"]);
  expect(drawn(fitted)).toBe("1,0.2 5,0.2 10,0.2 10,0 5,0 1,0");
});

it("carries a line on into an interchange", () => {
  expect(drawn(fit(["-0.7,0.7,0 5,0.1,0.6", ROAD]))).toBe("-0.7,0.7 0,0 5,0");
});

it("joins a stop far from every road with straight lines, and counts them", () => {
  const fitted = fit(["1,0.1,0 5,5,0.7 9.9,4,1.2 9.9,9,1.7", ROAD]);
  expect(drawn(fitted)).toBe("1,0 5,5 10,4 10,9");
  expect(fitted.straightJoins).toBe(2);
});

it("fails a route whose shape is the wrong length, misses a stop or meets its stops out of order", () => {
  const fitted = fit([STOPS, ROAD]);
  const { failingRoutes } = measureLines([
    { ...fitted, serviceNo: "near", statedKm: 2.29 },
    { ...fitted, serviceNo: "short", statedKm: 2.31 },
    { ...fitted, serviceNo: "missing", calls: fitted.calls.map((call) => ({ ...call, shapeIndex: 0 })) },
    { ...fitted, serviceNo: "backwards", calls: [...fitted.calls].reverse() },
  ]);
  expect(failingRoutes).toEqual(["short-1", "missing-1", "backwards-1"]);
});
