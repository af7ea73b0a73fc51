import type { CatalogueService } from "../network";
import { highlightLiteral, type Segment } from "./highlight";
import { keywordsOf } from "./query";
import type { SearchIndex } from "./searchIndex";

export interface FoundService {
  service: CatalogueService;
  highlights: Segment[];
}

/** The best `count` services for a cleaned query: the exact number, those that start with it, those that hold it. */
export function findServices(entries: SearchIndex["services"], query: string, count: number): FoundService[] {
  const sought = keywordsOf(query).join("");
  if (sought === "") return [];

  const matches = entries.filter(({ number }) => number.includes(sought));
  return [
    ...matches.filter(({ number }) => number === sought),
    ...matches.filter(({ number }) => number !== sought && number.startsWith(sought)),
    ...matches.filter(({ number }) => !number.startsWith(sought)),
  ]
    .slice(0, count)
    .map(({ service }) => ({ service, highlights: highlightLiteral(service.serviceNo, sought) }));
}
