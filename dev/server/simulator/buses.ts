import type { LatLon } from "@/domain/geo";
import type { Instant } from "@/domain/time";
import { itemAt } from "../../sample/lists";
import type { WireBus } from "../wire";
import { metresAfter, positionAt, type Course } from "./course";
import type { Trip } from "./trips";

/** Where a bus truly is, whatever the feed says. */
export interface SimulatedBus {
  id: string;
  position: LatLon;
  /** Along the route's shape. */
  metres: number;
  /** An untracked bus is reported as scheduled, with no position. */
  isTracked: boolean;
  load: WireBus["Load"];
}

const FULLNESS_AT_ENDS = 0.6;
const STANDING_FROM = 0.5;
const LIMITED_FROM = 0.8;

/** The bus on a trip that has set out. */
export function busOn(course: Course, trip: Trip, now: Instant): SimulatedBus {
  const elapsed = (now - trip.departs) / trip.pace;
  const metres = metresAfter(course, elapsed);
  return {
    id: trip.id,
    position: positionAt(course, metres),
    metres,
    isTracked: trip.isTracked,
    load: loadOf(trip, elapsed / itemAt(course.calls, -1).leaves),
  };
}

/** A bus fills towards the middle of its route and empties after it. */
function loadOf(trip: Trip, progress: number): WireBus["Load"] {
  const fullness = trip.popularity * (FULLNESS_AT_ENDS + (1 - FULLNESS_AT_ENDS) * Math.sin(Math.PI * progress));
  if (fullness >= LIMITED_FROM) return "LSD";
  return fullness >= STANDING_FROM ? "SDA" : "SEA";
}
