import { groupBy } from "../collections";
import { type LatLon, nearest } from "../geo";
import type { CatalogueStop } from "../network";
import { highlightLiteral, highlightPieces, type Segment } from "./highlight";
import { keywordsOf, stopCodeIn } from "./query";
import { LITERAL_RANKS, literalRank, WORD_RANKS, wordRank } from "./ranks";
import { entriesHolding, type SearchIndex, type StopEntry } from "./searchIndex";
import { holdsAny, type Term, termsFor } from "./terms";

type StopHighlights = Record<"name" | "code" | "road", Segment[]>;

/** A stop in a list: with `getHighlights` if it matches a query, or `metres` if it is listed for being near. */
export interface FoundStop {
  stop: CatalogueStop;
  /** Computed on demand, because a keystroke renders only the first few results. */
  getHighlights?: () => StopHighlights;
  metres?: number;
}

/** The best `count` stops for a cleaned query: those that hold it as typed, then those that hold its words. */
export function findStops(index: SearchIndex, query: string, origin: LatLon, count: number): FoundStop[] {
  const keywords = keywordsOf(query);
  const code = stopCodeIn(keywords);
  const substringMatches = findSubstringMatches(index, query, code);
  // A single letter matches nearly every stop. If `count` names start with it, the other matches need no ranking.
  const prefixMatches = substringMatches.filter(({ name, stop }) => name.startsWith(query) || stop.code === code);
  const candidates = prefixMatches.length < count ? substringMatches : prefixMatches;
  const literalGroups = groupBy(candidates, (entry) => literalRank(entry, query, code));
  const literalResults = best(literalGroups, LITERAL_RANKS, origin, count).map(({ stop }) => ({
    stop,
    getHighlights: () => highlightSubstring(stop, query, code),
  }));
  if (literalResults.length === count || keywords.length === 0) return literalResults;

  const terms = termsFor(keywords);
  const listedEntries = new Set(substringMatches);
  const wordMatches = entriesHolding(index, terms).filter((entry) => !listedEntries.has(entry));
  const wordGroups = groupBy(wordMatches, (entry) => wordRank(entry, terms));
  const wordResults = best(wordGroups, WORD_RANKS, origin, count - literalResults.length).map((entry) => ({
    stop: entry.stop,
    getHighlights: () => highlightTerms(entry, terms),
  }));
  return [...literalResults, ...wordResults];
}

/** The entries that contain `query`, and the entry whose stop code is `code`. */
function findSubstringMatches(index: SearchIndex, query: string, code: string | undefined): StopEntry[] {
  const matches = index.findStopsBySubstring(query);
  if (code === undefined) return matches;
  return [...new Set([...matches, ...index.findStopsBySubstring(code).filter(({ stop }) => stop.code === code)])];
}

function highlightSubstring(stop: CatalogueStop, query: string, queriedCode: string | undefined): StopHighlights {
  return {
    name: highlightLiteral(stop.name, query),
    code: highlightLiteral(stop.code, stop.code === queriedCode ? queriedCode : query),
    road: highlightLiteral(stop.road, query),
  };
}

function highlightTerms({ stop, words }: StopEntry, terms: readonly Term[]): StopHighlights {
  const substrings = terms.flatMap(({ whole, begun }) => (holdsAny(words, whole) ? whole : begun));
  return {
    name: highlightPieces(stop.name, substrings),
    code: [{ text: stop.code, isMatch: false }],
    road: highlightPieces(stop.road, substrings),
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
