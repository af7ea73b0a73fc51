import type { Absence } from "../arrivals/absence";
import type { Arrival } from "../arrivals/arrival";
import { knownAbsence, speakFeed } from "../arrivals/rowContent";
import { ARRIVALS_SHOWN, nextArrivals } from "../arrivals/timing";
import { nameVisit, speakAbsence, speakArrival, speakService, type WordingContext } from "../arrivals/wording";
import type { Feed } from "../feed/feed";
import { formatDistance } from "../geo";
import type { Catalogue, StopCall } from "../network";
import { isSameService } from "../serviceNumber";
import { countOf, joinParts } from "../text";
import { isChosenRoute } from "./draft";
import type { Favourite } from "./favourite";
import { type LeaveAdvice, leaveAdvice } from "./firstBuses";

export interface CardFacts {
  favourite: Favourite;
  feed: Feed<unknown>;
  /** The favourite's own buses. */
  arrivals: readonly Arrival[];
  /** Every call at its stop; none until the bus data has opened. */
  calls: readonly StopCall[];
  metres: number | null;
}

/** All that a Glance card shows and says at one moment. */
export interface CardContent {
  buses: Arrival[];
  /** Set where the first bus's route passes the stop more than once. */
  firstBusVisit: string | null;
  absence: Absence | null;
  leave: string | null;
  lostServices: string | null;
  spokenLabel: string;
}

export function cardContent(facts: CardFacts, context: WordingContext): CardContent {
  const { favourite, feed, metres } = facts;
  const calls = facts.calls.filter((call) => !call.isLast && isChosenRoute(favourite, call));
  const coming = nextArrivals(facts.arrivals, context.now);
  const buses = coming.slice(0, ARRIVALS_SHOWN);
  const absence = knownAbsence(buses, calls, feed, context.now);
  const advice = feed.status === "live" && metres !== null ? leaveAdvice(coming, metres, context.now) : null;
  const lostServices = facts.calls.length > 0 ? describeLostServices(favourite, [...calls, ...coming]) : null;
  const timings = absence ? speakAbsence(absence) : speakBuses(buses, calls, context);
  return {
    buses,
    firstBusVisit: buses[0] ? visitOf(buses[0], calls) : null,
    absence,
    leave: advice && (advice.minutes === 0 ? "Leave now" : `Leave in ${advice.minutes} min`),
    lostServices,
    spokenLabel: joinParts(
      [speakPlace(favourite, metres), timings, speakFeed(feed), advice && speakAdvice(advice), lostServices],
      ". ",
    ),
  };
}

/** With no bus data at all, nothing can be said to have been removed from it. */
export function isStopRemoved(stopCode: string, catalogue: Catalogue | undefined): boolean {
  return catalogue !== undefined && catalogue.stops.length > 0 && !catalogue.stopsByCode.has(stopCode);
}

export function speakPlace(favourite: Favourite, metres: number | null): string {
  const { label, stopName, stopCode } = favourite;
  return joinParts([label, stopName, `stop ${stopCode}`, metres !== null && `${formatDistance(metres)} away`], ", ");
}

function describeLostServices(favourite: Favourite, running: readonly { serviceNo: string }[]): string | null {
  const lost = favourite.serviceNos.filter(
    (chosen) => !running.some(({ serviceNo }) => isSameService(serviceNo, chosen)),
  );
  if (lost.length === 0) return null;
  return lost.length === 1
    ? `Service ${lost[0]} no longer stops here`
    : `Services ${lost.join(", ")} no longer stop here`;
}

function visitOf(bus: Arrival, calls: readonly StopCall[]): string | null {
  const passes = calls.filter(
    (call) => isSameService(call.serviceNo, bus.serviceNo) && call.destinationCode === bus.destinationCode,
  );
  return passes.length > 1 || bus.visit > 1 ? nameVisit(bus.visit) : null;
}

function speakBuses(buses: readonly Arrival[], calls: readonly StopCall[], context: WordingContext): string {
  const headings = buses.map((bus) => speakService(bus.serviceNo, context.nameOf(bus.destinationCode)));
  const phrases = buses.map((bus, index) => {
    const timing = joinParts([speakArrival(bus, context), visitOf(bus, calls)], ", ");
    return headings[index] === headings[index - 1] ? timing : `${headings[index]}: ${timing}`;
  });
  return phrases.join("; then ");
}

function speakAdvice({ bus, minutes }: LeaveAdvice): string {
  return `Leave ${minutes === 0 ? "now" : `in ${countOf(minutes, "minute")}`} for the ${bus.serviceNo}`;
}
