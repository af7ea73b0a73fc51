import { groupBy } from "../collections";
import { type LatLon, nearest } from "../geo";
import type { CatalogueStop } from "../network";
import { highlightLiteral, highlightPieces, type Segment } from "./highlight";
import { keywordsOf, stopCodeIn } from "./query";
import { LITERAL_RANKS, literalRank, WORD_RANKS, wordRank } from "./ranks";
import type { StopEntry } from "./searchIndex";
import { entriesHolding, holdsAny, termsFor } from "./terms";

/** A stop in a list: with `highlights` if it matches a query, or `metres` if it is listed for being near. */
export interface FoundStop {
  stop: CatalogueStop;
  highlights?: Record<"name" | "code" | "road", Segment[]>;
  metres?: number;
}

/** The best `count` stops for a cleaned query: those that hold it as typed, then those that hold its words. */
export function findStops(entries: readonly StopEntry[], query: string, origin: LatLon, count: number): FoundStop[] {
  const keywords = keywordsOf(query);
  const code = stopCodeIn(keywords);
  const isLiteral = ({ text, stop }: StopEntry): boolean => text.includes(query) || stop.code === code;
  const literalGroups = groupBy(entries.filter(isLiteral), (entry) => literalRank(entry, query, code));
  const literal = best(literalGroups, LITERAL_RANKS, origin, count).map(({ stop }) => {
    const [name, road] = [highlightLiteral(stop.name, query), highlightLiteral(stop.road, query)];
    return { stop, highlights: { name, road, code: highlightLiteral(stop.code, stop.code === code ? code : query) } };
  });
  if (literal.length === count || keywords.length === 0) return literal;

  const terms = termsFor(keywords);
  const others = entriesHolding(entries, terms).filter((entry) => !isLiteral(entry));
  const wordGroups = groupBy(others, (entry) => wordRank(entry, terms));
  const byWords = best(wordGroups, WORD_RANKS, origin, count - literal.length).map(({ stop, words }) => {
    const pieces = terms.flatMap(({ whole, begun }) => (holdsAny(words, whole) ? whole : begun));
    const [name, road] = [highlightPieces(stop.name, pieces), highlightPieces(stop.road, pieces)];
    return { stop, highlights: { name, road, code: [{ text: stop.code, isMatch: false }] } };
  });
  return [...literal, ...byWords];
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
