import type { Point } from "@/domain/map/mercator";
import { boxAround, distance, type Path, pointsPerMetre, resample, segmentsOf } from "../geometry";
import { type Feature, propertiesSchema } from "./feature";

const CELL = 15 * pointsPerMetre(0);
const NEIGHBOURS = [-1, 0, 1];
/** A longer straight in a route line is a gap in it, not a road. */
const LONGEST_SEGMENT = 500 * pointsPerMetre(0);
/** In cells: a shorter stray is a loosely traced corner. */
const SHORTEST_ROAD = 6;
/** In cells: how far each end is carried on, to meet the mapped road. */
const JOIN = 2;

/** The stretches of bus route lines that follow no mapped road, because the road is newer than the map. */
export function unmappedRoads(routeLines: readonly Feature[], roads: readonly Feature[]): Feature[] {
  const paved = new Set<number>();
  const pave = (path: Path): void => resample(path, CELL).forEach((point) => paved.add(cellOf(point, 0, 0)));
  const isPaved = (point: Point): boolean =>
    NEIGHBOURS.some((across) => NEIGHBOURS.some((down) => paved.has(cellOf(point, across, down))));

  roads
    .filter(({ properties }) => !["path", "track"].includes(properties.class))
    .forEach(({ paths }) => paths.forEach(pave));

  const properties = propertiesSchema.parse({ class: "tertiary" });
  return routeLines
    .flatMap(({ paths }) => paths.flatMap(splitAtGaps))
    .flatMap((line) => {
      const stretches = stretchesOff(resample(line, CELL), isPaved);
      stretches.forEach(pave);
      return stretches;
    })
    .map((path) => ({ properties, isArea: false, paths: [path], box: boxAround([path]) }));
}

function stretchesOff(points: Path, isPaved: (point: Point) => boolean): Path[] {
  const stretches: Path[] = [];
  let start = 0;
  points.forEach((point, end) => {
    if (end < points.length - 1 && !isPaved(point)) return;
    if (end - start >= SHORTEST_ROAD) stretches.push(points.slice(Math.max(0, start - JOIN), end + JOIN));
    start = end + 1;
  });
  return stretches;
}

function splitAtGaps(path: Path): Path[] {
  const starts = segmentsOf(path).flatMap(([from, to], index) =>
    distance(from, to) > LONGEST_SEGMENT ? index + 1 : [],
  );
  return [0, ...starts].map((start, part) => path.slice(start, starts[part]));
}

/** Cells repeat only every 490 km, and their numbers stay small enough for a quick Set. */
function cellOf({ x, y }: Point, across: number, down: number): number {
  return (((x / CELL + across) & 0x7fff) << 15) | ((y / CELL + down) & 0x7fff);
}
