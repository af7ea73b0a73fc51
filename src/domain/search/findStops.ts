import { groupBy } from "../collections";
import { type LatLon, nearest } from "../geo";
import type { CatalogueStop } from "../network";
import { highlightLiteral, highlightPieces, type Segment } from "./highlight";
import { keywordsOf, stopCodeIn } from "./query";
import { LITERAL_RANKS, literalRank, WORD_RANKS, wordRank } from "./ranks";
import { entriesHolding, type SearchIndex, type StopEntry } from "./searchIndex";
import { holdsAny, type Term, termsFor } from "./terms";

/** A stop in a list: with `highlights` if it matches a query, or `metres` if it is listed for being near. */
export interface FoundStop {
  stop: CatalogueStop;
  highlights?: Record<"name" | "code" | "road", Segment[]>;
  metres?: number;
}

/** The best `count` stops for a cleaned query: those that hold it as typed, then those that hold its words. */
export function findStops(index: SearchIndex, query: string, origin: LatLon, count: number): FoundStop[] {
  const keywords = keywordsOf(query);
  const code = stopCodeIn(keywords);
  const holders = index.stops.filter(({ text, stop }) => text.includes(query) || stop.code === code);
  // One letter is in nearly every stop. Where enough names start with it, the rest need no ranking.
  const leaders = holders.filter(({ name, stop }) => name.startsWith(query) || stop.code === code);
  const literalGroups = groupBy(leaders.length < count ? holders : leaders, (entry) => literalRank(entry, query, code));
  const literal = best(literalGroups, LITERAL_RANKS, origin, count).map(({ stop }) => asTyped(stop, query, code));
  if (literal.length === count || keywords.length === 0) return literal;

  const terms = termsFor(keywords);
  const others = entriesHolding(index, terms).filter((entry) => !holders.includes(entry));
  const wordGroups = groupBy(others, (entry) => wordRank(entry, terms));
  const rest = best(wordGroups, WORD_RANKS, origin, count - literal.length).map((entry) => byWords(entry, terms));
  return [...literal, ...rest];
}

function asTyped(stop: CatalogueStop, query: string, namedCode: string | undefined): FoundStop {
  const code = highlightLiteral(stop.code, stop.code === namedCode ? namedCode : query);
  return {
    stop,
    highlights: { name: highlightLiteral(stop.name, query), code, road: highlightLiteral(stop.road, query) },
  };
}

function byWords({ stop, words }: StopEntry, terms: readonly Term[]): FoundStop {
  const pieces = terms.flatMap(({ whole, begun }) => (holdsAny(words, whole) ? whole : begun));
  const code = [{ text: stop.code, isMatch: false }];
  return {
    stop,
    highlights: { name: highlightPieces(stop.name, pieces), code, road: highlightPieces(stop.road, pieces) },
  };
}

/** In order of rank, and within a rank the nearer first. */
function best<Rank>(
  groups: ReadonlyMap<Rank, StopEntry[]>,
  ranks: readonly Rank[],
  origin: LatLon,
  count: number,
): StopEntry[] {
  const entries: StopEntry[] = [];
  for (const rank of ranks) {
    const room = count - entries.length;
    if (room > 0) entries.push(...nearest(groups.get(rank) ?? [], origin, room).map(({ place }) => place));
  }
  return entries;
}
