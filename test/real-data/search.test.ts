import { CITY_CENTRE } from "@/domain/geo";
import { cleanQuery } from "@/domain/search/query";
import { search } from "@/domain/search/search";
import { buildSearchIndex } from "@/domain/search/searchIndex";
import { openBusData } from "../support/busData";
import { describeWithRealData, realSource } from "./realData";

describeWithRealData("searching the real network", () => {
  let catalogue, index;
  beforeAll(async () => {
    catalogue = await (await openBusData(realSource, "update")).getCatalogue();
    index = buildSearchIndex(catalogue);
  });
  const find = (typed: string) => search(index, cleanQuery(typed), CITY_CENTRE);
  const stopsFor = (typed: string) => find(typed).stops.map(({ stop }) => stop);

  test("every stop comes first for its code", () => {
    expect(catalogue.stops.filter((stop) => stopsFor(stop.code)[0] !== stop)).toEqual([]);
  });

  test("every stop is found by its name", () => {
    expect(catalogue.stops.filter((stop) => !stopsFor(stop.name).includes(stop))).toEqual([]);
  });

  test("every service comes first for its number", () => {
    const isFirst = (service) => find(service.serviceNo.toUpperCase()).services[0]?.service === service;
    expect(catalogue.services.filter((service) => !isFirst(service))).toEqual([]);
  });

  test('both stops named "Opp Blk 1" lead, however it is spelt', () => {
    for (const typed of ["Opp Blk 1", "opposite block 1"]) {
      expect(stopsFor(typed).slice(0, 2)).toMatchObject([{ code: "14241" }, { code: "62141" }]);
    }
  });

  test.each([
    ["bedok interchange", /^Bedok Int$/],
    ["orchard mrt", /^Orchard Stn/],
    ["bukit merah", /^Bt Merah/],
    ["serangoon", /^Serangoon Int$/],
    ["serangoon mrt", /^S'goon Stn/i],
    ["clemnti", /^Clementi/],
    ["changi airport t2", /^Changi Airport Ter 2$/],
    ["singapore zoo", /^S'pore Zoo$/],
    ["botanic gardens", /^Botanic Gdns/],
  ])("%s leads with %s", (typed, name) => expect(stopsFor(typed)[0].name).toMatch(name));
});
