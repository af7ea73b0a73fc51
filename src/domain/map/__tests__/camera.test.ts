import * as fc from "fast-check";
import { CITY_CENTRE, isWithin, SERVICE_AREA } from "../../geo";
import { clampCamera, fitCamera, isWithinLimits, MAX_ZOOM, MIN_ZOOM, viewportShowing, visibleBounds } from "../camera";
import { project, unproject } from "../mercator";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = fc.record({
  lat: between(SERVICE_AREA.south, SERVICE_AREA.north),
  lon: between(SERVICE_AREA.west, SERVICE_AREA.east),
});
const zoom = fc.integer({ min: MIN_ZOOM * 10, max: MAX_ZOOM * 10 }).map((tenths) => tenths / 10);
const check = (property) => fc.assert(property, { seed: 3 });

const SMALL_PHONE = { width: 320, height: 568 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const UNDER_SHEET = { top: 60, right: 0, bottom: 280, left: 0 };

test("the city centre lies in its well-known slippy-map tile", () => {
  const { x, y } = project(CITY_CENTRE, 11);
  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([1614, 1016]);
});

test("unproject undoes project", () => {
  check(
    fc.property(place, zoom, (point, level) => {
      expect(unproject(project(point, level), level)).toEqual({
        lat: expect.closeTo(point.lat, 8),
        lon: expect.closeTo(point.lon, 8),
      });
    }),
  );
});

test("a viewport gives back the camera that it came from", () => {
  check(
    fc.property(place, zoom, (centre, level) => {
      const bounds = visibleBounds({ centre, zoom: level }, SMALL_PHONE, UNDER_SHEET);
      expect(viewportShowing(bounds, SMALL_PHONE, UNDER_SHEET)).toEqual({
        centre: { lat: expect.closeTo(centre.lat, 7), lon: expect.closeTo(centre.lon, 7) },
        zoom: level,
        bounds,
      });
    }),
  );
});

describe("fitCamera", () => {
  test("keeps every point clear of the padding", () => {
    const clearArea = { width: 320, height: 568 - 60 - 280 };
    check(
      fc.property(fc.array(place, { minLength: 1 }), (points) => {
        const clear = visibleBounds(fitCamera(points, SMALL_PHONE, UNDER_SHEET), clearArea, NO_PADDING);
        return points.every((point) => isWithin(point, clear));
      }),
    );
  });

  test("shows all of Singapore on the smallest phone when given no points", () => {
    const { west, east } = visibleBounds(fitCamera([], SMALL_PHONE, NO_PADDING), SMALL_PHONE, NO_PADDING);
    expect(west).toBeLessThan(SERVICE_AREA.west);
    expect(east).toBeGreaterThan(SERVICE_AREA.east);
  });

  test("leaves a lone point its surroundings", () => {
    expect(fitCamera([CITY_CENTRE], SMALL_PHONE, NO_PADDING).zoom).toBe(16);
  });

  test("zooms right out when the padding covers the whole map", () => {
    expect(fitCamera([], SMALL_PHONE, { ...NO_PADDING, bottom: 900 }).zoom).toBe(MIN_ZOOM);
  });
});

test("a camera over London is brought back within the limits", () => {
  const london = { centre: { lat: 51.5, lon: -0.1 }, zoom: 21 };
  expect(isWithinLimits(london)).toBe(false);
  expect(isWithinLimits(clampCamera(london))).toBe(true);
});
