import * as fc from "fast-check";
import { aCall, anArrival, MORNING, singapore } from "../../../../test/support/records";
import { DEFAULT_SETTINGS } from "../../settings";
import { MINUTE } from "../../time";
import { absenceAt } from "../absence";
import { buildBoard, sortBySoonest } from "../board";
import { hoursAcross, speakHours } from "../hours";
import { rowContent } from "../rowContent";

const NAMES = { "84009": "Bedok Int", "17009": "Clementi Int", "03218": "Opp MAS Bldg" };
const LIVE = { status: "live", answer: { value: [], fetchedAt: MORNING } } as const;
const WESTBOUND = { originCode: "84009", destinationCode: "17009" };

const bus = (minutes: number, fields = {}) => anArrival({ estimatedAt: MORNING + minutes * MINUTE, ...fields });
const contents = (calls, arrivals, feed: object = LIVE, display = DEFAULT_SETTINGS) =>
  buildBoard(calls, arrivals).map((row) =>
    rowContent(row, feed, { now: MORNING, display, nameOf: (code) => NAMES[code] }),
  );
const spoken = (calls, arrivals, feed?, display?) =>
  contents(calls, arrivals, feed, display).map((row) => row.spokenLabel);

describe("a stop's rows", () => {
  test("are each spoken as one sentence", () => {
    const buses = [
      bus(0.5),
      bus(1, { slot: 2, busType: "single", load: "limited", hasWheelchairAccess: false }),
      bus(24, { slot: 3, isScheduled: true, load: null }),
    ];
    expect(spoken([aCall()], buses)).toEqual([
      "Service 14 to Bedok Int: arriving, double deck, seats available; " +
        "then 1 minute, single deck, limited standing room, no wheelchair access; then 24 minutes, scheduled",
    ]);
  });

  test("honour the display settings", () => {
    const display = { showBusType: false, showCrowd: false, timeFormat: "clock" };
    expect(spoken([aCall()], [bus(4)], LIVE, display)).toEqual(["Service 14 to Bedok Int: 08:18"]);
  });

  test("keep a service that LTA leaves out", () => {
    expect(spoken([aCall({ serviceNo: "97" }), aCall()], [bus(4)])[1]).toBe("Service 97 to Bedok Int: No estimate");
  });

  test("say nothing of estimates when there is no live answer", () => {
    expect(spoken([aCall()], [], { status: "offline", answer: null })).toEqual(["Service 14 to Bedok Int: Offline"]);
  });

  test("give each direction its own buses, whichever LTA lists first or alone", () => {
    const calls = [aCall(), aCall({ direction: 2, ...WESTBOUND })];
    const busesByRow = (arrivals) => buildBoard(calls, arrivals).map((row) => row.arrivals);
    expect(busesByRow([bus(2, WESTBOUND), bus(5)])).toEqual([[bus(5)], [bus(2, WESTBOUND)]]);
    expect(busesByRow([bus(2, WESTBOUND)])).toEqual([[], [bus(2, WESTBOUND)]]);
  });

  test("say where a bus that ends elsewhere ends", () => {
    const [row] = contents([aCall()], [bus(4, { destinationCode: "03218" }), bus(9, { slot: 2 })]);
    expect(row.footnote).toBe("* Ends at Opp MAS Bldg");
    expect(row.spokenLabel).toMatch(
      /4 minutes, [^;]*ends at Opp MAS Bldg; then 9 minutes, double deck, seats available$/,
    );
  });

  test("tell a loop's visits apart", () => {
    const [label] = spoken([aCall(), aCall({ sequence: 20 })], [bus(2, { visit: 2 }), bus(5, { slot: 2 })]);
    expect(label).toMatch(/2 minutes[^;]*2nd visit; then 5 minutes[^;]*1st visit/);
  });

  test("leave out a direction that ends here, unless the service does nothing else", () => {
    const ending = aCall({ direction: 2, isLast: true, ...WESTBOUND });
    expect(spoken([aCall({ sequence: 1 }), ending], [])).toEqual(["Service 14 to Bedok Int: No estimate"]);
    expect(spoken([ending], [])).toEqual(["Service 14: Ends here"]);
  });

  test("match service numbers in any case", () => {
    expect(buildBoard([aCall({ serviceNo: "97e" })], [bus(3, { serviceNo: "97E" })])).toHaveLength(1);
  });

  test("sort by soonest, with departed and absent buses last", () => {
    const calls = ["2", "7", "14", "65"].map((serviceNo) => aCall({ serviceNo }));
    const rows = buildBoard(calls, [bus(-5, { serviceNo: "7" }), bus(9), bus(3, { serviceNo: "65" })]);
    expect(sortBySoonest(rows, MORNING).map((row) => row.serviceNo)).toEqual(["65", "14", "2", "7"]);
  });

  test("hold every bus exactly once, under distinct keys, whatever the bus data says", () => {
    const code = fc.constantFrom(...Object.keys(NAMES));
    const route = { serviceNo: fc.constantFrom("14", "14e", "14E", "SWA"), originCode: code, destinationCode: code };
    const calls = fc.array(fc.record({ ...route, direction: fc.constantFrom(1, 2), isLast: fc.boolean() }).map(aCall));
    const arrivals = fc.array(fc.record({ ...route, slot: fc.integer({ min: 1, max: 3 }) }));
    fc.assert(
      fc.property(calls, arrivals, (someCalls, fields) => {
        const buses = fields.map((field, minutes) => bus(minutes, field));
        const rows = buildBoard(someCalls, buses);
        expect(rows.flatMap((row) => row.arrivals).sort((left, right) => left.estimatedAt - right.estimatedAt)).toEqual(
          buses,
        );
        expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
      }),
      { seed: 1 },
    );
  });
});

describe("the timetable", () => {
  const pastMidnight = aCall({
    hours: { weekday: { first: 346, last: 1481 }, saturday: { first: 400, last: 1380 }, sunday: null },
  });
  const eveningPeak = aCall({ hours: { weekday: { first: 1098, last: 1122 }, saturday: null, sunday: null } });

  test.each([
    ["00:30 on Saturday is inside Friday's hours", pastMidnight, "2026-09-19T00:30:00", "No estimate", null],
    ["the last bus's own minute is in hours", pastMidnight, "2026-09-19T00:41:59", "No estimate", null],
    [
      "the small hours name that morning's first bus",
      pastMidnight,
      "2026-09-19T00:42:00",
      "Not in operation",
      "First bus 06:40",
    ],
    [
      "00:30 on Monday follows Sunday's hours",
      pastMidnight,
      "2026-09-21T00:30:00",
      "Not in operation",
      "First bus 05:46",
    ],
    ["a peak service names the evening", eveningPeak, "2026-09-16T08:14:00", "Not in operation", "First bus 18:18"],
    [
      "a first bus days away names its day",
      eveningPeak,
      "2026-09-18T20:00:00",
      "Not in operation",
      "First bus Mon 18:18",
    ],
  ])("%s", (_, call, time, title, detail) => {
    expect(absenceAt([call], singapore(time))).toEqual({ title, detail });
  });

  test("spans every call of a route that passes twice", () => {
    expect(speakHours(hoursAcross([eveningPeak, pastMidnight]))).toBe(
      "Weekdays 05:46 to 00:41; Saturdays 06:40 to 23:00; Sundays no service",
    );
  });
});
