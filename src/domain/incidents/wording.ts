import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { Feed } from "../feed/feed";
import { describeLastUpdate, type FeedNotice } from "../feed/feedNotice";
import { FAILURE_MESSAGES } from "../feed/fetchFailure";
import { formatClock, type Instant, MINUTE } from "../time";
import type { Incident, IncidentType } from "./incident";

export const INCIDENT_NAMES: Record<IncidentType, string> = {
  accident: "Accident",
  roadworks: "Roadworks",
  breakdown: "Breakdown",
  other: "Other incident",
};

export function describeIncident({ type, message }: Incident): string {
  return `${INCIDENT_NAMES[type]}: ${message}`;
}

export function describeStartTime({ startTime }: Incident, now: Instant): string {
  if (startTime === null) return "Start time not reported";
  const age = formatDistanceStrict(startTime, now, { roundingMethod: "floor" });
  return `Since ${formatClock(startTime)} · ${now - startTime < MINUTE ? "just now" : `${age} ago`}`;
}

/** What a rider must be told about incidents that are not live. */
export function incidentsNotice(feed: Feed<unknown>): FeedNotice | null {
  const lastUpdate = describeLastUpdate(feed.answer);
  switch (feed.status) {
    case "offline":
      return { title: "Offline", detail: "No live timings or incidents", lastUpdate };
    case "outdated":
      return { title: "Incidents may be outdated", detail: FAILURE_MESSAGES[feed.reason], lastUpdate };
    case "unavailable":
      return { title: "Incidents unavailable", detail: FAILURE_MESSAGES[feed.reason], lastUpdate };
    case "loading":
    case "live":
      return null;
  }
}
