import { formatClock } from "../time";
import type { Answer, Feed } from "./feed";
import { FAILURE_MESSAGES } from "./fetchFailure";

export const TIMINGS_UNAVAILABLE = "Live timings unavailable";

export interface FeedNotice {
  title: string;
  detail: string;
  lastUpdate: string | null;
}

export function describeLastUpdate(answer: Answer<unknown> | null): string | null {
  return answer && `Last updated ${formatClock(answer.fetchedAt)}`;
}

/** What a rider must be told about timings that are not live. */
export function timingsNotice(feed: Feed<unknown>): FeedNotice | null {
  const lastUpdate = describeLastUpdate(feed.answer);
  switch (feed.status) {
    case "offline":
      return { title: "Offline", detail: TIMINGS_UNAVAILABLE, lastUpdate };
    case "outdated":
      return { title: "Timings may be outdated", detail: FAILURE_MESSAGES[feed.reason], lastUpdate };
    case "unavailable":
      return { title: TIMINGS_UNAVAILABLE, detail: FAILURE_MESSAGES[feed.reason], lastUpdate };
    case "loading":
    case "live":
      return null;
  }
}
