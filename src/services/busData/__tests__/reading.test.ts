import { olderDataset } from "@/domain/dataset/__tests__/fixtures";
import type { BusData } from "../BusData";
import { makePhone, makeRelease } from "./phone";

const HOURS = { weekday: { first: 330, last: 1481 }, saturday: { first: 360, last: 1380 }, sunday: null };

let busData: BusData;

beforeAll(async () => {
  busData = makePhone().launch(await makeRelease(olderDataset()));
});

it("lists every stop and service, with numbers once each and in natural order", async () => {
  const { stops, stopsByCode, services } = await busData.getCatalogue();
  expect(stops).toHaveLength(4010);
  expect(stopsByCode.get("00001")).toEqual({
    code: "00001",
    name: "Blk 1",
    road: "Bedok Rd",
    lat: 1.3,
    lon: 103.6001,
    serviceNos: ["12", "12e", "175", "SWA"],
  });
  expect(stopsByCode.get("04000")?.serviceNos).toEqual([]);
  expect(services).toMatchObject([
    { serviceNo: "12", operator: "SBST", originName: "Blk 1", destinationName: "Blk 3", runsBothWays: true },
    { serviceNo: "12e", loopVia: null, runsBothWays: false },
    { serviceNo: "175" },
    { serviceNo: "SWA", loopVia: "Bedok Rd" },
  ]);
});

it("gives each call at a stop, and marks those that end a route", async () => {
  expect(await busData.getCallsAt("00001")).toMatchObject([
    { serviceNo: "12", direction: 1, sequence: 1, isLast: false, destinationName: "Blk 3", hours: HOURS },
    { serviceNo: "12", direction: 2, sequence: 3, isLast: true, originCode: "00003", destinationCode: "00001" },
    { serviceNo: "12e", isLast: true },
    { serviceNo: "175", isLast: false },
    { serviceNo: "SWA", sequence: 1, isLast: false, loopVia: "Bedok Rd" },
    { serviceNo: "SWA", sequence: 3, isLast: true },
  ]);
});

it("gives a service's routes with their stops in order", async () => {
  const routes = (await busData.getService("12"))?.routes;
  expect(routes?.map(({ calls }) => calls.map(({ stop }) => stop.code).join())).toEqual([
    "00001,00002,00003",
    "00003,00004,00001",
  ]);
  expect(routes?.[0]?.calls[1]).toMatchObject({ sequence: 2, distanceKm: 0.5, shapeIndex: 1, hours: HOURS });
  expect(routes?.[0]?.frequencies).toMatchObject({ morningPeak: { min: 8, max: 10 }, eveningPeak: null });
});

it("finds a service in any case", async () => {
  expect(await busData.getService("12E")).toMatchObject({ serviceNo: "12e" });
});

it.each(["", "1", "99999", "%", "' OR 1=1 --"])("finds nothing for %j", async (text) => {
  expect(await busData.getCallsAt(text)).toEqual([]);
  expect(await busData.getService(text)).toBeNull();
});

it("is empty in a build that has no data", async () => {
  const empty = makePhone().launch(await makeRelease(null));
  expect(await empty.getVersions()).toEqual({ bundled: null, installed: null });
  expect(await empty.getCatalogue()).toEqual({ stops: [], stopsByCode: new Map(), services: [] });
});
