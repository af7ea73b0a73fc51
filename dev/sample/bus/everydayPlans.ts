import { SAMPLE_SERVICES, SAMPLE_STOPS, THREE_SERVICES } from "../landmarks";
import { between, distance, facing, shifted, type Point } from "../plane/point";
import { seededRandom, type Random } from "../random";
import { positionOf, type Waypoint } from "./findWay";
import type { Gazetteer } from "./gazetteer";
import { loop, trunk, type Plan } from "./plan";
import { INTERCHANGES } from "./termini";

const FEEDERS_PER_INTERCHANGE = 3;
const FEEDER_REACH = 1600;
const TRUNKS_PER_INTERCHANGE = 6;
const TRUNK_SPAN = { min: 4000, max: 14_000 };
const WAYPOINT_SPACING = 2600;
const WAYPOINT_SCATTER = 900;

const NUMBERS = { trunk: [3, 199], feeder: [220, 399], cityLink: [651, 699], northern: [851, 990] } as const;

/** The bulk of the network. Each plan is made only once the last has its way, so that it can fill the gaps left. */
export function* everydayPlans(gazetteer: Gazetteer): Generator<Plan> {
  const { named, near } = gazetteer;
  const random = seededRandom("services");
  const numberFor = createNumberer(random);
  const around = (centre: Point, heading: number, reach: number): Waypoint =>
    near(shifted(facing(centre, heading), reach, 0));
  const anyHeading = (): number => random.between(0, 2 * Math.PI);

  /** Adds waypoints in the side streets along the way. */
  const meander = (from: Waypoint, to: Waypoint): Waypoint[] => {
    const [start, end] = [positionOf(from), positionOf(to)];
    const count = Math.floor(distance(start, end) / WAYPOINT_SPACING);
    const spots = Array.from({ length: count }, (_, index) => between(start, end, (index + 0.5) / count));
    return [...new Set([from, ...spots.map((spot) => around(spot, anyHeading(), WAYPOINT_SCATTER)), to])];
  };

  const orchard = named(SAMPLE_STOPS.orchard.name);
  const busiest = named(SAMPLE_STOPS.busiest.name);
  const cityHall = named(SAMPLE_STOPS.cityHall.name);

  for (const interchange of INTERCHANGES) {
    const { operator } = interchange;
    const home = named(interchange.name);

    const toWork = [around(interchange, anyHeading(), FEEDER_REACH), near(interchange), busiest];
    const cityLink = trunk(numberFor("cityLink"), operator, [
      ...new Set(toWork),
      named(SAMPLE_STOPS.alightingOnly.name),
    ]);
    yield { ...cityLink, category: "CITY_LINK", runsBothWays: false };

    if (isTrunkSpan(interchange, positionOf(busiest))) {
      const isEastern = interchange.x > positionOf(cityHall).x;
      const across = isEastern ? [...meander(home, cityHall), orchard] : [...meander(home, orchard), cityHall];
      yield trunk(numberFor("trunk"), operator, [...across, named(isEastern ? "Bt Merah Int" : "Eunos Int")]);
      yield trunk(numberFor("trunk"), operator, [...meander(home, busiest), named("Kampong Bahru Ter")]);
    }

    const firstHeading = anyHeading();
    for (let turn = 0; turn < FEEDERS_PER_INTERCHANGE; turn++) {
      const headings = [turn, turn + 0.5].map(
        (share) => firstHeading + (2 * Math.PI * share) / FEEDERS_PER_INTERCHANGE,
      );
      const via = headings.map((heading) => around(interchange, heading, FEEDER_REACH));
      yield loop(numberFor("feeder"), operator, home, [...new Set(via)]);
    }
  }

  yield trunk(numberFor("trunk"), "SMRT", meander(named("Boon Lay Int"), named("Tuas Sth Ter")));
  yield trunk(numberFor("trunk"), "SMRT", meander(named("Joo Koon Int"), named("Tuas Sth Ter")));

  for (let round = 0; round < TRUNKS_PER_INTERCHANGE; round++) {
    for (const origin of INTERCHANGES) {
      const destination = random.pick(INTERCHANGES.filter((other) => isTrunkSpan(origin, other)));
      const series = origin.operator === "SMRT" || origin.operator === "TTS" ? "northern" : "trunk";
      yield trunk(numberFor(series), origin.operator, meander(named(origin.name), named(destination.name)));
    }
  }
}

function isTrunkSpan(from: Point, to: Point): boolean {
  return distance(from, to) > TRUNK_SPAN.min && distance(from, to) < TRUNK_SPAN.max;
}

function createNumberer(random: Random): (series: keyof typeof NUMBERS) => string {
  const taken = new Set<string>([...Object.values(SAMPLE_SERVICES), ...THREE_SERVICES]);
  return (series) => {
    const [first, last] = NUMBERS[series];
    const numbers = Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
    const serviceNo = random.pick(numbers.filter((number) => !taken.has(number)));
    taken.add(serviceNo);
    return serviceNo;
  };
}
