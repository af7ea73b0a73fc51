import type { Arrival } from "../arrivals/arrival";
import { nextArrivals, timingOf } from "../arrivals/timing";
import { BUS_TYPE_WORDS, LOAD_WORDS, speakArrival, type StopNamer, type WordingContext } from "../arrivals/wording";
import type { Feed } from "../feed/feed";
import { joinParts } from "../text";
import { formatClock, type Instant } from "../time";
import { describeDistance, type RouteBus } from "./approach";
import type { Focus } from "./focus";
import { callReached, type Track, type TrackCall } from "./track";

export const MORE_BUSES = "More buses are running further from this stop";

export function describeDirection({ route, last }: Track): string {
  return route.loopVia === null ? `To ${last.stop.name}` : `Loop via ${route.loopVia}`;
}

export function openingCaveat({ track, call }: Focus, askedFor: string | undefined, nameOf: StopNamer): string | null {
  if (askedFor === undefined || askedFor === call.stop.code) return null;
  return `Service ${track.service.serviceNo} doesn’t call at ${nameOf(askedFor) ?? `stop ${askedFor}`}`;
}

/** "Stop 27 of 75". */
export function describePlace(track: Track, call: TrackCall): string {
  return `Stop ${call.sequence} of ${track.last.sequence}`;
}

export function speakCall(track: Track, call: TrackCall): string {
  return `${call.stop.name}, ${describePlace(track, call).toLowerCase()}`;
}

/** What is shown beside a bus, as far as the rider's settings allow. */
export interface BusTagContent extends Pick<Arrival, "busType" | "load"> {
  /** "4 min", "~25 min" or "08:18". Null for a bus that is not coming, or whose time has run out. */
  timing: string | null;
}

export function busTag({ arrival, timing }: RouteBus, { now, display }: WordingContext): BusTagContent {
  const isComing = timing !== "none" && nextArrivals([arrival], now).length > 0;
  const { figure, unit } = timingOf(arrival, now, display.timeFormat);
  return {
    timing: isComing ? joinParts([timing === "reckoned" && "~", figure, unit && ` ${unit}`], "") : null,
    busType: display.showBusType ? arrival.busType : null,
    load: display.showCrowd ? arrival.load : null,
  };
}

/** "Bus 2 stops away: 4 minutes, double deck, seats available". */
export function speakBus(focus: Focus, bus: RouteBus, context: WordingContext): string {
  const { timing, busType, load } = busTag(bus, context);
  if (timing === null) {
    const place = `Bus near ${callReached(focus.track, bus.metres).stop.name}`;
    return joinParts([place, busType && BUS_TYPE_WORDS[busType].spoken, load && LOAD_WORDS[load].spoken], ", ");
  }
  const hedge = bus.timing === "reckoned" ? "roughly " : "";
  return `Bus ${describeDistance(focus, bus).toLowerCase()}: ${hedge}${speakArrival(bus.arrival, context)}`;
}

/** What a rider must be told about bus positions that are not live. */
export function busesWarning({ status }: Feed<unknown>, updatedAt: Instant | null): string | null {
  if (status === "live" || status === "loading") return null;
  if (updatedAt === null) return joinParts([status === "offline" && "Offline", "No live buses"]);
  return joinParts([status === "offline" ? "Offline" : "May be outdated", `Buses as of ${formatClock(updatedAt)}`]);
}
