import * as fc from "fast-check";
import { formatMinuteOfDay, MINUTES_PER_DAY } from "@/domain/time";
import { parseHeadway, parseHours } from "../timetable";

it.each([
  ["0530", "2300", [330, 1380]],
  ["0558", "0001", [358, 1441]],
  ["0600", "2400", [360, 1440]],
  ["0600", "0000", [360, 1440]],
  ["2400", "0020", [1440, 1460]],
  ["0015", "0030", [1455, 1470]],
  ["0710", "0710", [430, 430]],
  ["0630", "0900", [390, 540]],
  ["2340", "2307", [1387, 1420]],
  ["-", "-", null],
  ["0600", "2575", null],
])("reads first bus %s and last bus %s", (first, last, span) => {
  expect(parseHours(first, last)).toEqual(span);
});

it("keeps both clock times, in order and within a day of each other", () => {
  const clock = fc.nat(MINUTES_PER_DAY - 1).map(formatMinuteOfDay);
  fc.assert(
    fc.property(clock, clock, (first, last) => {
      const [from, to] = parseHours(first.replace(":", ""), last.replace(":", "")) ?? [NaN, NaN];
      expect([from, to].map(formatMinuteOfDay).sort()).toEqual([first, last].sort());
      expect(to - from).toBeGreaterThanOrEqual(0);
      expect(to - from).toBeLessThan(MINUTES_PER_DAY);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ["09-10", [9, 10]],
  ["8-10", [8, 10]],
  ["15", [15, 15]],
  ["12-08", [8, 12]],
  ["00-00", null],
  ["-", null],
  ["", null],
])("reads the frequency %j", (text, span) => {
  expect(parseHeadway(text)).toEqual(span);
});
