import { decode, encode } from "@mapbox/polyline";
import * as fc from "fast-check";
import { decodePolyline } from "../polyline";

const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
const polylines = fc.array(fc.tuple(degrees(90), degrees(180))).map((points) => encode(points));

it("reads what the reference library writes, as it does", () => {
  fc.assert(
    fc.property(polylines, (text) => {
      expect(decodePolyline(text)).toEqual(decode(text).map(([lat, lon]) => ({ lat, lon })));
    }),
    { seed: 1 },
  );
});

it("gives only the whole points before a cut or a foreign character", () => {
  fc.assert(
    fc.property(polylines, fc.nat(60), fc.constantFrom("", " ", "0", "é"), (text, at, foreign) => {
      const points = decodePolyline(text.slice(0, at) + (foreign && foreign + text.slice(at)));
      expect(points).toEqual(decodePolyline(text.slice(0, at)));
      expect(points).toEqual(decodePolyline(text).slice(0, points.length));
    }),
    { seed: 2 },
  );
});

it("gives finite points for any text", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[?-~]{0,80}$/)), (text) =>
      decodePolyline(text).every(({ lat, lon }) => Number.isFinite(lat + lon)),
    ),
    { seed: 3, examples: [[`${"~".repeat(400)}??`]] },
  );
});
