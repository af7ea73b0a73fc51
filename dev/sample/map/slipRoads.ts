import { townAt } from "../atlas/towns";
import { pairs } from "../lists";
import { curveThrough, poseOn } from "../plane/path";
import { between, facing, headingOf, shifted, type Point } from "../plane/point";
import type { Road } from "../roads/road";
import { createRoadIndex, type Crossing } from "../roads/roadIndex";

const ALONG_EXPRESSWAY = 300;
const ALONG_ARTERIAL = 90;
/** The sine of the shallowest crossing that gets slip roads. */
const SHALLOWEST = 0.75;

/** A diamond of slip roads where an arterial crosses an expressway. They are only drawn; no bus takes them. */
export function slipRoads(roads: readonly Road[]): Point[][] {
  const expressways = createRoadIndex(roads.filter((road) => road.class === "motorway"));
  return roads
    .filter((road) => road.class === "primary")
    .flatMap(({ path }) => pairs(path.points))
    .flatMap(([from, to]) =>
      expressways.crossings(from, to).flatMap((crossing) => diamondAt(crossing, headingOf(from, to))),
    );
}

function diamondAt(crossing: Crossing, arterialHeading: number): Point[][] {
  const isSquare = Math.abs(Math.sin(crossing.heading - arterialHeading)) > SHALLOWEST;
  const hasRoom = Math.min(crossing.along, crossing.road.path.length - crossing.along) > ALONG_EXPRESSWAY;
  if (!isSquare || !hasRoom || townAt(crossing).kind === "city") return [];
  return [-ALONG_EXPRESSWAY, ALONG_EXPRESSWAY].flatMap((ahead) =>
    [-ALONG_ARTERIAL, ALONG_ARTERIAL].map((aside) => {
      const start = poseOn(crossing.road.path, crossing.along + ahead);
      const end = shifted(facing(crossing, arterialHeading), aside, 0);
      return curveThrough([start, between(between(start, end, 0.5), crossing, 0.3), end]);
    }),
  );
}
