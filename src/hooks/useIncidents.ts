import { useMemo } from "react";
import type { Feed } from "@/domain/feed/feed";
import { currentIncidents, type Incident } from "@/domain/incidents/incident";
import { MINUTE } from "@/domain/time";
import { useNow } from "./useClock";
import { usePolledFeed } from "./usePolling";
import { useServices } from "./useServices";
import { useSetting } from "./useSettings";

const REFRESH_INTERVAL = 2 * MINUTE;

/** The incidents to put on a map. While the rider has them switched off there are none, and nothing is asked. */
export function useIncidents(): { incidents: Incident[]; feed: Feed<Incident[]> } {
  const source = useServices().incidents;
  const [isShown] = useSetting("showIncidents");
  const now = useNow();
  const feed = usePolledFeed(
    { key: "incidents", interval: REFRESH_INTERVAL, fetch: () => source.getIncidents() },
    isShown,
  );
  const reported = isShown ? feed.answer?.value : undefined;
  return { incidents: useMemo(() => currentIncidents(reported ?? [], now), [now, reported]), feed };
}
