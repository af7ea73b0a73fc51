import { STATIONS } from "../atlas/rail";
import type { SightClass } from "../atlas/sights";
import { townAt, type TownKind } from "../atlas/towns";
import { abbreviate, ENGLISH_WORDS, MALAY_WORDS } from "../atlas/words";
import { distance, type Point } from "../plane/point";
import { seededRandom } from "../random";
import type { Stretch } from "../roads/graph";

/** What a pair of stops is called, on the side that runs with the road and on the other. */
export interface PairName {
  forward: string;
  backward: string;
  /** What they are named after, where the map should show it. */
  sight?: { name: string; class: SightClass };
}

type Premises = [ending: string, sightClass?: SightClass];

const AMENITIES: Premises[] = [
  ["Primary School", "school"],
  ["Secondary School", "school"],
  ["Community Club", "town_hall"],
  ["Church", "place_of_worship"],
  ["Mosque", "place_of_worship"],
  ["Temple", "place_of_worship"],
];

const PREMISES: Record<TownKind, Premises[]> = {
  estate: [...AMENITIES, ["Polyclinic", "hospital"], ["Sports Hall", "sports_centre"], ["Mall", "mall"], ["Market"]],
  city: [["Plaza", "mall"], ["Centre", "mall"], ["Gallery", "attraction"], ["Tower"], ["Hotel"], ["House"], ["Square"]],
  houses: [...AMENITIES, ["Condo"], ["Court"], ["Gardens"], ["Heights"], ["Lodge"], ["Mansions"], ["Villas"]],
  industry: [["Engineering"], ["Logistics"], ["Marine"], ["Industrial Building"], ["Complex"], ["Foods"], ["Steel"]],
};

const STATION_REACH = 170;
const BLOCK_SHARE = 0.68;
const CORNER_SHARE = 0.35;

export function facingNames(name: string): PairName {
  return { forward: name, backward: `Opp ${name}` };
}

/** Names stops as LTA does: after a station, a block of flats, the next side road or a building. */
export function createStopNamer(takenNames: readonly string[]): (point: Point, stretch: Stretch) => PairName {
  const random = seededRandom("stop names");
  const uses = new Map(takenNames.map((name) => [name, 1]));

  function countUse(name: string): number {
    const count = (uses.get(name) ?? 0) + 1;
    uses.set(name, count);
    return count;
  }

  return (point, stretch) => {
    const station = STATIONS.find((candidate) => distance(candidate, point) < STATION_REACH);
    if (station) {
      const name = `${abbreviate(station.name)} Stn`;
      const exit = countUse(name);
      return facingNames(exit === 1 ? name : `${name} Exit ${exit}`);
    }

    const town = townAt(point);
    if (town.kind === "estate" && random.chance(BLOCK_SHARE)) {
      // Numbers rise along each road, from a hundred that differs from town to town.
      return facingNames(`Blk ${100 * (1 + (town.district % 5)) + 5 * countUse(town.name) + random.integer(0, 4)}`);
    }

    const sideRoad = stretch.to.exits.find((exit) => exit.stretch.road.name !== stretch.road.name)?.stretch.road;
    if (sideRoad && random.chance(CORNER_SHARE) && countUse(`${stretch.road.name}/${sideRoad.name}`) === 1) {
      const corner = sideRoad.ref ?? abbreviate(sideRoad.name);
      return { forward: `Bef ${corner}`, backward: `Aft ${corner}` };
    }

    const [ending, sightClass] = random.pick(PREMISES[town.kind]);
    const isTownsFirst = countUse(`${town.name} ${ending}`) === 1;
    const name = `${isTownsFirst ? town.name : random.pick([...ENGLISH_WORDS, ...MALAY_WORDS])} ${ending}`;
    return { ...facingNames(abbreviate(name)), sight: sightClass && { name, class: sightClass } };
  };
}
