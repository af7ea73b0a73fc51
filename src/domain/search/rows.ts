import type { FoundService } from "./findServices";
import type { FoundStop } from "./findStops";
import type { SearchResults } from "./search";

export type ResultRow = { title: string } | FoundService | FoundStop;

/** Services lead, unless only their last letters match: a rider who has typed "a" wants Ang Mo Kio, not 3A. */
export function resultRows({ kind, query, services, stops }: SearchResults): ResultRow[] {
  const serviceRows = titled("Services", services);
  const stopRows = titled(kind === "nearby" ? "Nearby stops" : "Stops", stops);
  const doServicesLead = /\d/.test(query) || services[0]?.highlights[0]?.isMatch;
  return doServicesLead ? [...serviceRows, ...stopRows] : [...stopRows, ...serviceRows];
}

function titled(title: string, rows: readonly ResultRow[]): ResultRow[] {
  return rows.length > 0 ? [{ title }, ...rows] : [];
}
