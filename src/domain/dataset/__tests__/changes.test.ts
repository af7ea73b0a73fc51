import { describeChanges } from "../changes";

const NOTHING = {
  servicesAdded: [],
  servicesRemoved: [],
  servicesRerouted: [],
  stopsAdded: [],
  stopsRemoved: [],
  stopsRenamed: [],
};

it("has a line for each kind of change, naming the first few", () => {
  const stopsRemoved = ["A", "B", "C", "D", "E"].map((name) => ({ code: "01012", name }));
  expect(describeChanges({ ...NOTHING, servicesAdded: ["146"], stopsRemoved })).toEqual([
    { title: "1 service added", detail: "146" },
    { title: "5 stops removed", detail: "A, B, C and 2 more" },
  ]);
});

it("says so when only timetables can have changed", () => {
  expect(describeChanges(NOTHING)).toMatchObject([{ detail: "No stops or services were added or removed" }]);
});
