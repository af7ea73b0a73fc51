import { MINUTE, singaporeWallClock, type Instant } from "@/domain/time";
import { itemAt } from "../../sample/lists";
import { UNUSED_SLOT, type WireBus, type WireService } from "../wire";
import { busOn } from "./buses";
import type { Course } from "./course";
import { LONGEST_HEADWAY, timeOn, tripsBetween, type Trip } from "./trips";

interface Prediction {
  trip: Trip;
  visit: number;
  estimatedAt: Instant;
}

/** The feed knows of a bus this long before it sets out. That leaves blank slots near the start of a rare service. */
const NOTICE = 2 * LONGEST_HEADWAY;

/** An estimate wanders by up to this share of the time left, and so comes right as the bus nears. */
const DRIFT_SHARE = 0.03;
const DRIFT_CYCLE = 15 * MINUTE;

const NO_POSITION = "0.0";

/** The feed's entry for one direction of a service at a stop, or null where no bus is on its way. */
export function entryFor(course: Course, stopCode: string, now: Instant): WireService | null {
  const [first, second = UNUSED_SLOT, third = UNUSED_SLOT] = tripsBetween(course, now, now + NOTICE)
    .flatMap((trip) => predictionsFor(trip, stopCode, now))
    .sort((left, right) => left.estimatedAt - right.estimatedAt)
    .slice(0, 3)
    .map((prediction) => toWire(course, prediction, now));
  if (!first) return null;
  const { serviceNo, operator } = course.service;
  return { ServiceNo: serviceNo, Operator: operator, NextBus: first, NextBus2: second, NextBus3: third };
}

/** A bus is listed until it pulls away, and never at its trip's final call. */
function predictionsFor(trip: Trip, stopCode: string, now: Instant): Prediction[] {
  return trip.calls
    .slice(0, -1)
    .filter((call) => call.stopCode === stopCode)
    .flatMap((call, earlierVisits) =>
      timeOn(trip, call.leaves) > now
        ? { trip, visit: earlierVisits + 1, estimatedAt: estimate(trip, timeOn(trip, call.arrives), now) }
        : [],
    );
}

function isMonitored(trip: Trip, now: Instant): boolean {
  return trip.isTracked && trip.departs <= now;
}

function estimate(trip: Trip, arrives: Instant, now: Instant): Instant {
  if (!isMonitored(trip, now)) return arrives;
  const drift = DRIFT_SHARE * Math.sin((2 * Math.PI * (now - trip.departs)) / DRIFT_CYCLE);
  return arrives + drift * Math.max(0, arrives - now);
}

function toWire(course: Course, { trip, visit, estimatedAt }: Prediction, now: Instant): WireBus {
  const bus = isMonitored(trip, now) ? busOn(course, trip, now) : null;
  return {
    OriginCode: itemAt(trip.calls, 0).stopCode,
    DestinationCode: itemAt(trip.calls, -1).stopCode,
    EstimatedArrival: singaporeWallClock(estimatedAt)
      .toISOString()
      .replace(/\.\d+Z$/, "+08:00"),
    Monitored: bus ? 1 : 0,
    Latitude: bus ? bus.position.lat.toFixed(7) : NO_POSITION,
    Longitude: bus ? bus.position.lon.toFixed(7) : NO_POSITION,
    VisitNumber: String(visit),
    Load: bus ? bus.load : "SEA",
    Feature: trip.hasWheelchairAccess ? "WAB" : "",
    Type: trip.type,
  };
}
