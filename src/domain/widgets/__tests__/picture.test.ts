import * as fc from "fast-check";
import { widgetPaint } from "@/theme/widgetPaint";
import { aCall, anArrival, MORNING } from "../../../../test/support/records";
import { aBrief, aShownFavourite, aWidgetStop, BOTH_WAYS, WAY_BACK } from "../../../../test/support/widgets";
import { widgetContent } from "../content";
import { REQUIRES_PRO } from "../messages";
import { SMALLEST_WIDGET } from "../picture/metrics";
import { widgetPicture } from "../picture/widgetPicture";

const PAINT = widgetPaint({ scheme: "light", accent: "blue" });
const SEEDED = { seed: 8, numRuns: 150 };

const sizes = fc.record({
  width: fc.integer({ min: SMALLEST_WIDGET.width, max: 900 }),
  height: fc.integer({ min: SMALLEST_WIDGET.height, max: 700 }),
});
const serviceCounts = fc.integer({ min: 0, max: 60 });

const partsOf = (part) => [part, ...(part.children ?? []).flatMap(partsOf)];
const wordsOf = (part) => partsOf(part).flatMap(({ text }) => text ?? []);
const numbered = (count) => Array.from({ length: count }, (_, index) => ({ serviceNo: String(index + 1) }));

function pictureOf(kind, size, stop, value) {
  const favourites = ["Work", "Gym", "Home"].map((label) => aShownFavourite({ label, serviceNos: ["1"] }, stop));
  const feeds = { [stop.code]: { status: "live", answer: { value, fetchedAt: MORNING } } };
  const facts = { brief: aBrief({ stop, favourites }), feeds, isRefreshing: false, now: MORNING };
  return widgetPicture(widgetContent(kind, facts), size, PAINT);
}

function pictureWith(kind, size, serviceCount) {
  const services = numbered(serviceCount);
  return pictureOf(kind, size, aWidgetStop({ calls: services.map(aCall) }), services.slice(0, 40).map(anArrival));
}

/** The room that a box's fixed sizes take along one side. */
function contentsAlong(side, { style, children }) {
  const lengths = children.map((child) => (child.style ? (child.style[side] ?? contentsAlong(side, child)) : 0));
  const { paddingLeft = 0, paddingRight = 0, paddingTop = 0, gap = 0, flexDirection } = style;
  const padding = side === "width" ? paddingLeft + paddingRight : paddingTop;
  if ((flexDirection === "row") !== (side === "width")) return padding + Math.max(0, ...lengths);
  return padding + lengths.reduce((sum, length) => sum + length + gap, -gap);
}

describe("at any size", () => {
  it("every service is either shown or counted", () => {
    const property = fc.property(sizes, serviceCounts, (size, count) => {
      const words = wordsOf(pictureWith("stop", size, count));
      const shown = words.filter((word) => /^\d+$/.test(word));
      const more = Number.parseInt(words.find((word) => word.endsWith(" more")) ?? "0", 10);
      expect(shown).toEqual(numbered(count - more).map(({ serviceNo }) => serviceNo));
      expect(more).toBeLessThan(Math.max(count, 1));
    });
    fc.assert(property, SEEDED);
  });

  it("Glance shows three favourites, their buses, and a way to open each", () => {
    const property = fc.property(sizes, (size) => {
      const picture = pictureWith("glance", size, 1);
      expect(wordsOf(picture).join(" ")).toMatch(/Updated 08:14 Work .*1 08:14 Gym .*1 08:14 Home .*1 08:14/);
      const links = partsOf(picture).flatMap(({ tap }) => (tap ? [tap.link] : []));
      expect(links).toEqual([null, ...Array(3).fill({ to: "stop", stopCode: "09041" })]);
    });
    fc.assert(property, SEEDED);
  });

  it("a service that calls both ways names both destinations", () => {
    const property = fc.property(sizes, (size) => {
      const words = wordsOf(pictureOf("stop", size, BOTH_WAYS, [anArrival(), anArrival(WAY_BACK)]));
      expect(words).toEqual(expect.arrayContaining(["Bedok Int", "Clementi Int"]));
    });
    fc.assert(property, SEEDED);
  });

  it("no box is too small for the boxes inside it", () => {
    const property = fc.property(sizes, serviceCounts, (size, count) => {
      const timings = ["glance", "stop"].map((kind) => pictureWith(kind, size, count));
      const boxes = [...timings, widgetPicture(REQUIRES_PRO, size, PAINT)]
        .flatMap(partsOf)
        .filter(({ style }) => style);
      const overflows = (box) => ["width", "height"].some((side) => contentsAlong(side, box) > box.style[side]);
      expect(boxes.filter(overflows)).toEqual([]);
    });
    fc.assert(property, SEEDED);
  });
});
