import { TOWNS } from "../atlas/towns";
import { abbreviate } from "../atlas/words";
import { SAMPLE_STOPS } from "../landmarks";
import { pointAt, type Point } from "../plane/point";

/** A single stop off the road, where buses can turn round. */
export interface Terminus extends Point {
  code: string;
  name: string;
}

export interface Interchange extends Terminus {
  operator: string;
}

export const INTERCHANGES: Interchange[] = TOWNS.flatMap(({ x, y, name, district, operator }) =>
  operator ? { x, y, code: `${district}009`, name: `${abbreviate(name)} Int`, operator } : [],
);

export const TERMINI: Terminus[] = [
  ...INTERCHANGES,
  { ...pointAt("364,866"), ...SAMPLE_STOPS.calledTwice },
  { ...pointAt("276,860"), ...SAMPLE_STOPS.alightingOnly },
  { ...pointAt("276,835"), code: "05009", name: "Kampong Bahru Ter" },
  { ...pointAt("480,763"), code: "48009", name: "Johor Bahru Ter" },
  { ...pointAt("355,983"), code: "95009", name: "Changi Airport Ter" },
  { ...pointAt("280,627"), code: "25009", name: "Tuas Sth Ter" },
];
