import { createCanvas } from "@napi-rs/canvas";
import * as fc from "fast-check";
import { DRAWN_TILE_PIXELS } from "@/domain/map/tile";
import { PALETTES } from "../draw/palettes";
import { createSheet } from "../draw/sheet";
import { chooseLabels } from "../labels/chooseLabels";
import { joinPaths } from "../labels/joinPaths";
import { drawLabels } from "../labels/layOutLabels";
import { printableName, shortRoadName, titleCase, wrapName } from "../labels/names";
import { pathLabels } from "../labels/pathLabel";
import { nameLabel } from "../labels/pointLabel";
import { spatialIndex } from "../spatialIndex";

const LETTERING = { face: "medium", size: 10, ink: "road" };
const pathOf = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

test("chosen labels never overlap, and the first is always kept", () => {
  const anchors = fc.array(fc.record({ x: fc.nat(400), y: fc.nat(200) }), { minLength: 1, maxLength: 60, size: "max" });
  fc.assert(
    fc.property(anchors, (points) => {
      const candidates = points.map((anchor, number) => nameLabel(`Place ${number}`, anchor, LETTERING, 0));
      const chosen = chooseLabels([candidates]);
      const boxes = chosen.flatMap((label) => label.boxes);
      const overlaps = (one, other) =>
        one.left < other.right && other.left < one.right && one.top < other.bottom && other.top < one.bottom;
      expect(chosen[0]).toBe(candidates[0]);
      expect(boxes.filter((box) => boxes.some((other) => other !== box && overlaps(box, other)))).toEqual([]);
    }),
    { seed: 3 },
  );
});

test("a label across a tile's edge is drawn just as it is in the middle of one", () => {
  const strip = (labelX, tileX, left, width) => {
    const label = nameLabel("Kenari Road", { x: labelX, y: 20 }, LETTERING, 0);
    const context = createCanvas(DRAWN_TILE_PIXELS, DRAWN_TILE_PIXELS).getContext("2d");
    const sheet = createSheet(context, { z: 16, x: tileX, y: 0 }, PALETTES.default, () => spatialIndex([]));
    drawLabels(sheet, spatialIndex([{ box: label.boxes[0], label }]));
    return Buffer.from(sheet.context.getImageData(left, 0, width, 80).data);
  };
  const [leftHalf, rightHalf] = [strip(128, 0, 156, 100), strip(128, 0, 256, 100)];
  expect(leftHalf.some(Boolean) && rightHalf.some(Boolean)).toBe(true);
  expect(strip(256, 0, 412, 100).equals(leftHalf)).toBe(true);
  expect(strip(256, 1, 0, 100).equals(rightHalf)).toBe(true);
});

describe("a road's name", () => {
  const anchorsOn = (path) => chooseLabels([pathLabels("Kenari Rd", path, LETTERING)]).map(({ anchor }) => anchor.x);

  test("goes in the middle of a long road, and repeats along it", () => {
    expect(anchorsOn(pathOf([0, 0], [801, 0]))).toEqual([400, 672, 128]);
  });

  test("is left off a road that is too short or too bent", () => {
    expect(anchorsOn(pathOf([0, 0], [30, 0]))).toEqual([]);
    expect(anchorsOn(pathOf([0, 0], [35, 0], [35, 35]))).toEqual([]);
  });
});

test("pieces of a road join end to end, but not round into the other carriageway", () => {
  const pieces = [pathOf([10, 0], [20, 0]), pathOf([30, 0], [20, 0]), pathOf([0, 0], [10, 0]), pathOf([30, 0], [0, 2])];
  expect(joinPaths(pieces, 0.5).map((path) => path.map(({ x }) => x))).toEqual([
    [30, 20, 10, 0],
    [0, 30],
  ]);
});

test("names are tidied for the map", () => {
  expect(shortRoadName("Upper Kenari Road (Old)")).toBe("Upp Kenari Rd");
  expect(["天后宮", "swimming pool", "Café D’Or"].map(printableName)).toEqual(["", "", "Café D’Or"]);
  expect(titleCase("KING'S hill")).toBe("King's Hill");
  expect(wrapName("Kenari Heights Community Club")).toEqual(["Kenari Heights", "Community Club"]);
});
