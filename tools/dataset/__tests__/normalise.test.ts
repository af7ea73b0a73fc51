import * as fc from "fast-check";
import { checkDataset } from "@/domain/dataset/checkDataset";
import { fitRoutes } from "../../lines/fitRoutes";
import type { LtaRouteStop, LtaService } from "../ltaLists";
import { normalise } from "../normalise";
import { toDataset } from "../toDataset";
import { ltaRoute, ltaService, ltaStops } from "./ltaRows";

const BusStops = ltaStops(4001);
const UNLISTED_STOP = 9999;

const networkOf = (BusRoutes: LtaRouteStop[], BusServices: LtaService[] = []) =>
  normalise({ BusStops, BusServices, BusRoutes });

it("orders a route's stops, leaving out unlisted ones and immediate repeats", () => {
  const [route] = networkOf(ltaRoute("647", [1, 2, UNLISTED_STOP, 3, 3]).reverse(), [ltaService("647")]).routes;
  expect(route.calls.map(({ stop }) => stop.code)).toEqual(["00001", "00002", "00003"]);
  expect(route.calls[0].hours).toEqual([[330, 1481], [360, 1440], null]);
  expect(route.headways).toEqual([[8, 10], [12, 12], null, null]);
});

it.each([
  ["start above 0", [29.1, 29.5, 29.9, 30.4], [0, 0.4, 0.8, 1.3]],
  ["are each hop's own", [3.4, 0.4, 0.5, 0.4], [0, 0.4, 0.9, 1.3]],
  ["have a gap", [0, 0.4, null, 1.2], [0, 0.4, 0.4, 1.2]],
])("counts from 0 where distances %s", (_, listed, expected) => {
  const [route] = networkOf(ltaRoute("154A", [1, 2, 3, 4], listed)).routes;
  expect(route.calls.map(({ distanceKm }) => distanceKm)).toEqual(expected);
});

it.each([
  [[1, 2, 3, 1], "Bedok Nth", "Bedok Nth"],
  [[1, 2, 3, 1], "", "Road 3"],
  [[1, 2, 3], "Bedok Nth", null],
])("tells from the stops %j, and not from LoopDesc %j, that a route loops", (stops, LoopDesc, loopVia) => {
  expect(networkOf(ltaRoute("17A", stops), [ltaService("17A", { LoopDesc })]).routes).toMatchObject([{ loopVia }]);
});

it("has a service for each that has a route, whatever its category or case", () => {
  const { services, routes } = networkOf(
    [...ltaRoute("SWA", [1, 2]), ...ltaRoute("97e", [1, 2])],
    [ltaService("97E", { Category: "CITY_LINK" }), ltaService("97E", { Direction: 2 }), ltaService("700")],
  );
  expect(services).toMatchObject([{ serviceNo: "97e", category: "CITY_LINK" }, { serviceNo: "SWA" }]);
  expect(routes).toHaveLength(2);
});

it("makes a dataset that the app accepts from any jumble of route rows", async () => {
  const rows = fc.array(
    fc.record({
      ServiceNo: fc.constantFrom("12", "12e", "12E"),
      Direction: fc.constantFrom(1, 2),
      StopSequence: fc.nat(20),
      BusStopCode: fc.constantFrom("00001", "00002", "00003", "00104", "CTE"),
      Distance: fc.option(fc.nat(300).map((tenths) => tenths / 10)),
    }),
    { maxLength: 40, size: "max" },
  );
  const sound = ltaRoute("2", [1, 2]);
  await fc.assert(
    fc.asyncProperty(rows, async (jumble) => {
      const network = networkOf([...sound, ...jumble.map((row) => ({ ...sound[0], ...row }))]);
      const dataset = toDataset("2026-01-01", network, fitRoutes(network.routes, new Map()));
      await expect(checkDataset(dataset, async () => {})).resolves.toBeUndefined();
    }),
    { seed: 1, numRuns: 40 },
  );
});
