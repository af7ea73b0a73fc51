import { pathThrough, pointsBetween, type Path } from "../plane/path";

/** As in the map's `roads` layer. Buses keep off minor roads, and the only service roads lead into their termini. */
export type RoadClass = "motorway" | "primary" | "secondary" | "tertiary" | "minor" | "service";

export interface Road {
  name: string;
  class: RoadClass;
  path: Path;
  /** An expressway's initials. */
  ref?: string;
}

/** In metres, with verges. */
export const ROAD_WIDTHS: Record<RoadClass, number> = {
  motorway: 56,
  primary: 28,
  secondary: 20,
  tertiary: 14,
  minor: 6,
  service: 60,
};

const OVERSHOOT = 0.3;

/** Part of a path, run a touch past both ends so that it surely crosses the roads on which it ends. */
export function joiningPath(path: Path, start = 0, end = path.length): Path {
  return pathThrough(pointsBetween(path, start - OVERSHOOT, end + OVERSHOOT));
}
