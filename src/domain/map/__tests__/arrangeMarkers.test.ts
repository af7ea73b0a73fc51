import * as fc from "fast-check";
import { CITY_CENTRE } from "../../geo";
import { arrangeMarkers, MAX_MARKERS, NAMES_ZOOM, STREET_ZOOM } from "../arrangeMarkers";
import { MAX_ZOOM, MIN_ZOOM, visibleBounds } from "../camera";
import { project, unproject } from "../mercator";

const PHONE = { width: 390, height: 760 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** The place that is so many points from the city centre at a zoom. */
function offCentre(x: number, y: number, zoom: number) {
  const middle = project(CITY_CENTRE, zoom);
  return unproject({ x: middle.x + x, y: middle.y + y }, zoom);
}

const stopsAt = (offsets: number[][], zoom: number) =>
  offsets.map(([x, y], index) => ({ code: `${index}`, name: `Opp Blk ${index}`, road: "", ...offCentre(x, y, zoom) }));

function arrange(contents, zoom: number, centre = CITY_CENTRE, size = PHONE) {
  const bounds = visibleBounds({ centre, zoom }, size, NO_PADDING);
  return arrangeMarkers({ stops: [], incidents: [], ...contents }, { centre, zoom, bounds }, size);
}

/** Whether a tap on the middle of each lands on no other's 44 pt target. */
function canEachBeTapped(places, zoom: number) {
  const points = places.map((place) => project(place, zoom));
  return points.every((one) =>
    points.every((other) => one === other || Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y)) > 22),
  );
}

const offset = (reach: number) =>
  fc.array(fc.noBias(fc.integer({ min: -reach, max: reach })), { minLength: 2, maxLength: 2 });
const offsets = (reach: number, maxLength: number) => fc.array(offset(reach), { maxLength, size: "max" });
const zoomUpTo = (max: number) => fc.double({ min: MIN_ZOOM, max, noNaN: true });

test("counts each stop in view exactly once, at any zoom", () => {
  fc.assert(
    fc.property(offsets(190, 60), zoomUpTo(MAX_ZOOM), (points, zoom) => {
      const stops = stopsAt(points, zoom);
      const { clusters, pins } = arrange({ stops }, zoom);
      const shown = [...clusters.flatMap(({ members }) => members), ...pins.map(({ stop }) => stop)];
      expect(shown.map(({ code }) => code).sort()).toEqual(stops.map(({ code }) => code).sort());
    }),
    { seed: 1 },
  );
});

test("clusters hold still while the map is panned, and never cover each other", () => {
  fc.assert(
    fc.property(offsets(500, 300), zoomUpTo(STREET_ZOOM - 0.01), offset(150), (points, zoom, [x, y]) => {
      const stops = stopsAt([[0, 0], [0, 0], ...points], zoom);
      const before = arrange({ stops }, zoom);
      const after = arrange({ stops }, zoom, offCentre(x, y, zoom));
      const kept = after.clusters.filter(({ id }) => before.clusters.some((cluster) => cluster.id === id));
      expect(kept).not.toEqual([]);
      expect(before.clusters).toEqual(expect.arrayContaining(kept));
      expect(canEachBeTapped([...after.clusters, ...after.pins.map(({ position }) => position)], zoom)).toBe(true);
    }),
    { seed: 2, numRuns: 40 },
  );
});

test("keeps within the marker budget on a crowded tablet", () => {
  fc.assert(
    fc.property(offsets(700, 900), fc.constantFrom(10, 13.4, 15.9, 16, 17, 18), (points, zoom) => {
      const stops = stopsAt(points, zoom);
      const reported = stops.slice(0, 120).map((stop) => ({ ...stop, type: "roadworks" }));
      const { clusters, pins, incidents } = arrange({ stops, incidents: reported }, zoom, CITY_CENTRE, {
        width: 1024,
        height: 1366,
      });
      const tags = pins.filter(({ tag }) => tag);
      expect([clusters, pins, tags, incidents].flat().length).toBeLessThan(MAX_MARKERS);
    }),
    { seed: 3, numRuns: 30 },
  );
});

test("stops across a road, or on one spot, can each be tapped, also beside the open stop", () => {
  fc.assert(
    fc.property(offsets(12, 4), (points) => {
      const stops = stopsAt([[0, 0], ...points], STREET_ZOOM);
      const { pins } = arrange({ stops, openStop: stops[0] }, STREET_ZOOM);
      expect(pins).toHaveLength(points.length);
      expect(canEachBeTapped([stops[0], ...pins.map(({ position }) => position)], STREET_ZOOM)).toBe(true);
    }),
    { seed: 4, numRuns: 300, examples: [[Array(3).fill([0, 0])]] },
  );
});

test("a stop with room stays exactly where it is", () => {
  const [{ stop, position }] = arrange({ stops: stopsAt([[30, 30]], STREET_ZOOM) }, STREET_ZOOM).pins;
  expect(position).toEqual({ lat: expect.closeTo(stop.lat, 8), lon: expect.closeTo(stop.lon, 8) });
});

test("names show only at close zoom, on the side away from a neighbour", () => {
  const stops = stopsAt(
    [
      [0, 0],
      [0, 40],
    ],
    NAMES_ZOOM,
  );
  expect(arrange({ stops }, STREET_ZOOM).pins.map(({ tag }) => tag)).toEqual([null, null]);
  const [upper, lower] = arrange({ stops }, NAMES_ZOOM).pins;
  expect(upper.tag.anchor.y).toBeGreaterThan(1);
  expect(lower.tag.anchor.y).toBeLessThan(0);
});

test("of incidents on one spot, the gravest shows from afar, and each from close by", () => {
  const incidents = ["roadworks", "accident"].map((type) => ({ type, ...CITY_CENTRE }));
  expect(arrange({ incidents }, 12).incidents).toEqual([incidents[1]]);
  const closeBy = arrange({ incidents }, STREET_ZOOM).incidents;
  expect(closeBy).toHaveLength(2);
  expect(canEachBeTapped(closeBy, STREET_ZOOM)).toBe(true);
});
