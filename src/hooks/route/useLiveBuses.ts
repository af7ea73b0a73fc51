import { useMemo } from "react";
import type { Arrival } from "@/domain/arrivals/arrival";
import type { Feed } from "@/domain/feed/feed";
import type { Bounds } from "@/domain/geo";
import { type RouteBus, viewFrom } from "@/domain/route/approach";
import type { Focus } from "@/domain/route/focus";
import { hasMoreBuses, hopsWithin } from "@/domain/route/scouting";
import { busesWarning } from "@/domain/route/wording";
import { MINUTE } from "@/domain/time";
import { useNow } from "../useClock";
import { useSurvey } from "./useSurvey";

/** Fixes this old, held through a spell in the background, no longer pass for live. */
const OLDEST_LIVE_FIX = 2 * MINUTE;

export interface LiveBuses {
  /** Holds the buses nearing the focus stop. */
  feed: Feed<Arrival[]>;
  /** Nearest the route's start first. */
  buses: RouteBus[];
  /** Why the buses are not live; null while they are. */
  warning: string | null;
  hasMore: boolean;
}

export function useLiveBuses(focus: Focus, bounds: Bounds | null, isWanted: boolean): LiveBuses {
  const hops = useMemo(() => (bounds ? hopsWithin(focus.track, bounds) : []), [bounds, focus.track]);
  const { feed, survey } = useSurvey(focus, hops, isWanted);
  const warning = busesWarning(feed, survey.reports.length > 0 ? survey.updatedAt : null);
  const isHidden = useNow() - survey.updatedAt > OLDEST_LIVE_FIX && warning === null;
  const buses = useMemo(() => (isHidden ? [] : viewFrom(focus, survey.buses)), [focus, isHidden, survey.buses]);
  const hasMore = hasMoreBuses(survey, hops);
  return useMemo(() => ({ feed, buses, warning, hasMore }), [buses, feed, hasMore, warning]);
}
