import type { Feed } from "../feed/feed";
import { timingsNotice } from "../feed/feedNotice";
import type { StopCall } from "../network";
import { joinParts } from "../text";
import type { Instant } from "../time";
import { type Absence, absenceAt, ENDS_HERE } from "./absence";
import type { Arrival } from "./arrival";
import type { BoardRow } from "./board";
import { ARRIVALS_SHOWN, nextArrivals } from "./timing";
import { otherEndOf, speakAbsence, speakArrivals, speakService, type StopNamer, type WordingContext } from "./wording";

/** All that a row of timings shows and says at one moment. */
export interface RowContent {
  destination: string;
  buses: Arrival[];
  /** Null where there are buses, or where nothing is known either way. */
  absence: Absence | null;
  /** Explains the buses that end somewhere other than `destination`. */
  footnote: string | null;
  spokenLabel: string;
}

export function rowContent(row: BoardRow, feed: Feed<unknown>, context: WordingContext): RowContent {
  const { now, nameOf } = context;
  const buses = nextArrivals(row.arrivals, now).slice(0, ARRIVALS_SHOWN);
  const absence = row.endsHere ? ENDS_HERE : knownAbsence(buses, row.calls, feed, now);
  const otherEnds = joinParts([...new Set(buses.map((bus) => otherEndOf(bus, row, nameOf)))], ", ");
  const service = speakService(row.serviceNo, row.endsHere ? undefined : nameOf(row.destinationCode));
  const timings = absence ? speakAbsence(absence) : speakArrivals(buses, row, context);
  return {
    destination: destinationOf(row, nameOf),
    buses,
    absence,
    footnote: otherEnds ? `* Ends at ${otherEnds}` : null,
    spokenLabel: `${service}: ${joinParts([timings, speakFeed(feed)], ". ")}`,
  };
}

/** "No estimate" reports an answer from LTA, so it needs a live one. The timetable holds either way. */
export function knownAbsence(
  buses: readonly Arrival[],
  calls: readonly StopCall[],
  feed: Feed<unknown>,
  now: Instant,
): Absence | null {
  if (buses.length > 0 || feed.status === "loading") return null;
  const absence = absenceAt(calls, now);
  return feed.status === "live" || absence.title === "Not in operation" ? absence : null;
}

export function speakFeed(feed: Feed<unknown>): string | undefined {
  return feed.status === "loading" ? "Loading timings" : timingsNotice(feed)?.title;
}

export function destinationOf(row: BoardRow, nameOf: StopNamer): string {
  if (row.endsHere) return joinParts(["From", nameOf(row.originCode) ?? row.originCode], " ");
  return row.loopVia ? `Loop via ${row.loopVia}` : (nameOf(row.destinationCode) ?? "");
}
