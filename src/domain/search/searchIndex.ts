import type { LatLon } from "../geo";
import { memoise } from "../map/memoise";
import type { Catalogue, CatalogueService, CatalogueStop } from "../network";
import { foldText } from "../text";
import { EQUIVALENTS } from "./abbreviations";
import { wordLine, wordsOf } from "./words";

/** A stop with its text folded, so that a keystroke only has to compare. */
export interface StopEntry extends LatLon {
  stop: CatalogueStop;
  name: string;
  road: string;
  /** Name, road and code, a line each. */
  text: string;
  nameWords: string;
  /** The word lines of name and road. */
  words: string;
}

export interface SearchIndex {
  stops: StopEntry[];
  services: { service: CatalogueService; number: string }[];
  /** Every word that a typo may be put right to, and how many names and roads use it. */
  vocabulary: ReadonlyMap<string, number>;
}

export function buildSearchIndex({ stops, services }: Pick<Catalogue, "stops" | "services">): SearchIndex {
  const vocabulary = new Map<string, number>();
  const read = memoise((text: string) => {
    const folded = foldText(text);
    const words = wordsOf(folded);
    for (const word of words) vocabulary.set(word, (vocabulary.get(word) ?? 0) + 1);
    return { folded, line: wordLine(words) };
  });
  read(EQUIVALENTS.flat().join(" "));

  return {
    stops: stops.map((stop) => {
      const name = read(stop.name);
      const road = read(stop.road);
      return {
        stop,
        lat: stop.lat,
        lon: stop.lon,
        name: name.folded,
        road: road.folded,
        text: [name.folded, road.folded, stop.code].join("\n"),
        nameWords: name.line,
        words: [name.line, road.line].join("\n"),
      };
    }),
    services: services.map((service) => ({ service, number: foldText(service.serviceNo) })),
    vocabulary,
  };
}
