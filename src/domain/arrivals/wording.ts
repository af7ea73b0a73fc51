import type { TimingDisplay } from "../settings";
import { countOf, joinParts } from "../text";
import { formatClock, type Instant } from "../time";
import type { Absence } from "./absence";
import type { Arrival, BusType, Load } from "./arrival";
import { type BoardRow, endsElsewhere } from "./board";
import { minutesUntil } from "./timing";

export const BUS_TYPE_WORDS: Record<BusType, { short: string; spoken: string }> = {
  single: { short: "Single", spoken: "single deck" },
  double: { short: "Double", spoken: "double deck" },
  bendy: { short: "Bendy", spoken: "bendy bus" },
};

export const LOAD_WORDS: Record<Load, { short: string; spoken: string }> = {
  seats: { short: "Seats", spoken: "seats available" },
  standing: { short: "Standing", spoken: "standing room" },
  limited: { short: "Limited", spoken: "limited standing room" },
};

/** Gives nothing for an unknown stop, or before the bus data has opened. */
export type StopNamer = (stopCode: string) => string | undefined;

export interface WordingContext {
  now: Instant;
  display: TimingDisplay;
  nameOf: StopNamer;
}

export function nameVisit(visit: number): string {
  return `${["1st", "2nd", "3rd"][visit - 1] ?? `${visit}th`} visit`;
}

export function speakService(serviceNo: string, destination: string | undefined): string {
  return joinParts([`Service ${serviceNo}`, destination], " to ");
}

export function speakAbsence({ title, detail }: Absence): string {
  return joinParts([title, detail], ", ");
}

/** "4 minutes, double deck, seats available". */
export function speakArrival(bus: Arrival, { now, display }: Pick<WordingContext, "now" | "display">): string {
  const minutes = minutesUntil(bus, now);
  const countdown = minutes <= 0 ? "arriving" : countOf(minutes, "minute");
  return joinParts(
    [
      display.timeFormat === "clock" ? formatClock(bus.estimatedAt) : countdown,
      bus.isScheduled ? "scheduled" : display.showBusType && bus.busType && BUS_TYPE_WORDS[bus.busType].spoken,
      display.showCrowd && bus.load && LOAD_WORDS[bus.load].spoken,
      !bus.hasWheelchairAccess && "no wheelchair access",
    ],
    ", ",
  );
}

export function hasSeveralVisits(row: BoardRow): boolean {
  return row.calls.length > 1 || row.arrivals.some((bus) => bus.visit > 1);
}

/** Where a bus stops short of its row's destination, or runs past it. */
export function otherEndOf(bus: Arrival, row: BoardRow, nameOf: StopNamer): string | null {
  return endsElsewhere(bus, row) ? (nameOf(bus.destinationCode) ?? `stop ${bus.destinationCode}`) : null;
}

/** "4 minutes, double deck, seats available; then 13 minutes, scheduled". */
export function speakArrivals(buses: readonly Arrival[], row: BoardRow, context: WordingContext): string {
  const phrases = buses.map((bus) => {
    const otherEnd = otherEndOf(bus, row, context.nameOf);
    return joinParts(
      [speakArrival(bus, context), hasSeveralVisits(row) && nameVisit(bus.visit), otherEnd && `ends at ${otherEnd}`],
      ", ",
    );
  });
  return phrases.join("; then ");
}
