import type { Absence } from "../arrivals/absence";
import type { Arrival } from "../arrivals/arrival";
import { type BoardRow, buildBoard } from "../arrivals/board";
import { rowContent } from "../arrivals/rowContent";
import { nextArrivals } from "../arrivals/timing";
import type { WordingContext } from "../arrivals/wording";
import { cardContent, speakPlace } from "../favourites/cardContent";
import type { Favourite } from "../favourites/favourite";
import { getFavouriteArrivals } from "../favourites/firstBuses";
import type { Feed } from "../feed/feed";
import type { Service } from "../network";
import { isSameService } from "../serviceNumber";
import { formatClock, type Instant } from "../time";
import type { WidgetBrief, WidgetStop } from "./brief";
import { STOP_REMOVED } from "./messages";

/** A widget may sit unrefreshed for half an hour, so a bus has a clock time and never a countdown. */
export interface WidgetBus extends Pick<Arrival, "serviceNo" | "operator" | "busType" | "load" | "isScheduled"> {
  clock: string;
}

interface WidgetRow {
  buses: WidgetBus[];
  /** Stands in where there are no buses. Null where nothing is known. */
  note: string | null;
  isStale: boolean;
  spokenLabel: string;
}

export interface FavouriteRow extends WidgetRow, Pick<Favourite, "label" | "stopCode" | "stopName"> {}

export interface ServiceRow extends WidgetRow, Pick<Service, "serviceNo" | "operator"> {
  destination: string;
  /** The service has another row, so its number alone does not say which way this one goes. */
  callsBothWays: boolean;
}

export interface RowFacts {
  stop: WidgetStop;
  feed: Feed<Arrival[]>;
  brief: WidgetBrief;
  now: Instant;
}

export function favouriteRow(favourite: Favourite, facts: RowFacts): FavouriteRow {
  const { stop, feed, brief, now } = facts;
  const place = { label: favourite.label, stopCode: stop.code, stopName: stop.name, isStale: feed.status !== "live" };
  if (stop.isRemoved) {
    const note = STOP_REMOVED.title;
    return { ...place, buses: [], note, spokenLabel: `${speakPlace(favourite, null)}. ${note}` };
  }
  const arrivals = nextArrivals(getFavouriteArrivals(favourite, feed.answer?.value ?? []), now).slice(0, 1);
  const card = cardContent({ favourite, feed, arrivals, calls: stop.calls, metres: null }, wordingFor(facts));
  const buses = card.buses.map((bus) => widgetBus(bus, brief));
  return { ...place, buses, note: noteFor(card.absence), spokenLabel: card.spokenLabel };
}

/** In number order, but with the services that have no bus coming last, as they are the first to be left out. */
export function serviceRows(facts: RowFacts): ServiceRow[] {
  const { stop, feed, brief } = facts;
  const board = buildBoard(stop.calls, feed.answer?.value ?? []);
  const rows = board.map((row): ServiceRow => {
    const { destination, buses, absence, spokenLabel } = rowContent(row, feed, wordingFor(facts));
    return {
      serviceNo: row.serviceNo,
      operator: row.operator,
      destination: row.endsHere ? "" : destination,
      callsBothWays: callsBothWays(row, board),
      buses: buses.map((bus) => widgetBus(bus, brief)),
      note: noteFor(absence),
      isStale: feed.status !== "live",
      spokenLabel,
    };
  });
  return [...rows.filter(({ buses }) => buses.length > 0), ...rows.filter(({ buses }) => buses.length === 0)];
}

export function callsBothWays(row: BoardRow, board: readonly BoardRow[]): boolean {
  return board.some((other) => other !== row && isSameService(other.serviceNo, row.serviceNo));
}

export function destinationName({ calls }: WidgetStop, destinationCode: string): string | undefined {
  return calls.find((call) => call.destinationCode === destinationCode)?.destinationName;
}

function wordingFor({ stop, brief: { showBusType, showCrowd }, now }: RowFacts): WordingContext {
  return {
    now,
    display: { showBusType, showCrowd, timeFormat: "clock" },
    nameOf: (stopCode) => destinationName(stop, stopCode),
  };
}

function widgetBus(bus: Arrival, { showBusType, showCrowd }: WidgetBrief): WidgetBus {
  const { serviceNo, operator, isScheduled } = bus;
  return {
    serviceNo,
    operator,
    isScheduled,
    clock: formatClock(bus.estimatedAt),
    busType: showBusType && !isScheduled ? bus.busType : null,
    load: showCrowd ? bus.load : null,
  };
}

/** There is room for one short line, and "From 05:30" says more than "Not in operation". */
function noteFor(absence: Absence | null): string | null {
  return absence && (absence.detail?.replace("First bus", "From") ?? absence.title);
}
