import * as fc from "fast-check";
import { aCall, aFavourite, anArrival, MORNING } from "../../../../test/support/records";
import { buildBoard } from "../../arrivals/board";
import { DEFAULT_SETTINGS } from "../../settings";
import { MINUTE } from "../../time";
import { cardContent } from "../cardContent";
import { moveFavourite, putFavourite, removeFavourite } from "../changes";
import { draftFields, draftOf, validateDraft } from "../draft";
import { nextSortOrigin, orderFavourites } from "../favourite";

const METRES_PER_DEGREE = 111_195;
const north = (metres: number) => ({ lat: 1.3 + metres / METRES_PER_DEGREE, lon: 103.8 });
const labels = (favourites) => favourites.map((favourite) => favourite.label);
const bus = (minutes: number, fields = {}) => anArrival({ estimatedAt: MORNING + minutes * MINUTE, ...fields });

describe("order", () => {
  const favourites = [
    aFavourite({ label: "Far", stopPosition: north(2000), manualOrder: 0 }),
    aFavourite({ label: "Work", stopPosition: north(200), manualOrder: 1 }),
    aFavourite({ label: "Gym", stopPosition: north(200), manualOrder: 2 }),
  ];

  test("is by distance, then by hand", () => {
    expect(labels(orderFavourites(favourites, north(0)))).toEqual(["Work", "Gym", "Far"]);
    expect(labels(orderFavourites([...favourites].reverse(), null))).toEqual(["Far", "Work", "Gym"]);
  });

  test("is taken again only past 100 m", () => {
    expect(nextSortOrigin(north(0), north(99.9))).toEqual(north(0));
    expect(nextSortOrigin(north(0), north(100.1))).toEqual(north(100.1));
  });

  test("is restored by undoing a deletion, after any moves", () => {
    const index = fc.nat(favourites.length - 1);
    fc.assert(
      fc.property(fc.array(fc.tuple(index, index)), index, (moves, deleted) => {
        const moved = moves.reduce((list, [which, to]) => moveFavourite(favourites[which].id, to)(list), favourites);
        expect(moved.map((favourite) => favourite.manualOrder)).toEqual([0, 1, 2]);
        expect(putFavourite(moved[deleted])(removeFavourite(moved[deleted].id)(moved))).toEqual(moved);
      }),
      { seed: 1 },
    );
  });
});

describe("a draft", () => {
  const labelError = (label: string) => validateDraft({ label, rowKeys: ["14/0"] }, ["Mum's place"]).label;

  test.each(["W", "x".repeat(40), ` ${"🚌".repeat(40)} `, "'; DROP TABLE <b>"])("may be labelled %j", (label) => {
    expect(labelError(label)).toBeUndefined();
  });

  test.each([
    ["", /Enter a label/],
    [" \u00A0\u200B", /Enter a label/],
    ["x".repeat(41), /40 characters/],
    ["  MUM’S   place ", /already have “Mum's place”/],
  ])("may not be labelled %j", (label, message) => {
    expect(labelError(label)).toMatch(message);
  });

  test("reopens with the rows that it was saved with", () => {
    const rows = buildBoard(
      [aCall(), aCall({ direction: 2, destinationCode: "17009" }), aCall({ serviceNo: "65" })],
      [],
    );
    fc.assert(
      fc.property(
        fc.subarray(
          rows.map((row) => row.key),
          { minLength: 1 },
        ),
        (rowKeys) => {
          const draft = { label: "Work", rowKeys };
          expect(draftOf(aFavourite(draftFields(draft, rows)), rows)).toEqual(draft);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("a card", () => {
  const card = (facts) =>
    cardContent(
      {
        favourite: aFavourite(),
        feed: { status: "live", answer: null },
        arrivals: [],
        calls: [aCall()],
        metres: null,
        ...facts,
      },
      { now: MORNING, display: DEFAULT_SETTINGS, nameOf: () => "Bedok Int" },
    );

  // 300 m is 5.2 minutes' walk, so a bus must be 6.2 minutes away.
  test.each([
    ["allows for the walk and a spare minute", { arrivals: [bus(10)], metres: 300 }, "Leave in 3 min"],
    ["passes over a bus that cannot be caught", { arrivals: [bus(6.1), bus(14)], metres: 300 }, "Leave in 7 min"],
    ["says when there is no time to lose", { arrivals: [bus(6.2)], metres: 300 }, "Leave now"],
    ["starts at 50 m", { arrivals: [bus(3)], metres: 50 }, "Leave in 1 min"],
    ["ends at 1 km", { arrivals: [bus(20)], metres: 1000 }, "Leave in 1 min"],
    ["is silent at the stop", { arrivals: [bus(10)], metres: 49 }, null],
    ["is silent from afar", { arrivals: [bus(30)], metres: 1001 }, null],
    ["is silent on a scheduled bus", { arrivals: [bus(10, { isScheduled: true }), bus(20)], metres: 300 }, null],
    [
      "is silent on outdated timings",
      { arrivals: [bus(10)], metres: 300, feed: { status: "outdated", answer: null } },
      null,
    ],
  ])("advice on leaving %s", (_, facts, leave) => {
    expect(card(facts).leave).toBe(leave);
  });

  test("names a service that no longer calls, once the bus data is open", () => {
    const favourite = aFavourite({ serviceNos: ["14", "700"] });
    expect(card({ favourite }).lostServices).toBe("Service 700 no longer stops here");
    expect(card({ favourite, calls: [] }).lostServices).toBeNull();
  });
});
