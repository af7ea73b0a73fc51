import type { Arrival } from "../arrivals/arrival";
import type { Feed } from "../feed/feed";
import type { Instant } from "../time";
import { stopsToAsk, type WidgetBrief, type WidgetKind, type WidgetStop } from "./brief";
import { NO_FAVOURITES, NO_STOP_CHOSEN, STOP_REMOVED, type WidgetMessage } from "./messages";
import { type FavouriteRow, favouriteRow, type RowFacts, type ServiceRow, serviceRows } from "./rows";
import { type WidgetStatus, widgetStatus } from "./status";

export interface GlanceContent {
  kind: "glance";
  title: string;
  status: WidgetStatus;
  rows: FavouriteRow[];
}

export interface StopContent {
  kind: "stop";
  title: string;
  stopCode: string;
  status: WidgetStatus;
  rows: ServiceRow[];
}

/** All that a widget shows and says at one moment, whatever its size. */
export type WidgetContent = GlanceContent | StopContent | WidgetMessage;

/** By stop code. */
export type WidgetFeeds = Partial<Record<string, Feed<Arrival[]>>>;

export interface WidgetFacts {
  brief: WidgetBrief;
  feeds: WidgetFeeds;
  isRefreshing: boolean;
  now: Instant;
}

/** For a rider with Pro. Anyone else is shown `REQUIRES_PRO`. */
export function widgetContent(kind: WidgetKind, { brief, feeds, isRefreshing, now }: WidgetFacts): WidgetContent {
  const feedAt = (stopCode: string): Feed<Arrival[]> => feeds[stopCode] ?? { status: "loading", answer: null };
  const factsAt = (stop: WidgetStop): RowFacts => ({ stop, feed: feedAt(stop.code), brief, now });
  const status = widgetStatus(stopsToAsk(kind, brief).map(feedAt), isRefreshing, now);

  if (kind === "glance") {
    const rows = brief.favourites.map(({ favourite, stop }) => favouriteRow(favourite, factsAt(stop)));
    return rows.length > 0 ? { kind, title: "Glance", status, rows } : NO_FAVOURITES;
  }
  const { stop } = brief;
  if (!stop) return NO_STOP_CHOSEN;
  if (stop.isRemoved) return STOP_REMOVED;
  return { kind, title: stop.name, stopCode: stop.code, status, rows: serviceRows(factsAt(stop)) };
}
