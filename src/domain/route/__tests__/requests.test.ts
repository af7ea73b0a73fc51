import * as fc from "fast-check";
import { createSimulator } from "../../../../dev/server/simulator/createSimulator";
import { openBusData } from "../../../../test/support/busData";
import { aCall, MORNING } from "../../../../test/support/records";
import { busiestWindow, measureCoverage, trueBuses, watchRoute } from "../../../../test/support/routeCoverage";
import { MINUTE, SECOND } from "../../time";
import { hasMoreBuses, hopsWithin } from "../scouting";
import { callAt } from "../track";
import { codeOf, focusOn, straight } from "./tracks";

/** `straight` takes the simulator 75 minutes. */
function busesEvery(minutes: number) {
  const headway = { min: minutes, max: minutes };
  const frequencies = { morningPeak: headway, daytime: headway, eveningPeak: headway, night: headway };
  return createSimulator({
    getCallsAt: async () => [aCall()],
    getService: async () => ({ ...straight.service, routes: [{ ...straight.route, frequencies }] }),
  });
}

const between = (from: number, to: number) => ({
  south: 1.29,
  north: 1.31,
  west: callAt(straight, from).stop.lon + 0.001,
  east: callAt(straight, to).stop.lon - 0.001,
});

test("50 whole routes of the sample show 95% of their tracked buses, none twice", async () => {
  const totals = await measureCoverage(await openBusData());
  expect(totals).toMatchObject({ routes: 50, twice: 0 });
  expect(totals.shown / totals.tracked).toBeGreaterThanOrEqual(0.95);
  expect(totals.misplaced / totals.tracked).toBeLessThan(0.005);
});

test.each([1, 20, 45, 60])("a route of 15 buses is covered from stop %i", async (sequence) => {
  const simulator = busesEvery(5);
  const watch = watchRoute(simulator, focusOn(straight, sequence), MORNING);
  await watch.wait(44 * SECOND);
  const shown = await watch.identify();
  const listable = (await trueBuses(simulator, straight, watch.now)).filter(
    ({ isTracked, metres }) => isTracked && metres > 150 && metres < callAt(straight, 59).metres,
  );
  expect(listable.filter(({ id }) => !shown.includes(id))).toEqual([]);
  expect(hasMoreBuses(watch.survey, watch.hopsInView)).toBe(false);
});

test("a busier route shows the buses nearest the focus stop, and says that there are more", async () => {
  const simulator = busesEvery(2.5);
  const focus = focusOn(straight, 30);
  const watch = watchRoute(simulator, focus, MORNING);
  await watch.wait(44 * SECOND);
  const gapTo = ({ metres }) => Math.abs(metres - focus.call.metres);
  const tracked = (await trueBuses(simulator, straight, watch.now)).filter((bus) => bus.isTracked);
  const nearest = tracked.sort((left, right) => gapTo(left) - gapTo(right)).slice(0, 10);
  expect(await watch.identify()).toEqual(expect.arrayContaining(nearest.map(({ id }) => id)));
  expect(hasMoreBuses(watch.survey, watch.hopsInView)).toBe(true);
});

test("a view that the focus stop's own answer covers needs no other request", async () => {
  const watch = watchRoute(busesEvery(10), focusOn(straight, 30), MORNING, between(22, 30));
  await watch.wait(50 * SECOND);
  expect(watch.requests.map(({ stopCode }) => stopCode)).toEqual(Array(4).fill(codeOf(30)));
});

test("with the whole route in view, a step waits no more than 3 s for its turn", async () => {
  for (const seconds of [1, 6, 9, 13, 16, 31, 38]) {
    const watch = watchRoute(busesEvery(4), focusOn(straight, 30), MORNING);
    await watch.wait(seconds * SECOND);
    watch.stepTo(29);
    await watch.wait(3 * SECOND);
    expect(watch.requests.at(-1).stopCode).toBe(codeOf(29));
  }
});

test("however the rider steps and pans, no 15 s holds more than six requests", async () => {
  const sequence = fc.integer({ min: 1, max: 60 });
  const move = fc.record({ pause: fc.nat(9 * SECOND), step: fc.option(sequence, { freq: 3 }), from: sequence });
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 10, maxLength: 20 }), async (moves) => {
      const watch = watchRoute(busesEvery(4), focusOn(straight, 30), MORNING);
      for (const { pause, step, from } of moves) {
        await watch.wait(pause);
        if (step) watch.stepTo(step);
        watch.hopsInView = hopsWithin(straight, between(from, from + 40));
      }
      await watch.wait(MINUTE / 2);
      expect(busiestWindow(watch.requests.map(({ at }) => at))).toBeLessThanOrEqual(6);
    }),
    { seed: 4, numRuns: 15 },
  );
});
