import * as fc from "fast-check";
import { anArrival, MORNING, singapore } from "../../../../test/support/records";
import { compareServiceNos } from "../../serviceNumber";
import { formatClock, MINUTE, SECOND } from "../../time";
import { lastTurnOfMinute, minutesUntil, nextArrivals, timingOf } from "../timing";

const dueIn = (milliseconds: number, serviceNo = "14") => anArrival({ serviceNo, estimatedAt: MORNING + milliseconds });

test.each([
  [229 * SECOND, "3"],
  [119.999 * SECOND, "1"],
  [MINUTE, "1"],
  [MINUTE - 1, "Arr"],
  [0, "Arr"],
  [-MINUTE, "Arr"],
])("a bus %d ms away reads %s", (milliseconds, figure) => {
  expect(timingOf(dueIn(milliseconds), MORNING, "relative").figure).toBe(figure);
});

test("a bus is dropped once it is more than a minute past", () => {
  expect(nextArrivals([dueIn(-MINUTE - 1), dueIn(-MINUTE)], MORNING)).toEqual([dueIn(-MINUTE)]);
});

test("minutes and clock times carry across midnight in Singapore", () => {
  const now = singapore("2026-09-17T23:55:13");
  const bus = anArrival({ estimatedAt: singapore("2026-09-18T00:03:40") });
  expect(timingOf(bus, now, "relative")).toMatchObject({ figure: "8", unit: "min" });
  expect(timingOf(bus, now, "clock")).toMatchObject({ figure: "00:03", unit: null });
});

test("the soonest bus comes first, and a tie goes to the lower number", () => {
  const buses = [dueIn(MINUTE, "106"), dueIn(MINUTE, "14"), dueIn(MINUTE - 1, "175"), dueIn(MINUTE, "7")];
  expect(nextArrivals(buses, MORNING).map((bus) => bus.serviceNo)).toEqual(["175", "7", "14", "106"]);
});

test("service numbers sort naturally from any order", () => {
  const natural = ["2", "2B", "7", "12", "12e", "12M", "32", "175", "S41", "SWA", "SWB"];
  const shuffled = fc.shuffledSubarray(natural, { minLength: natural.length });
  fc.assert(
    fc.property(shuffled, (numbers) => void expect(numbers.sort(compareServiceNos)).toEqual(natural)),
    { seed: 1 },
  );
});

test("the clock's stepped time always reads the same as the true time", () => {
  const offset = fc.oneof(
    fc.integer({ min: -3e6, max: 3e6 }),
    fc.integer({ min: -9, max: 9 }).map((minutes) => minutes * MINUTE),
  );
  fc.assert(
    fc.property(fc.array(offset), offset, fc.integer({ min: -1, max: 1 }), (offsets, elapsed, nudge) => {
      const buses = offsets.map((milliseconds) => dueIn(milliseconds));
      const now = MORNING + elapsed + nudge;
      const stepped = lastTurnOfMinute(
        buses.map((bus) => bus.estimatedAt),
        now,
      );
      expect(buses.map((bus) => minutesUntil(bus, stepped))).toEqual(buses.map((bus) => minutesUntil(bus, now)));
      expect(formatClock(stepped)).toBe(formatClock(now));
    }),
    { seed: 1, numRuns: 500 },
  );
});
