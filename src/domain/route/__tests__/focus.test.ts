import * as fc from "fast-check";
import { singapore } from "../../../../test/support/records";
import { isWithin } from "../../geo";
import { visibleBounds } from "../../map/camera";
import { nearestFocus, neighboursOf, type Opening, openingFocus, watchedStopCode } from "../focus";
import { focusRow } from "../focusRow";
import { summariseService } from "../serviceFacts";
import { callTapped, signsIn } from "../signs";
import { callAt } from "../track";
import { answerAt, codeOf, focusOn, homeward, loop, straight } from "./tracks";

test.each<[string, Partial<Opening>, number[]]>([
  ["at the stop asked for", { stopCode: codeOf(10) }, [1, 10]],
  ["in the direction asked for", { stopCode: codeOf(10), direction: 2 }, [2, 51]],
  ["in the direction that leaves a terminus", { stopCode: codeOf(60), direction: 1 }, [2, 1]],
  ["nearest the rider", { near: callAt(straight, 7).stop }, [1, 7]],
  ["at the first stop when there is nothing to go by", { stopCode: "99999" }, [1, 1]],
])("a route opens %s", (_, opening, expected) => {
  const { track, call } = openingFocus([straight, homeward], { near: null, ...opening });
  expect([track.route.direction, call.sequence]).toEqual(expected);
});

test("the other direction opens at its nearest stop", () => {
  expect(nearestFocus(homeward, callAt(straight, 10).stop).call.sequence).toBe(51);
});

test("cycling meets each service once, wraps round, and can be undone", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(999).map(String), { minLength: 2 }), (serviceNos) => {
      const nexts = serviceNos.map((serviceNo) => neighboursOf(serviceNo, serviceNos).next);
      expect(nexts).toEqual([...serviceNos.slice(1), serviceNos[0]]);
      expect(nexts.map((serviceNo) => neighboursOf(serviceNo, serviceNos).previous)).toEqual(serviceNos);
    }),
    { seed: 4 },
  );
  expect(neighboursOf("97E", ["97e"])).toBeNull();
});

test("each visit to a stop has its own buses, and the final one has none", () => {
  const [, { value }] = answerAt(loop, 5, [{ at: 16, visit: 2 }, 3, 1]);
  expect(focusRow(focusOn(loop, 5), value).arrivals).toEqual(value.slice(1));
  expect(focusRow(focusOn(loop, 17), value).arrivals).toEqual(value.slice(0, 1));
  expect(focusRow(focusOn(loop, 21), value)).toMatchObject({ endsHere: true, arrivals: [] });
  expect(watchedStopCode(focusOn(loop, 21))).toBe(codeOf(2));
});

test.each([
  ["08:30", "SBS Transit · Every 8–10 min"],
  ["08:31", "SBS Transit · Every 12 min"],
  ["00:30", "SBS Transit"],
])("the summary at %s reads %s", (time, service) => {
  const summary = summariseService(focusOn(straight, 1), singapore(`2026-09-16T${time}:00`));
  expect(summary).toEqual({ service, hours: "First bus 06:00 · Last bus 23:00" });
});

describe("signs on the map", () => {
  const viewport = (zoom: number) => {
    const camera = { centre: callAt(straight, 30).stop, zoom };
    const bounds = visibleBounds(camera, { width: 4000, height: 1000 }, { top: 0, right: 0, bottom: 0, left: 0 });
    return { ...camera, bounds };
  };

  test("are in view and few at any zoom, and point the way that the bus goes", () => {
    fc.assert(
      fc.property(fc.double({ min: 9.5, max: 18, noNaN: true }), (zoom) => {
        const { stops, arrows } = signsIn(homeward, viewport(zoom));
        expect(stops.length + arrows.length).toBeLessThanOrEqual(110);
        expect(stops.every(({ stop }) => isWithin(stop, viewport(zoom).bounds))).toBe(true);
        expect([...new Set(arrows.map(({ degrees }) => Math.abs(degrees)))]).toEqual([180]);
      }),
      { seed: 4, numRuns: 40 },
    );
  });

  test("a tap picks the nearest stop, unless it is well off the line", () => {
    const call = callAt(straight, 30);
    expect(callTapped(straight, { ...call.stop, lat: 1.3005 }, 15)).toBe(call);
    expect(callTapped(straight, { ...call.stop, lat: 1.303 }, 15)).toBeUndefined();
  });
});
