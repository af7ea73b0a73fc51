import { useEffect, useMemo } from "react";
import { memoiseWeakly } from "@/domain/map/memoiseWeakly";
import { cleanQuery } from "@/domain/search/query";
import { nearbyResults, search, type SearchResults } from "@/domain/search/search";
import { buildSearchIndex } from "@/domain/search/searchIndex";
import { useRequiredCatalogue } from "./useBusData";
import { useIsScreenVisible } from "./useDevice";
import { useAppSelector } from "./useStore";

/** In milliseconds: after the screen has been painted, and before a finger has found the first key. */
const INDEXING_DELAY = 50;

const indexOf = memoiseWeakly(buildSearchIndex);

/** What matches the typed text or, with none, what is nearest the map's centre. Undefined until the database opens. */
export function useSearch(typed: string, scope: "everything" | "stops"): SearchResults | undefined {
  const catalogue = useRequiredCatalogue();
  const query = cleanQuery(typed);
  const isVisible = useIsScreenVisible();
  // A hidden list ignores the map, or it would be drawn again on every pan.
  const origin = useAppSelector(
    ({ map }) => (query === "" ? map.centre : map.searchOrigin),
    (before, after) => !isVisible || before === after,
  );

  useEffect(() => {
    const timer = setTimeout(() => catalogue && indexOf(catalogue), INDEXING_DELAY);
    return () => clearTimeout(timer);
  }, [catalogue]);

  return useMemo(() => {
    if (!catalogue) return undefined;
    if (query === "") return nearbyResults(catalogue.stops, origin);
    const index = indexOf(catalogue);
    return search(scope === "stops" ? { ...index, services: [] } : index, query, origin);
  }, [catalogue, origin, query, scope]);
}
