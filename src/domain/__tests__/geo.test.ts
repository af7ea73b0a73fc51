import * as fc from "fast-check";
import { CITY_CENTRE, formatDistance, metresBetween, nearest } from "../geo";
import { oppositeStop } from "../oppositeStop";

test("a degree of latitude is 111.2 km", () => {
  expect(metresBetween({ lat: 1, lon: 103 }, { lat: 2, lon: 103 })).toBeCloseTo(111_195, 0);
});

test.each([
  [143, "140 m"],
  [996, "1.0 km"],
  [2380, "2.4 km"],
  [316_400, "316 km"],
])("%d m reads %s", (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test("the nearest few are those that a full sort would give", () => {
  const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const places = fc.array(fc.record({ lat: degrees(1.2, 1.5), lon: degrees(103.6, 104) }), { maxLength: 60 });
  fc.assert(
    fc.property(places, fc.integer({ min: 1, max: 20 }), (some, count) => {
      const sorted = some.map((place) => metresBetween(CITY_CENTRE, place)).sort((left, right) => left - right);
      expect(nearest(some, CITY_CENTRE, count).map(({ metres }) => metres)).toEqual(sorted.slice(0, count));
    }),
    { seed: 1 },
  );
});

describe("the stop across the road", () => {
  const stop = { code: "14141", name: "Blk 1", road: "Main Rd", lat: 1.3, lon: 103.8 };
  const beside = { ...stop, lat: 1.3004 };

  test.each([
    ["shares a road and a paired code", { ...beside, code: "14149", name: "The Mkt" }, true],
    ["is named as opposite", { ...beside, code: "14259", name: "Opp Blk 1" }, true],
    ["is not merely the next stop along", { ...beside, code: "14151", name: "Blk 2" }, false],
    ["is not round a corner", { ...beside, code: "14149", name: "The Mkt", road: "Side St" }, false],
    ["is not a namesake across town", { ...stop, code: "62141", name: "Opp Blk 1", lat: 1.35 }, false],
  ])("%s", (_, other, isOpposite) => {
    expect(oppositeStop(stop, [stop, other])).toBe(isOpposite ? other : null);
    expect(oppositeStop(other, [stop, other])).toBe(isOpposite ? stop : null);
  });
});
