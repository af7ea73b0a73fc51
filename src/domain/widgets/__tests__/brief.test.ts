import { aCall, aFavourite, anArrival, MORNING, singapore } from "../../../../test/support/records";
import { aBrief } from "../../../../test/support/widgets";
import { DEFAULT_SETTINGS } from "../../settings";
import { decodeRecord, encodeRecord } from "../../storage/recordFormat";
import { stopsToAsk, widgetBrief } from "../brief";
import { BRIEF_FORMAT, timingsFormat } from "../formats";
import { inRememberedOrder } from "../order";
import { stopChoices } from "../stopChoices";

const STOPS = [
  { code: "09041", name: "Orchard Stn", road: "Orchard Rd" },
  { code: "04161", name: "City Hall Stn", road: "North Bridge Rd" },
];
const CATALOGUE = { stops: STOPS, stopsByCode: new Map(STOPS.map((stop) => [stop.code, stop])), services: [] };

const FAVOURITES = [{ label: "Work" }, { label: "Old", stopCode: "82061" }, { label: "Gym" }, { label: "Pool" }].map(
  (fields, manualOrder) => aFavourite({ ...fields, id: fields.label, manualOrder }),
);

const briefFor = (facts = {}) =>
  widgetBrief({
    favourites: FAVOURITES,
    settings: { ...DEFAULT_SETTINGS, widgetStopCode: "04161" },
    proUntil: null,
    catalogue: CATALOGUE,
    callsAt: () => [aCall()],
    ...facts,
  });

describe("the brief", () => {
  it("holds the top three favourites and the chosen stop", () => {
    const { favourites, stop } = briefFor();
    expect(favourites.map(({ favourite }) => favourite.label)).toEqual(["Work", "Old", "Gym"]);
    expect(stop).toEqual({ code: "04161", name: "City Hall Stn", isRemoved: false, calls: [aCall()] });
  });

  it("has each stop asked for once, and a removed stop never", () => {
    expect(stopsToAsk("glance", briefFor())).toEqual(["09041"]);
  });

  it("calls no stop removed while the bus data is unopened", () => {
    expect(briefFor({ catalogue: undefined }).stop).toMatchObject({ name: "Stop 04161", isRemoved: false });
  });

  it("never rounds the end of Pro up", () => {
    expect(briefFor({ proUntil: singapore("2026-09-23T08:59:59") }).proUntil).toBe(singapore("2026-09-23T08:00:00"));
  });
});

it("puts new favourites after the remembered ones, and forgets deleted ones", () => {
  const ordered = inRememberedOrder(FAVOURITES, ["Gym", "Deleted", "Work"]);
  expect(ordered.map(({ label }) => label)).toEqual(["Gym", "Work", "Old", "Pool"]);
});

it("offers a searched stop, and then each favourite's stop that still exists", () => {
  expect(stopChoices(FAVOURITES, "04161", CATALOGUE).map(({ detail }) => detail)).toEqual([
    "04161 · North Bridge Rd",
    "09041 · Work, Gym, Pool",
  ]);
});

describe.each([
  [BRIEF_FORMAT, aBrief()],
  [timingsFormat("stop"), { "09041": { value: [anArrival()], fetchedAt: MORNING } }],
])("stored record %#", (format, value) => {
  const text = encodeRecord(format, value);

  it("reads back as it was written", () => {
    expect(decodeRecord(format, text)).toEqual({ value, condition: "whole" });
  });

  it("is dropped whole if damaged", () => {
    const damaged = text.replace('"stopCode":"09041"', '"stopCode":9041');
    expect(decodeRecord(format, damaged)).toEqual({ value: format.empty, condition: "damaged" });
  });
});
