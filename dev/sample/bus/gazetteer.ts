import { leastBy } from "../lists";
import { distance, type Point } from "../plane/point";
import type { Stretch } from "../roads/graph";
import type { Waypoint } from "./findWay";
import type { Stops } from "./placeStops";

/** Finds the waypoints that plans are made of. */
export interface Gazetteer {
  /** The terminus of this name, or else the stretch with a stop of this name. */
  named(name: string): Waypoint;
  /** A stretch in Singapore with stops near the point, by preference one that no bus serves yet. */
  near(point: Point): Stretch;
}

/** How far a route goes out of its way to reach stops that have no service. */
const DETOUR = 350;

export function createGazetteer(
  { pairsOn, terminusAt }: Stops,
  served: ReadonlySet<Stretch>,
  isAbroad: (point: Point) => boolean,
): Gazetteer {
  const byName = new Map<string, Waypoint>([
    ...[...pairsOn].flatMap(([stretch, pairs]) => pairs.map(({ forward }) => [forward.name, stretch] as const)),
    ...[...terminusAt].map(([junction, { name }]) => [name, junction] as const),
  ]);
  const inSingapore = [...pairsOn.keys()].filter(({ middle }) => !isAbroad(middle));

  return {
    named(name) {
      const waypoint = byName.get(name);
      if (!waypoint) throw new Error(`The sample has no stop named "${name}".`);
      return waypoint;
    },
    near: (point) =>
      leastBy(inSingapore, (stretch) => distance(stretch.middle, point) + (served.has(stretch) ? DETOUR : 0)),
  };
}
