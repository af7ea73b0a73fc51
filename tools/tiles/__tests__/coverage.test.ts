import * as fc from "fast-check";
import { SERVICE_AREA } from "@/domain/geo";
import { MAX_ZOOM, MIN_ZOOM, visibleBounds } from "@/domain/map/camera";
import { tileAt, tilePath } from "@/domain/map/tile";
import { packCoverage } from "../coverage";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({
  lat: between(SERVICE_AREA.south, SERVICE_AREA.north),
  lon: between(SERVICE_AREA.west, SERVICE_AREA.east),
});
const DEGREES_IN_600_M = 600 / 111_195;

test("zoom 16 covers 600 m around every stop", () => {
  fc.assert(
    fc.property(place, between(0, 2 * Math.PI), (stop, bearing) => {
      const edge = {
        lat: stop.lat + DEGREES_IN_600_M * Math.cos(bearing),
        lon: stop.lon + DEGREES_IN_600_M * Math.sin(bearing),
      };
      return packCoverage([stop], "full")
        .map(tilePath)
        .includes(tilePath(tileAt(edge, 16)));
    }),
    { seed: 3 },
  );
});

test.each([
  ["full", 16],
  ["overview", 13],
])("%s packs leave no hole on a tall Android phone", (depth, deepest) => {
  const held = new Set(packCoverage([], depth).map(tilePath));
  fc.assert(
    fc.property(place, between(MIN_ZOOM, MAX_ZOOM), (centre, zoom) => {
      const view = visibleBounds(
        { centre, zoom },
        { width: 430, height: 932 },
        { top: 0, right: 0, bottom: 400, left: 0 },
      );
      const corners = [view.south, view.north].flatMap((lat) => [view.west, view.east].map((lon) => ({ lat, lon })));
      // Android tries the zoom asked for, as far as the pack goes, and the three above it.
      const tried = [0, 1, 2, 3].map((up) => Math.min(deepest, Math.floor(zoom) - up));
      return corners.every((corner) => tried.some((level) => held.has(tilePath(tileAt(corner, level)))));
    }),
    { seed: 3, numRuns: 2000 },
  );
});
