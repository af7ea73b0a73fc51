import type { LatLon } from "../geo";
import type { Instant } from "../time";

export type BusType = "single" | "double" | "bendy";
export type Load = "seats" | "standing" | "limited";

/** One bus expected at one stop. */
export interface Arrival {
  stopCode: string;
  serviceNo: string;
  operator: string;
  /** 1 to 3, counted afresh for each direction in which the service calls. */
  slot: number;
  estimatedAt: Instant;
  fetchedAt: Instant;
  /** Null for a bus that is not being tracked. */
  position: LatLon | null;
  busType: BusType | null;
  /** Null when unmeasured, as for every scheduled bus. */
  load: Load | null;
  /** The ends of this bus's own trip, which may fall short of the route's. */
  originCode: string;
  destinationCode: string;
  /** Which call at this stop on this trip, from 1. */
  visit: number;
  /** Timed from the timetable, not from the bus's position. */
  isScheduled: boolean;
  hasWheelchairAccess: boolean;
}
