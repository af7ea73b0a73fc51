import * as fc from "fast-check";
import { aFavourite } from "../../../../test/support/records";
import { DEFAULT_SETTINGS } from "../../settings";
import { ENTITLEMENT_FORMAT, FAVOURITES_FORMAT, SETTINGS_FORMAT } from "../formats";
import { decodeRecord, encodeRecord } from "../recordFormat";

// Riders' phones hold these very bytes. Every later release must open them whole.
describe("version 1", () => {
  test.each([
    [
      "tiba.favourites",
      FAVOURITES_FORMAT,
      '{"version":1,"data":[{"id":"7f1c","label":"Mum’s","stopCode":"66271","stopName":"Circus",' +
        '"stopPosition":{"lat":1.36,"lon":103.86},"serviceNos":["136","315"],"directions":[{"serviceNo":"136",' +
        '"direction":2,"originCode":"54009","destinationCode":"65009"}],"manualOrder":0,' +
        '"createdAt":"2027-01-07T00:00:00.000Z"}]}',
    ],
    [
      "tiba.settings",
      SETTINGS_FORMAT,
      '{"version":1,"data":{"showBusType":false,"showCrowd":false,"timeFormat":"clock","mapStyle":"grey",' +
        '"showIncidents":false,"sortBySoonest":true,"theme":"dark","accent":"teal","widgetStopCode":"09048"}}',
    ],
    [
      "tiba.entitlement",
      ENTITLEMENT_FORMAT,
      '{"version":1,"data":{"isPro":true,"productId":"sg.tiba.pro","verifiedAt":"2027-01-07T00:00:00.000Z",' +
        '"checkedAt":"2027-01-08T00:00:00.000Z"}}',
    ],
  ])("of %s opens whole", (key, format, text) => {
    expect(format.key).toBe(key);
    expect(decodeRecord(format, text)).toEqual({ value: JSON.parse(text).data, condition: "whole" });
  });
});

test("a damaged favourite never costs the others", () => {
  const sound = [aFavourite(), aFavourite({ label: "Gym", manualOrder: 1 })];
  fc.assert(
    fc.property(fc.jsonValue(), (damaged) => {
      const text = encodeRecord(FAVOURITES_FORMAT, [sound[0], damaged, sound[1]]);
      expect(decodeRecord(FAVOURITES_FORMAT, text)).toEqual({ value: sound, condition: "damaged" });
    }),
    { seed: 1 },
  );
});

test("a damaged setting falls back alone", () => {
  const text = encodeRecord(SETTINGS_FORMAT, { accent: "plaid", timeFormat: "clock" });
  expect(decodeRecord(SETTINGS_FORMAT, text)).toEqual({
    value: { ...DEFAULT_SETTINGS, timeFormat: "clock" },
    condition: "damaged",
  });
});

test.each([FAVOURITES_FORMAT, SETTINGS_FORMAT])("whatever is stored under $key opens as something sound", (format) => {
  const enveloped = fc.jsonValue().map((data) => JSON.stringify({ version: 1, data }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), enveloped), (text) => {
      const { value } = decodeRecord(format, text);
      expect(decodeRecord(format, encodeRecord(format, value))).toEqual({ value, condition: "whole" });
    }),
    { seed: 1, numRuns: 300 },
  );
});
