import { readFileSync } from "node:fs";
import { metresBetween } from "@/domain/geo";
import { decodePolyline } from "@/domain/polyline";
import { openDatasetZip } from "@/services/dataset/datasetZip";
import { updateBusData } from "@/services/dataset/updateBusData";
import { createMemoryBusData } from "../../dev/database/memoryBusData";
import { builtDataset, listDatasetDates, oldestAndNewest } from "../../tools/dataset/builtDataset";
import { describeWithRealData, realSource } from "./realData";

const APRIL = "2026-04-01";
const AUGUST = "2026-08-22";

const dates = realSource ? listDatasetDates(realSource) : [];
const describeWithBothDates = dates.includes(APRIL) && dates.includes(AUGUST) ? describe : describe.skip;

const built = (date: string) => builtDataset(realSource!, date);
const openZip = async (date: string) => openDatasetZip(readFileSync((await built(date)).zipFile));

async function openBusData(date: string) {
  const { databaseFile, version } = await built(date);
  return createMemoryBusData(readFileSync(databaseFile), version);
}

describeWithRealData("each date in use", () => {
  it("has lines that fit 98% of routes, with under 1.5% of hops joined straight", async () => {
    for (const { lineQuality } of await oldestAndNewest(realSource!)) {
      expect(lineQuality.failingRoutes.length / lineQuality.routeCount).toBeLessThanOrEqual(0.02);
      expect(lineQuality.straightJoins / lineQuality.hopCount).toBeLessThan(0.015);
    }
  });

  it("makes a zip that passes the app's checks", async () => {
    for (const { version } of await oldestAndNewest(realSource!)) {
      const { stops } = await (await openZip(version.datasetDate)).unpack();
      expect(stops).toHaveLength(version.stopCount);
    }
  });
});

describeWithBothDates("April and August 2026", () => {
  it("imports all of August's services, whatever their category or number", async () => {
    const { services } = await (await openBusData(AUGUST)).getCatalogue();
    expect(services).toHaveLength(605);
    expect(services.some(({ category }) => category === "CITY_LINK")).toBe(true);
    expect(services.slice(-2).map(({ serviceNo }) => serviceNo)).toEqual(["SWA", "SWB"]);
  });

  it.each(["118A", "2B", "291", "14", "70M"])("draws %s from its first stop to its last", async (serviceNo) => {
    const service = await (await openBusData(AUGUST)).getService(serviceNo);
    for (const { shape, calls, direction } of service!.routes) {
      const points = decodePolyline(shape);
      expect(metresBetween(points[0], calls[0].stop)).toBeLessThan(35);
      expect(metresBetween(points.at(-1)!, calls.at(-1)!.stop)).toBeLessThan(35);
      expect((await built(AUGUST)).lineQuality.failingRoutes).not.toContain(`${serviceNo}-${direction}`);
    }
  });

  it("gives 291 one route, whose three calls at 75009 fall on different passes", async () => {
    const { routes } = (await (await openBusData(AUGUST)).getService("291"))!;
    const calls = routes[0].calls.filter(({ stop }) => stop.code === "75009");
    expect(routes).toHaveLength(1);
    expect(new Set(calls.map(({ shapeIndex }) => shapeIndex)).size).toBe(3);
  });

  it("updates from one to the other, losing stop 44821", async () => {
    const busData = await openBusData(APRIL);
    expect(await busData.getCallsAt("44821")).not.toEqual([]);

    const outcome = await updateBusData({ fetchLatest: () => openZip(AUGUST) }, busData);
    expect(outcome).toMatchObject({ version: { datasetDate: AUGUST, stopCount: 5207, serviceCount: 605 } });
    expect(outcome).toHaveProperty("changes.stopsAdded.length", 10);
    expect(outcome).toHaveProperty("changes.stopsRemoved.length", 3);
    expect(outcome).toHaveProperty("changes.servicesAdded.length", 16);
    expect(outcome).toHaveProperty("changes.servicesRemoved.length", 10);
    expect(await busData.getCallsAt("44821")).toEqual([]);
    expect((await busData.getCatalogue()).stopsByCode.has("44821")).toBe(false);
  });
});
