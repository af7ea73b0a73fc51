import type { Feed } from "../feed/feed";
import { TIMINGS_UNAVAILABLE } from "../feed/feedNotice";
import { joinParts } from "../text";
import { formatClock, HOUR, type Instant, singaporeWallClock } from "../time";

/** Past this, a time with no date could be taken for today's. */
const OLDEST_UNDATED = 12 * HOUR;

export interface WidgetStatus {
  text: string;
  /** For a narrow widget. */
  shortText: string;
  isWarning: boolean;
}

/** When a widget's timings were fetched, going by the oldest, and what is wrong with them. */
export function widgetStatus(feeds: readonly Feed<unknown>[], isRefreshing: boolean, now: Instant): WidgetStatus {
  const times = feeds.flatMap(({ answer }) => answer?.fetchedAt ?? []);
  const time = times.length > 0 ? formatFetchTime(Math.min(...times), now) : null;
  const isBusy = isRefreshing || feeds.some(({ status }) => status === "loading");
  const problem = isBusy ? null : problemWith(feeds);
  const lead = isBusy ? "Refreshing…" : problem;
  const text = joinParts([lead, time && `Updated ${time}`]);
  return { text, shortText: lead ? joinParts([time, lead]) : text, isWarning: problem !== null };
}

function problemWith(feeds: readonly Feed<unknown>[]): string | null {
  if (feeds.every(({ status }) => status === "live")) return null;
  if (feeds.every(({ status }) => status === "offline")) return "Offline";
  return feeds.some(({ answer }) => answer) ? "May be outdated" : TIMINGS_UNAVAILABLE;
}

/** "08:14", or "15/9 08:14". */
function formatFetchTime(fetchedAt: Instant, now: Instant): string {
  const day = singaporeWallClock(fetchedAt);
  const date = now - fetchedAt > OLDEST_UNDATED && `${day.getUTCDate()}/${day.getUTCMonth() + 1}`;
  return joinParts([date, formatClock(fetchedAt)], " ");
}
