import * as fc from "fast-check";
import { packHeader } from "../../../../test/support/packHeader";
import { encodePack } from "../../../../tools/tiles/encodePack";
import { packInMemory, readTilePack } from "../tilePack";

const HEADER = packHeader();
const tiles = fc.array(
  fc.record({ z: fc.nat(16), x: fc.nat(65_535), y: fc.nat(65_535), image: fc.uint8Array({ minLength: 1 }) }),
);
const read = (bytes) => readTilePack(packInMemory(new Uint8Array(bytes)));

test("reads back the header and every tile", () => {
  fc.assert(
    fc.property(tiles, (written) => {
      const pack = read(encodePack(HEADER, written));
      expect(pack.header).toEqual(HEADER);
      expect(pack.tiles.map(({ z, x, y, readImage }) => ({ z, x, y, image: readImage() }))).toEqual(written);
    }),
    { seed: 3 },
  );
});

test("refuses a pack that is cut short anywhere", () => {
  fc.assert(
    fc.property(tiles, fc.nat(), (written, cut) => {
      const bytes = encodePack(HEADER, written);
      expect(() => read(bytes.subarray(0, cut % bytes.length))).toThrow("cut short");
    }),
    { seed: 3 },
  );
});

test("refuses a file that is not a pack", () => {
  expect(() => read(Buffer.from("<!doctype html><title>Not found</title>"))).toThrow("not a tile pack");
});

test("refuses an id that could not safely name a folder", () => {
  expect(() => read(encodePack(packHeader({ id: "../elsewhere" }), []))).toThrow();
});

test("stores identical tiles once", () => {
  const sea = [0, 1, 2].map((x) => ({ z: 9, x, y: 0, image: new Uint8Array(1000) }));
  expect(encodePack(HEADER, sea).length).toBeLessThan(2000);
});
