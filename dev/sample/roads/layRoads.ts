import { groupBy } from "@/domain/collections";
import { TERMINI, type Terminus } from "../bus/termini";
import { itemAt, leastBy } from "../lists";
import { pathThrough } from "../plane/path";
import { distance, shifted, type Point } from "../plane/point";
import { grainOf } from "./grain";
import { isDeadEnd, stretchesOf, type Stretch } from "./graph";
import { growStreets } from "./growStreets";
import { layMainRoads } from "./layMainRoads";
import { joiningPath, type Road } from "./road";

const DRIVEWAY_LENGTH = 80;
const SHORTEST_FRONTAGE = 180;

/** Main roads from the atlas, then ever smaller streets between them. */
export function layRoads(isOpen: (point: Point) => boolean): Road[] {
  const mainRoads = layMainRoads();
  const ground = { isOpen, grain: grainOf(mainRoads) };
  const avenues = growStreets("secondary", mainRoads, ground);
  const streets = growStreets("tertiary", [...mainRoads, ...avenues], ground);

  const through = stretchesOf([...mainRoads, ...avenues, ...streets]).filter((stretch) => !isDeadEnd(stretch));
  const frontages = through.filter(({ road, length }) => road.class !== "motorway" && length > SHORTEST_FRONTAGE);
  const busRoads = [
    ...mainRoads,
    ...roadsOf(through.filter(({ road }) => !mainRoads.includes(road))),
    ...TERMINI.map((terminus) => drivewayTo(terminus, frontages)),
  ];
  return [...busRoads, ...growStreets("minor", busRoads, ground)];
}

/** Each road, cut back to the given stretches of it. */
function roadsOf(stretches: readonly Stretch[]): Road[] {
  return [...groupBy(stretches, (stretch) => stretch.road)].map(([road, kept]) => {
    const last = itemAt(kept, -1);
    return { ...road, path: joiningPath(road.path, itemAt(kept, 0).start, last.start + last.length) };
  });
}

function drivewayTo(terminus: Terminus, frontages: readonly Stretch[]): Road {
  const { road, middle } = leastBy(frontages, (stretch) => distance(stretch.middle, terminus));
  const ends = [DRIVEWAY_LENGTH, -DRIVEWAY_LENGTH].map((left) => shifted(middle, 0, left));
  const end = leastBy(ends, (point) => distance(point, terminus));
  return { name: road.name, class: "service", path: joiningPath(pathThrough([middle, end])) };
}
