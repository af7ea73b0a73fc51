import type { Town } from "../atlas/towns";
import { ENGLISH_WORDS, MALAY_WORDS } from "../atlas/words";
import { seededRandom } from "../random";

export type StreetClass = "secondary" | "tertiary" | "minor";

const ENDINGS: Record<StreetClass, string[]> = {
  secondary: ["Road", "Avenue", "Boulevard"],
  tertiary: ["Street", "Drive", "Way", "Crescent"],
  minor: ["Lane", "Walk", "Close", "Rise", "Terrace", "Grove", "Link", "View", "Place", "Hill"],
};

/** Planned towns number their larger streets ("Bedok Avenue 3", "Bedok Street 21"). The rest are named after things. */
export function createStreetNamer(streetClass: StreetClass): (town: Town) => string {
  const random = seededRandom(`${streetClass} names`);
  const counts = new Map<Town, number>();

  return (town) => {
    if (streetClass !== "minor" && (town.kind === "estate" || town.kind === "industry")) {
      const count = (counts.get(town) ?? 0) + 1;
      counts.set(town, count);
      return streetClass === "secondary" ? `${town.name} Avenue ${count}` : `${town.name} Street ${10 + count}`;
    }
    if (town.kind !== "city" && random.chance(0.3))
      return `${random.pick(["Jalan", "Lorong"])} ${random.pick(MALAY_WORDS)}`;
    return `${random.pick([...ENGLISH_WORDS, ...MALAY_WORDS])} ${random.pick(ENDINGS[streetClass])}`;
  };
}
