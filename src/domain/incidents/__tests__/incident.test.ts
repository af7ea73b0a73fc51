import * as fc from "fast-check";
import { MORNING, singapore } from "../../../../test/support/records";
import { DAY, formatClock, HOUR, MINUTE, singaporeWallClock } from "../../time";
import { currentIncidents, incidentsAlong } from "../incident";
import { splitStartTime } from "../startTime";
import { describeStartTime } from "../wording";

test.each([
  ["(11/9)15:47", "2026-09-11T16:00", "2026-09-11T15:47"],
  ["(20/3)9:59", "2024-03-20T10:00", "2024-03-20T09:59"],
  ["(31/12)23:50", "2027-01-01T00:10", "2026-12-31T23:50"],
  ["(1/1)00:01", "2026-12-31T23:59", "2027-01-01T00:01"],
  ["(29/2)08:00", "2029-01-05T08:00", "2028-02-29T08:00"],
  ["(1/2)08:00", "2026-11-01T08:00", "2026-02-01T08:00"],
])("%s, read at %s, began at %s", (prefix, now, start) => {
  expect(splitStartTime(`${prefix} Fire.`, singapore(now))).toEqual({ startTime: singapore(start), text: "Fire." });
});

test.each(["", "Fire at 10:30", "(31/4)08:00", "(1/13)08:00", "(0/0)08:00", "(1/1)24:00"])("%j has no time", (text) => {
  expect(splitStartTime(text, MORNING).startTime).toBeNull();
});

test("any start in the last 360 days is read back", () => {
  const minutes = (days: number) => fc.nat((days * DAY) / MINUTE).map((count) => count * MINUTE);
  fc.assert(
    fc.property(minutes(1500), minutes(360), (offset, age) => {
      const start = MORNING + offset;
      const clock = singaporeWallClock(start);
      const message = `(${clock.getUTCDate()}/${clock.getUTCMonth() + 1})${formatClock(start)} Fire.`;
      expect(splitStartTime(message, start + age).startTime).toBe(start);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("hides an incident once it is over 24 hours old, and keeps one of unknown age", () => {
  const incidents = [MORNING - DAY, null, MORNING - DAY - MINUTE].map((startTime) => ({ startTime }));
  expect(currentIncidents(incidents, MORNING)).toEqual(incidents.slice(0, 2));
});

test("an incident lies on a line if it is beside it, between its points too", () => {
  const line = [103.8, 103.81].map((lon) => ({ lat: 1.3, lon }));
  const [beside, nextStreet, beyondTheEnd] = [
    { lat: 1.3002, lon: 103.805 },
    { lat: 1.301, lon: 103.805 },
    { lat: 1.3, lon: 103.811 },
  ];
  expect(incidentsAlong([beside, nextStreet, beyondTheEnd], line)).toEqual([beside]);
});

test.each([
  [MORNING + MINUTE, "Since 08:15 · just now"],
  [MORNING - 23 * MINUTE, "Since 07:51 · 23 minutes ago"],
  [MORNING - 9.9 * HOUR, "Since 22:20 · 9 hours ago"],
  [null, "Start time not reported"],
])("describes a start time: %#", (startTime, words) => {
  expect(describeStartTime({ startTime }, MORNING)).toBe(words);
});
