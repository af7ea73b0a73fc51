import { TOWNS } from "../atlas/towns";
import { SAMPLE_STOPS } from "../landmarks";
import { itemAt } from "../lists";
import { between, distance, facing, shifted, type Point } from "../plane/point";
import { seededRandom, type Random } from "../random";
import type { Stretch } from "../roads/graph";
import { positionOf, type Waypoint } from "./findWay";
import type { Gazetteer } from "./gazetteer";
import { loop, trunk, type Plan } from "./plan";
import { createNumberer, type Numberer } from "./serviceNumbers";
import { INTERCHANGES, type Interchange } from "./termini";

interface Planner extends Gazetteer {
  random: Random;
  numberFor: Numberer;
}

const FULL_TURN = 2 * Math.PI;
const FEEDERS = { perInterchange: 3, reach: 1600, twoWayShare: 0.08 };
const TRUNKS = { perInterchange: 6, shortest: 4000, longest: 16_000 };
const WAYPOINTS = { spacing: 3400, scatter: 1100 };

/** Termini with no town of their own, and the interchanges that they are served from. */
const OUTPOSTS = {
  "Tuas Sth Ter": ["Boon Lay Int", "Joo Koon Int"],
  "Changi Airport Ter": ["Bedok Int", "Tampines Int", "Hougang Int", "Toa Payoh Int"],
};

/** The bulk of the network. Plans are made as they are asked for, so each can fill the gaps that the last left. */
export function* everydayPlans(gazetteer: Gazetteer): Generator<Plan> {
  const random = seededRandom("services");
  const planner = { ...gazetteer, random, numberFor: createNumberer(random) };

  for (const origin of INTERCHANGES) {
    yield cityLinkFrom(origin, planner);
    yield* cityTrunksFrom(origin, planner);
    yield* feedersFrom(origin, planner);
    for (const [outpost, origins] of Object.entries(OUTPOSTS)) {
      if (origins.includes(origin.name)) yield trunkFrom(origin, [gazetteer.named(outpost)], planner);
    }
  }

  for (const town of TOWNS.filter(({ operator }) => !operator)) {
    const nearest = INTERCHANGES.toSorted((left, right) => distance(left, town) - distance(right, town));
    yield trunkFrom(itemAt(nearest, 3), [gazetteer.near(town), gazetteer.named(itemAt(nearest, 0).name)], planner);
  }

  for (let round = 0; round < TRUNKS.perInterchange; round++) {
    for (const origin of INTERCHANGES) {
      const destination = random.pick(INTERCHANGES.filter((other) => isTrunkSpan(origin, other)));
      yield trunkFrom(origin, [gazetteer.named(destination.name)], planner);
    }
  }
}

/** It wanders through side streets to the first waypoint, and then heads straight for each of the rest. */
function trunkFrom(origin: Interchange, via: readonly Waypoint[], planner: Planner): Plan {
  const goal = positionOf(itemAt(via, 0));
  const count = Math.floor(distance(origin, goal) / WAYPOINTS.spacing);
  const sideStreets = Array.from({ length: count }, (_, index) =>
    around(between(origin, goal, (index + 0.4) / count), planner.random.between(0, 1), WAYPOINTS.scatter, planner),
  );
  // Passing one end of a street takes less winding about than running along it.
  const corners = sideStreets.map((street) => street.from);
  const series = origin.operator === "SMRT" || origin.operator === "TTS" ? "northern" : "trunk";
  return trunk(planner.numberFor(series), origin.operator, [planner.named(origin.name), ...corners, ...via]);
}

function cityTrunksFrom(origin: Interchange, planner: Planner): Plan[] {
  const { orchard, cityHall, busiest } = SAMPLE_STOPS;
  const centre = positionOf(planner.named(cityHall.name));
  if (!isTrunkSpan(origin, centre)) return [];
  const acrossTown =
    origin.x > centre.x ? [cityHall.name, orchard.name, "Bt Merah Int"] : [orchard.name, cityHall.name, "Eunos Int"];
  return [acrossTown, [busiest.name, "Kampong Bahru Ter"]].map((via) =>
    trunkFrom(origin, via.map(planner.named), planner),
  );
}

/** It gathers a town's commuters and takes them to work. */
function cityLinkFrom(origin: Interchange, planner: Planner): Plan {
  const { named, near, random, numberFor } = planner;
  const outskirts = around(origin, random.between(0, 1), FEEDERS.reach, planner);
  const via = [outskirts, near(origin), named(SAMPLE_STOPS.busiest.name), named(SAMPLE_STOPS.alightingOnly.name)];
  return {
    serviceNo: numberFor("cityLink"),
    operator: origin.operator,
    category: "CITY_LINK",
    via,
    runsBothWays: false,
  };
}

/** Loops that share out a town. One that is run both ways round is two services, with green and white plates. */
function feedersFrom(origin: Interchange, planner: Planner): Plan[] {
  const { named, random, numberFor } = planner;
  const firstBearing = random.between(0, 1);
  return Array.from({ length: FEEDERS.perInterchange }, (_, sector) => {
    const bearings = [sector, sector + 0.5].map((edge) => firstBearing + edge / FEEDERS.perInterchange);
    const via = bearings.map((bearing) => around(origin, bearing, FEEDERS.reach, planner));
    const number = numberFor("feeder");
    const ways = random.chance(FEEDERS.twoWayShare) ? { G: via, W: via.toReversed() } : { "": via };
    return Object.entries(ways).map(([plate, way]) => loop(number + plate, origin.operator, named(origin.name), way));
  }).flat();
}

/** The bearing is a share of a full turn. */
function around(centre: Point, bearing: number, metres: number, { near }: Gazetteer): Stretch {
  return near(shifted(facing(centre, bearing * FULL_TURN), metres, 0));
}

function isTrunkSpan(from: Point, to: Point): boolean {
  return distance(from, to) > TRUNKS.shortest && distance(from, to) < TRUNKS.longest;
}
