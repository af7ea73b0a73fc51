import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import Flatbush from "flatbush";
import { groupBy } from "@/domain/collections";
import { closestFraction, isWithin, metresBetween, pointBetween, SERVICE_AREA } from "@/domain/geo";
import { listsFolder, readLists, type LtaLists } from "../../../tools/dataset/ltaLists";
import type { SourceFolder } from "../../../tools/source/sourceFolder";
import {
  SAMPLE_DATES,
  SAMPLE_SERVICES as SERVICES,
  SAMPLE_STOPS as STOPS,
  THREE_SERVICES,
  UNKNOWN_SERVICE_NO,
  UNKNOWN_STOP_CODE,
} from "../landmarks";
import { pairs } from "../lists";
import { sampleSource } from "../sampleSource";

let source: SourceFolder;
let older: LtaLists;
let newer: LtaLists;
let callsByStop: Map<string, LtaLists["BusRoutes"]>;

beforeAll(async () => {
  source = await sampleSource();
  older = readLists(listsFolder(source, SAMPLE_DATES.older));
  newer = readLists(listsFolder(source, SAMPLE_DATES.newer));
  callsByStop = groupBy(older.BusRoutes, (call) => call.BusStopCode);
});

const featuresOf = (name: string) =>
  JSON.parse(gunzipSync(readFileSync(path.join(source.path, `${name}.geojson.gz`))).toString()).features;
const route = (serviceNo: string, direction = 1) =>
  older.BusRoutes.filter((call) => call.ServiceNo === serviceNo && call.Direction === direction);
const codesOn = (serviceNo: string, direction = 1) => route(serviceNo, direction).map((call) => call.BusStopCode);
const timesCalled = (serviceNo: string, { code }) => codesOn(serviceNo).filter((called) => called === code).length;
const servicesAt = ({ code }) => [...new Set(callsByStop.get(code).map((call) => call.ServiceNo))];
const toLatLon = ([lon, lat]: number[]) => ({ lat, lon });
const positionOf = (code: string) => {
  const stop = older.BusStops.find((candidate) => candidate.BusStopCode === code);
  return { lat: stop.Latitude, lon: stop.Longitude };
};

describe("the network", () => {
  it("has over 4,000 stops and 150 services on both dates, and every stop is on a route", () => {
    for (const { BusStops, BusServices, BusRoutes } of [older, newer]) {
      const codes = BusStops.map((stop) => stop.BusStopCode);
      expect(codes.length).toBeGreaterThan(4000);
      expect(codes).toEqual([...new Set(BusRoutes.map((call) => call.BusStopCode))].sort());
      expect(codes).not.toContain(UNKNOWN_STOP_CODE);

      const serviceNos = new Set(BusServices.map((service) => service.ServiceNo));
      expect(serviceNos.size).toBeGreaterThan(150);
      expect(serviceNos).not.toContain(UNKNOWN_SERVICE_NO);
    }
  });

  it("puts most stops across the road from a twin, with codes that end in 1 and 9", () => {
    const twinOf = (code: string) => `${code.slice(0, 4)}9`;
    const paired = [...callsByStop.keys()].filter((code) => code.endsWith("1") && callsByStop.has(twinOf(code)));
    expect(2 * paired.length).toBeGreaterThan(0.9 * callsByStop.size);
    expect(paired.filter((code) => metresBetween(positionOf(code), positionOf(twinOf(code))) > 50)).toEqual([]);
  });

  it("has several services at most stops", () => {
    const shared = [...callsByStop.keys()].filter((code) => servicesAt({ code }).length >= 3);
    expect(shared.length).toBeGreaterThan(callsByStop.size / 2);
  });

  it("keeps every stop beside a road of the map, and every line on one", () => {
    const segments = featuresOf("map/roads").flatMap(({ geometry }) => pairs(geometry.coordinates.map(toLatLon)));
    const index = new Flatbush(segments.length);
    for (const [a, b] of segments) {
      index.add(Math.min(a.lon, b.lon), Math.min(a.lat, b.lat), Math.max(a.lon, b.lon), Math.max(a.lat, b.lat));
    }
    index.finish();
    const isByRoad = (point, metres: number) =>
      index.search(point.lon - 2e-4, point.lat - 2e-4, point.lon + 2e-4, point.lat + 2e-4).some((found) => {
        const [from, to] = segments[found];
        return metresBetween(point, pointBetween(from, to, closestFraction(point, from, to))) < metres;
      });

    const stops = older.BusStops.map((stop) => toLatLon([stop.Longitude, stop.Latitude]));
    expect(stops.filter((stop) => !isWithin(stop, SERVICE_AREA) || !isByRoad(stop, 15))).toEqual([]);
    const linePoints = featuresOf("bus/route-lines").flatMap(({ geometry }) => geometry.coordinates.flat());
    expect(linePoints.filter((point, turn) => turn % 20 === 0 && !isByRoad(toLatLon(point), 1))).toEqual([]);
  });

  it("has every layer of a source folder's map", () => {
    const layers = "land water waterways landcover landuse nature-reserves aeroways buildings rail places pois";
    for (const layer of layers.split(" ")) expect(featuresOf(`map/${layer}`).length).toBeGreaterThan(2);
    expect(readFileSync(path.join(source.path, "map/satellite.png")).toString("latin1", 1, 4)).toBe("PNG");
    const bounds = JSON.parse(readFileSync(path.join(source.path, "map/satellite-bounds.json"), "utf8"));
    expect(isWithin(positionOf(STOPS.threeServices.code), bounds)).toBe(true);
  });
});

describe("the landmarks", () => {
  it.each(Object.entries(STOPS))("name the stop %s", (_, { code, name }) => {
    expect([...older.BusStops, ...newer.BusStops].find((stop) => stop.BusStopCode === code).Description).toBe(name);
  });

  it("include the busiest stop, and one with exactly three services", () => {
    const counts = [...callsByStop.keys()].map((code) => servicesAt({ code }).length);
    expect(servicesAt(STOPS.busiest)).toHaveLength(Math.max(40, ...counts));
    expect(servicesAt(STOPS.threeServices)).toEqual(THREE_SERVICES);
  });

  it("include a trunk service through the city, whose last bus runs past midnight", () => {
    const { bedokInterchange, removed, cityHall, orchard, clementiInterchange } = STOPS;
    const expected: string[] = [bedokInterchange, removed, cityHall, orchard, clementiInterchange].map(
      ({ code }) => code,
    );
    expect(codesOn(SERVICES.trunk).filter((code) => expected.includes(code))).toEqual(expected);
    expect(codesOn(SERVICES.trunk, 2)).toContain(STOPS.oppositeOrchard.code);
    expect(codesOn(SERVICES.trunk, 2).at(-1)).toBe(bedokInterchange.code);
    expect(route(SERVICES.trunk).at(-1).WD_LastBus).toMatch(/^00/);
    expect(metresBetween(positionOf(cityHall.code), positionOf(orchard.code))).toBeCloseTo(2000, -3);
  });

  it("include a weekday peak express that ends where other services carry on", () => {
    expect(codesOn(SERVICES.express).at(-1)).toBe(STOPS.orchard.code);
    expect(codesOn(SERVICES.express, 2)).not.toContain(STOPS.orchard.code);
    expect(route(SERVICES.express)[0]).toMatchObject({ WD_FirstBus: "0715", SAT_FirstBus: "-", SUN_LastBus: "-" });
    expect(route(SERVICES.express, 2)[0].WD_FirstBus).toBe("1805");
  });

  it("include stops that one service calls at more than once", () => {
    for (const direction of [1, 2])
      expect(codesOn(SERVICES.bothWaysAtOneStop, direction)).toContain(STOPS.calledTwice.code);
    expect(timesCalled(SERVICES.twoVisitLoop, STOPS.calledTwice)).toBe(2);
    expect(timesCalled(SERVICES.figureOfEight, STOPS.tampinesInterchange)).toBe(3);
    expect(codesOn(SERVICES.lettersOnly).at(-1)).toBe(codesOn(SERVICES.lettersOnly)[0]);
  });

  it("include a terminus where nobody boards", () => {
    for (const call of callsByStop.get(STOPS.alightingOnly.code)) {
      expect(route(call.ServiceNo, call.Direction).at(-1)).toBe(call);
    }
  });

  it("include a route of over 100 stops", () => {
    for (const direction of [1, 2]) expect(route(SERVICES.longest, direction).length).toBeGreaterThan(100);
  });

  it("include the faults of LTA's lists", () => {
    const skipping = route(SERVICES.skippedSequences);
    expect(skipping.at(-1).StopSequence).toBeGreaterThan(skipping.length);
    expect(route(SERVICES.distanceNotFromZero)[0].Distance).toBeGreaterThan(0);
    expect(older.BusRoutes.some((call) => call.WD_LastBus === "2400")).toBe(true);
    expect(older.BusServices.filter((row) => row.ServiceNo === SERVICES.figureOfEight)).toHaveLength(2);
    expect(route(SERVICES.figureOfEight, 2)).toEqual([]);
  });

  it("include the faults of LTA's lines", () => {
    const lines = featuresOf("bus/route-lines");
    const partsOf = (serviceNo: string) =>
      lines.find((line) => line.properties.ServiceNo === serviceNo)?.geometry.coordinates;
    expect(partsOf(SERVICES.splitLine).length).toBeGreaterThan(1);
    expect(partsOf(SERVICES.missingLine)).toBeUndefined();
    const lastStop = positionOf(codesOn(SERVICES.reversedLine).at(-1));
    expect(metresBetween(toLatLon(partsOf(SERVICES.reversedLine)[0][0]), lastStop)).toBeLessThan(15);
  });

  it("include what changes between the dates", () => {
    const stopsOf = (lists: LtaLists) => new Set(lists.BusStops.map((stop) => stop.BusStopCode));
    const servicesOf = (lists: LtaLists) => new Set(lists.BusServices.map((service) => service.ServiceNo));
    const less = (all: Set<string>, others: Set<string>) => [...all].filter((key) => !others.has(key));

    expect(less(stopsOf(older), stopsOf(newer))).toContain(STOPS.removed.code);
    expect(less(stopsOf(newer), stopsOf(older))).toContain(STOPS.added.code);
    expect(less(servicesOf(older), servicesOf(newer))).toEqual([SERVICES.withdrawn, SERVICES.alsoWithdrawn]);
    expect(less(servicesOf(newer), servicesOf(older))).toEqual([SERVICES.introduced, SERVICES.alsoIntroduced]);
  });
});
