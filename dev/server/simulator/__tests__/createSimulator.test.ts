import * as fc from "fast-check";
import { CITY_CENTRE, closestFraction, metresBetween, nearest, pointBetween, type LatLon } from "@/domain/geo";
import { decodePolyline } from "@/domain/polyline";
import { DAY, HOUR, MINUTE, SECOND } from "@/domain/time";
import { parseArrivals } from "@/services/arrivals/parseArrivals";
import type { BusData } from "@/services/busData/BusData";
import { openBusData } from "../../../../test/support/busData";
import { MORNING, singapore } from "../../../../test/support/records";
import { SAMPLE_SERVICES as SERVICES, SAMPLE_STOPS as STOPS, UNKNOWN_STOP_CODE } from "../../../sample/landmarks";
import { pairs } from "../../../sample/lists";
import { UNUSED_SLOT } from "../../wire";
import { createSimulator, type Simulator } from "../createSimulator";

const POLL = 15 * SECOND;
const anyTime = fc.integer({ min: MORNING, max: MORNING + 7 * DAY });
const holds = (property: fc.IAsyncProperty<unknown>) => fc.assert(property, { seed: 1, numRuns: 40 });
const throughTheDay = Array.from({ length: 72 }, (_, turn) => MORNING + turn * 19 * MINUTE);

let busData: BusData;
let simulator: Simulator;

beforeAll(async () => {
  busData = await openBusData();
  simulator = createSimulator(busData);
});

async function entriesAt({ code }: { code: string }, serviceNo: string, now = MORNING) {
  return (await simulator.answerFor(code, now)).Services.filter((entry) => entry.ServiceNo === serviceNo);
}

async function slotsThroughTheDay(stop: { code: string }, serviceNo: string) {
  const entries = await Promise.all(throughTheDay.map((now) => entriesAt(stop, serviceNo, now)));
  return entries.flat().map((entry) => [entry.NextBus, entry.NextBus2, entry.NextBus3]);
}

async function trackedTrunkBuses({ code }: { code: string }, now: number) {
  const buses = await simulator.busesOn(SERVICES.trunk, 1, now);
  return parseArrivals(await simulator.answerFor(code, now), code, now)
    .filter(({ serviceNo, position }) => serviceNo === SERVICES.trunk && position)
    .map(({ estimatedAt, position }) => ({
      estimatedAt,
      id: buses.find((bus) => bus.isTracked && metresBetween(bus.position, position) < 0.1).id,
    }));
}

function isOnShape(point: LatLon, shape: string) {
  return pairs(decodePolyline(shape)).some(
    ([from, to]) => metresBetween(point, pointBetween(from, to, closestFraction(point, from, to))) < 1,
  );
}

describe("arrivals", () => {
  it("list every service that can be boarded, at any stop and hour, in text order and then time order", async () => {
    const { stops } = await busData.getCatalogue();
    await holds(
      fc.asyncProperty(fc.constantFrom(...stops), anyTime, async ({ code }, now) => {
        const boardable = (await busData.getCallsAt(code)).filter((call) => !call.isLast);
        const { Services } = await simulator.answerFor(code, now);

        const listed = new Set(Services.map((entry) => entry.ServiceNo));
        expect([...listed]).toEqual([...new Set(boardable.map((call) => call.serviceNo))].sort());
        for (const { NextBus, NextBus2, NextBus3 } of Services) {
          const times = [NextBus, NextBus2, NextBus3].map((bus) => bus.EstimatedArrival || "never");
          expect(times).toEqual(times.toSorted());
          expect(times[0]).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+08:00$/);
          expect(Date.parse(times[0])).toBeGreaterThan(now - MINUTE);
        }
      }),
    );
  });

  it("agree from stop to stop: each is a true bus, which reaches the later stop later", () =>
    holds(
      fc.asyncProperty(anyTime, async (now) => {
        const atOrchard = await trackedTrunkBuses(STOPS.orchard, now);
        const [first] = await trackedTrunkBuses(STOPS.cityHall, now);
        const later = atOrchard.find(({ id }) => id === first?.id);
        fc.pre(later !== undefined);
        expect(later.estimatedAt - first.estimatedAt).toBeGreaterThan(4 * MINUTE);
        expect(later.estimatedAt - first.estimatedAt).toBeLessThan(12 * MINUTE);
      }),
    ));

  it("agree from poll to poll, within a small drift", () =>
    holds(
      fc.asyncProperty(anyTime, async (now) => {
        const before = (await trackedTrunkBuses(STOPS.orchard, now)).at(-1);
        const after = (await trackedTrunkBuses(STOPS.orchard, now + POLL)).find(({ id }) => id === before?.id);
        fc.pre(after !== undefined);
        expect(Math.abs(after.estimatedAt - before.estimatedAt)).toBeLessThan(POLL);
      }),
    ));

  it("are the same from every simulator", async () => {
    const answer = await createSimulator(busData).answerFor(STOPS.busiest.code, MORNING);
    expect(await simulator.answerFor(STOPS.busiest.code, MORNING)).toEqual(answer);
  });

  it("at a terminus are scheduled departures alone, with blank slots last", async () => {
    expect(await entriesAt(STOPS.bedokInterchange, SERVICES.trunk)).toHaveLength(1);
    const slots = await slotsThroughTheDay(STOPS.bedokInterchange, SERVICES.trunk);
    const scheduled = { OriginCode: STOPS.bedokInterchange.code, Monitored: 0, Latitude: "0.0", Load: "SEA" };
    for (const [first] of slots) expect(first).toMatchObject(scheduled);
    expect(slots.map(([, , third]) => third)).toContainEqual(UNUSED_SLOT);
  });

  it("have two entries where both directions call", async () => {
    const entries = await entriesAt(STOPS.calledTwice, SERVICES.bothWaysAtOneStop);
    expect(new Set(entries.map((entry) => entry.NextBus.DestinationCode)).size).toBe(2);
  });

  it("mix a loop's visits in one entry, and leave out its final call", async () => {
    const slots = await slotsThroughTheDay(STOPS.tampinesInterchange, SERVICES.figureOfEight);
    const visits = slots.map((buses) => buses.map((bus) => bus.VisitNumber).join(""));
    expect(visits).toHaveLength(throughTheDay.length);
    expect(visits).toContain("212");
    expect(visits.join("")).not.toContain("3");
  });

  it("vary in crowding, type, access, tracking and destination", async () => {
    const buses = (await slotsThroughTheDay(STOPS.cityHall, SERVICES.trunk)).map(([first]) => first);
    const kinds = (field: string) => new Set(buses.map((bus) => bus[field])).size;
    expect(kinds("Load")).toBe(3);
    for (const field of ["Type", "Feature", "Monitored", "DestinationCode"]) expect(kinds(field)).toBeGreaterThan(1);
  });

  it.each([STOPS.alightingOnly.code, UNKNOWN_STOP_CODE, "not a code"])("are none at %s", async (code) => {
    expect(await simulator.answerFor(code, MORNING)).toMatchObject({ BusStopCode: code, Services: [] });
  });
});

describe("buses", () => {
  it("keep to their route's line, and move forwards at no more than 60 km/h", async () => {
    const { services } = await busData.getCatalogue();
    await holds(
      fc.asyncProperty(fc.constantFrom(...services), anyTime, async ({ serviceNo }, now) => {
        const [{ shape }] = (await busData.getService(serviceNo)).routes;
        const earlier = await simulator.busesOn(serviceNo, 1, now - POLL);
        for (const bus of await simulator.busesOn(serviceNo, 1, now)) {
          const moved = bus.metres - (earlier.find(({ id }) => id === bus.id)?.metres ?? 0);
          expect(moved).toBeGreaterThanOrEqual(0);
          expect(moved / 1000 / (POLL / HOUR)).toBeLessThan(60);
          expect(isOnShape(bus.position, shape)).toBe(true);
        }
      }),
    );
  });

  it("are none in a direction that has no route", async () => {
    expect(await simulator.busesOn(SERVICES.figureOfEight, 2, MORNING)).toEqual([]);
  });
});

describe("incidents", () => {
  it("are of every type, and lie on bus routes, several in the city centre", async () => {
    const incidents = await simulator.incidentsAt(MORNING);
    const types = ["Accident", "Roadwork", "Vehicle breakdown", "Heavy Traffic"];
    expect(incidents.map((incident) => incident.Type)).toEqual(expect.arrayContaining(types));

    const positions = incidents.map((incident) => ({ lat: incident.Latitude, lon: incident.Longitude }));
    expect(positions.filter((position) => metresBetween(position, CITY_CENTRE) < 600).length).toBeGreaterThan(2);
    const { stops } = await busData.getCatalogue();
    for (const position of positions) {
      const serviceNos = nearest(stops, position, 6).flatMap(({ place }) => place.serviceNos.slice(0, 3));
      const services = await Promise.all(serviceNos.map((serviceNo) => busData.getService(serviceNo)));
      expect(services.flatMap(({ routes }) => routes).some(({ shape }) => isOnShape(position, shape))).toBe(true);
      expect(positions.filter((other) => metresBetween(position, other) < 80)).toHaveLength(1);
    }
  });

  it("read the same from poll to poll", async () => {
    expect(await simulator.incidentsAt(MORNING + 2 * MINUTE)).toEqual(await simulator.incidentsAt(MORNING));
  });

  it.each(["00:00", "01:59", "08:14", "23:59"])("at %s have all begun, and one over a day ago", async (time) => {
    const now = singapore(`2026-09-16T${time}:00`);
    const ages = (await simulator.incidentsAt(now)).map(({ Message }) => {
      const [, day, clock] = /^\((\d+)\/9\)(\d\d:\d\d) /.exec(Message);
      return now - singapore(`2026-09-${day}T${clock}:00`);
    });
    expect(Math.min(...ages)).toBeGreaterThan(0);
    expect(ages.filter((age) => age > DAY)).toHaveLength(1);
  });
});
