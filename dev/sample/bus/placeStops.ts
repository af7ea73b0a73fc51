import type { Sight } from "../atlas/sights";
import { townAt } from "../atlas/towns";
import { abbreviate } from "../atlas/words";
import { SAMPLE_STOPS } from "../landmarks";
import { addTo, leastBy } from "../lists";
import { poseOn } from "../plane/path";
import { distance, pointAt, shifted, type Point } from "../plane/point";
import { isDeadEnd, type Junction, type Stretch } from "../roads/graph";
import { createStopNamer, facingNames, type PairName } from "./stopNames";
import { TERMINI } from "./termini";

export interface Stop extends Point {
  code: string;
  name: string;
  road: string;
}

/** Two stops across a road. Buses keep left. */
interface StopPair {
  /** How far along its stretch. */
  along: number;
  forward: Stop;
  backward: Stop;
}

/** Everywhere that a bus could stop. Only the stops that some service uses are published. */
export interface Stops {
  pairsOn: Map<Stretch, StopPair[]>;
  terminusAt: Map<Junction, Stop>;
  sights: Sight[];
}

/** The pairs that the landmarks name, each by its forward stop. Each has a stretch of its road to itself. */
const FIXED_PAIRS = [
  { ...SAMPLE_STOPS.orchard, road: "Orchard Road", at: "303.5,833.5" },
  { ...SAMPLE_STOPS.cityHall, road: "Stamford Road", at: "293,852.5" },
  { ...SAMPLE_STOPS.busiest, road: "Shenton Way", at: "283.5,852" },
  { ...SAMPLE_STOPS.threeServices, road: "Jalan Tebrau", at: "462,764.5" },
  { ...SAMPLE_STOPS.serangoonStation, road: "Upper Serangoon Road", at: "350,874" },
  { ...SAMPLE_STOPS.removed, road: "Changi Road", at: "317,898" },
  { ...SAMPLE_STOPS.added, road: "Holland Road", at: "310,801" },
  { code: SAMPLE_STOPS.firstNamesake.code, name: "Blk 1", road: "Jalan Bukit Merah", at: "286,807" },
  { code: SAMPLE_STOPS.secondNamesake.code, name: "Blk 1", road: "Upper Serangoon Road", at: "367,891" },
];

const STOP_SPACING = 380;
const SHORTEST_STRETCH = 110;
const KERB = 11;
/** Each stop is a little past the other, as seen from its own buses. */
const STAGGER = 14;
const SIGHT_SETBACK = 55;

export function placeStops(stretches: readonly Stretch[], isDry: (point: Point) => boolean): Stops {
  const kerbs = stretches.filter(
    (stretch) => stretch.road.class !== "motorway" && stretch.length > SHORTEST_STRETCH && !isDeadEnd(stretch),
  );
  const pairsOn = new Map(FIXED_PAIRS.map((fixed) => placeFixedPair(fixed, kerbs)));
  const sights: Sight[] = [];
  const nameAt = createStopNamer(FIXED_PAIRS.map(({ name }) => name));
  const takenStems = new Set([...FIXED_PAIRS, ...TERMINI].map(({ code }) => stemOf(code)));

  for (const stretch of kerbs.filter((kerb) => !pairsOn.has(kerb))) {
    const count = Math.round(stretch.length / STOP_SPACING);
    for (let place = 0; place < count; place++) {
      const along = (stretch.length * (place + 0.5)) / count;
      const pose = poseOn(stretch.road.path, stretch.start + along);
      if (!isDry(pose)) continue;

      let stem = 100 * townAt(pose).district + 1;
      while (takenStems.has(stem)) stem++;
      takenStems.add(stem);

      const names = nameAt(pose, stretch);
      addTo(pairsOn, stretch, pairOn(stretch, along, stem, names));
      if (names.sight) sights.push({ ...shifted(pose, 0, SIGHT_SETBACK), ...names.sight });
    }
  }
  return { pairsOn, terminusAt: placeTermini(stretches), sights };
}

function placeFixedPair(fixed: (typeof FIXED_PAIRS)[number], kerbs: readonly Stretch[]): [Stretch, StopPair[]] {
  const onRoad = kerbs.filter(({ road }) => road.name === fixed.road);
  const stretch = leastBy(onRoad, ({ middle }) => distance(middle, pointAt(fixed.at)));
  return [stretch, [pairOn(stretch, stretch.length / 2, stemOf(fixed.code), facingNames(fixed.name))]];
}

function placeTermini(stretches: readonly Stretch[]): Map<Junction, Stop> {
  const driveways = stretches.filter((stretch) => stretch.road.class === "service" && isDeadEnd(stretch));
  return new Map(
    TERMINI.map((terminus) => {
      const { to, road } = leastBy(driveways, (driveway) => distance(driveway.to, terminus));
      return [to, { x: to.x, y: to.y, code: terminus.code, name: terminus.name, road: abbreviate(road.name) }];
    }),
  );
}

/** The four digits that a pair's codes share. */
export function stemOf(code: string): number {
  return Number(code.slice(0, 4));
}

function pairOn({ road, start }: Stretch, along: number, stem: number, names: PairName): StopPair {
  const stop = (side: number, lastDigit: number, name: string): Stop => ({
    ...shifted(poseOn(road.path, start + along + side * STAGGER), 0, side * KERB),
    code: `${stem}${lastDigit}`.padStart(5, "0"),
    name,
    road: abbreviate(road.name),
  });
  return { along, forward: stop(1, 1, names.forward), backward: stop(-1, 9, names.backward) };
}
