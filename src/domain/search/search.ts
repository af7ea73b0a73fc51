import { type LatLon, nearest } from "../geo";
import type { CatalogueStop } from "../network";
import { findServices, type FoundService } from "./findServices";
import { findStops, type FoundStop } from "./findStops";
import { keywordsOf, MAX_QUERY_LENGTH } from "./query";
import type { SearchIndex } from "./searchIndex";
import { correctTypo } from "./typos";

export const MAX_RESULTS = 50;
const MAX_NEARBY = 20;

export interface SearchResults {
  kind: "nearby" | "matches" | "corrected" | "none" | "tooLong";
  /** What was looked for: the cleaned query, with its typo put right if it was "corrected". */
  query: string;
  services: FoundService[];
  stops: FoundStop[];
}

/** What an empty field lists. */
export function nearbyResults(stops: readonly CatalogueStop[], centre: LatLon): SearchResults {
  const found = nearest(stops, centre, MAX_NEARBY).map(({ place, metres }) => ({ stop: place, metres }));
  return { kind: "nearby", query: "", services: [], stops: found };
}

/** Takes a query from `cleanQuery` that is not empty. Among equal matches, the nearer to `origin` comes first. */
export function search(index: SearchIndex, query: string, origin: LatLon): SearchResults {
  if (query.length > MAX_QUERY_LENGTH) return { kind: "tooLong", query, services: [], stops: [] };

  const matches = matchesFor(index, query, origin);
  if (matches.services.length + matches.stops.length > 0) return { kind: "matches", ...matches };

  const meant = correctTypo(index, keywordsOf(query));
  return meant ? { kind: "corrected", ...matchesFor(index, meant.join(" "), origin) } : { kind: "none", ...matches };
}

/** Each group is sure of half the list, and takes whatever the other leaves. */
function matchesFor(index: SearchIndex, query: string, origin: LatLon): Omit<SearchResults, "kind"> {
  const stops = findStops(index, query, origin, MAX_RESULTS);
  const services = findServices(index.services, query, Math.max(MAX_RESULTS / 2, MAX_RESULTS - stops.length));
  return { query, services, stops: stops.slice(0, MAX_RESULTS - services.length) };
}
