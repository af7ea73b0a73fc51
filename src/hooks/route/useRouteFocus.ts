import { useCallback, useMemo, useState } from "react";
import type { Catalogue } from "@/domain/network";
import { type Focus, type Opening, openingFocus } from "@/domain/route/focus";
import type { Track } from "@/domain/route/track";
import { useSortOrigin } from "../useLocation";

interface RouteFocus {
  /** Where the route opened. Its stop is the one whose services are cycled through. */
  opening: Focus | undefined;
  focus: Focus | undefined;
  moveFocus: (focus: Focus) => void;
}

/** The focus goes back to the opening stop with each new `request`, and when the bus data changes. */
export function useRouteFocus(
  tracks: readonly Track[] | undefined,
  catalogue: Catalogue | undefined,
  request: Omit<Opening, "near">,
): RouteFocus {
  // As it was on opening, so that the focus does not follow a rider who is on the move.
  const [riderPosition] = useState(useSortOrigin());
  const opening = useMemo(() => {
    const near = catalogue?.stopsByCode.get(request.stopCode ?? "") ?? riderPosition;
    return tracks && openingFocus(tracks, { ...request, near });
  }, [catalogue, request, riderPosition, tracks]);

  const [move, setMove] = useState<{ from: Focus | undefined; to: Focus }>();
  const moveFocus = useCallback((to: Focus) => setMove({ from: opening, to }), [opening]);
  return { opening, focus: move && move.from === opening ? move.to : opening, moveFocus };
}
