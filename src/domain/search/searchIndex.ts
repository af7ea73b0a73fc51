import type { LatLon } from "../geo";
import { memoise } from "../map/memoise";
import type { Catalogue, CatalogueService, CatalogueStop } from "../network";
import { foldText } from "../text";
import { EQUIVALENTS } from "./abbreviations";
import { buildSubstringIndex, type FindBySubstring } from "./substringIndex";
import { holdsAny, type Term } from "./terms";
import { wordLine, wordsOf } from "./words";

/** A stop with its text folded, so that a keystroke only has to compare. */
export interface StopEntry extends LatLon {
  stop: CatalogueStop;
  name: string;
  road: string;
  nameWords: string;
  nameWordCount: number;
  /** The word lines of name and road. */
  words: string;
}

export interface SearchIndex {
  stops: StopEntry[];
  /** Matches a stop's name, road or code. */
  findStopsBySubstring: FindBySubstring<StopEntry>;
  services: { service: CatalogueService; number: string }[];
  /** Every word of a name, a road or an abbreviation's spellings, and the stops that hold it. */
  vocabulary: ReadonlyMap<string, StopEntry[]>;
}

export function buildSearchIndex({ stops, services }: Pick<Catalogue, "stops" | "services">): SearchIndex {
  const vocabulary = new Map<string, StopEntry[]>();
  const holdersOf = (word: string): StopEntry[] => {
    const holders = vocabulary.get(word) ?? [];
    vocabulary.set(word, holders);
    return holders;
  };
  const read = memoise((text: string) => {
    const folded = foldText(text);
    const words = wordsOf(folded);
    return { folded, line: wordLine(words), holdersOfWords: words.map(holdersOf) };
  });
  read(EQUIVALENTS.flat().join(" "));

  const entries = stops.map((stop) => {
    const name = read(stop.name);
    const road = read(stop.road);
    const entry: StopEntry = {
      stop,
      lat: stop.lat,
      lon: stop.lon,
      name: name.folded,
      road: road.folded,
      nameWords: name.line,
      nameWordCount: name.holdersOfWords.length,
      words: [name.line, road.line].join("\n"),
    };
    name.holdersOfWords.concat(road.holdersOfWords).forEach((holders) => holders.push(entry));
    return entry;
  });

  return {
    stops: entries,
    findStopsBySubstring: buildSubstringIndex(entries, ({ name, road, stop }) => `${name}\n${road}\n${stop.code}`),
    services: services.map((service) => ({ service, number: foldText(service.serviceNo) })),
    vocabulary,
  };
}

/** The stops that hold at least the beginning of every term. */
export function entriesHolding(index: SearchIndex, [first, ...others]: readonly Term[]): StopEntry[] {
  if (!first) return index.stops;
  const holders = [...new Set(first.begun.flatMap((piece) => holdersOfPiece(index, piece)))];
  return others.reduce((pool, { begun }) => pool.filter(({ words }) => holdsAny(words, begun)), holders);
}

function holdersOfPiece({ vocabulary }: SearchIndex, piece: string): StopEntry[] {
  const [word = "", ...following] = piece.trim().split(" ");
  const holdersOf = (known: string): StopEntry[] => vocabulary.get(known) ?? [];
  if (following.length > 0) return holdersOf(word).filter(({ words }) => words.includes(piece));
  if (piece.endsWith(" ")) return holdersOf(word);
  return [...vocabulary.keys()].filter((known) => known.startsWith(word)).flatMap(holdersOf);
}
