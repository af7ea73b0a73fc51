import type { LatLon } from "./geo";

export interface BusStop extends LatLon {
  /** Five digits, often with a leading zero. */
  code: string;
  name: string;
  road: string;
}

export interface Service {
  serviceNo: string;
  /** LTA's code: SBST, SMRT, TTS or GAS today. */
  operator: string;
  category: string;
}

export type Direction = 1 | 2;

export const STOP_CODE = /^\d{5}$/;

export const DAY_TYPES = ["weekday", "saturday", "sunday"] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** Minutes after the midnight that starts the service day, so 00:41 the next morning is 1481. `first` ≤ `last`. */
export interface OperatingWindow {
  first: number;
  last: number;
}

/** First and last bus at one stop; null on a day with no service. */
export type OperatingHours = Record<DayType, OperatingWindow | null>;

/** From the first bus, 08:31, 17:00 and 19:01. */
export const PERIODS = ["morningPeak", "daytime", "eveningPeak", "night"] as const;
export type Period = (typeof PERIODS)[number];

/** Minutes between buses. */
export interface Headway {
  min: number;
  max: number;
}

export type Frequencies = Record<Period, Headway | null>;

/** One call of a route at a stop, as seen from the stop. */
export interface StopCall {
  serviceNo: string;
  operator: string;
  direction: Direction;
  sequence: number;
  /** The route's final call, where nobody boards. */
  isLast: boolean;
  originCode: string;
  destinationCode: string;
  destinationName: string;
  /** Where the route turns back; null unless it is a loop. */
  loopVia: string | null;
  hours: OperatingHours;
}

/** One call of a route at a stop, as seen from the route. */
export interface RouteCall {
  stop: BusStop;
  /** Runs from 1 with no gaps. */
  sequence: number;
  /** Starts at 0 and never falls. */
  distanceKm: number;
  /** The point of the route's shape at which the stop falls. Never falls. */
  shapeIndex: number;
  hours: OperatingHours;
}

export interface Route {
  direction: Direction;
  /** Where the route turns back; null unless it ends at the stop where it starts. */
  loopVia: string | null;
  frequencies: Frequencies;
  /** An encoded polyline of precision 5, from the first stop to the last. */
  shape: string;
  calls: RouteCall[];
}

export interface ServiceDetails extends Service {
  /** One or two, in direction order. */
  routes: Route[];
}

export interface CatalogueStop extends BusStop {
  /** Each once, in natural order. */
  serviceNos: string[];
}

/** A service with the ends of its first route. */
export interface CatalogueService extends Service {
  originName: string;
  destinationName: string;
  loopVia: string | null;
  runsBothWays: boolean;
}

/** Every stop and service: small enough to hold in memory for Search and the map. */
export interface Catalogue {
  stops: CatalogueStop[];
  stopsByCode: ReadonlyMap<string, CatalogueStop>;
  /** In natural order. */
  services: CatalogueService[];
}

export interface DataVersion {
  /** yyyy-MM-dd. */
  datasetDate: string;
  source: "bundled" | "downloaded";
  stopCount: number;
  serviceCount: number;
}
