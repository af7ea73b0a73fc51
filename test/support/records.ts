import type { Arrival } from "@/domain/arrivals/arrival";
import type { Favourite } from "@/domain/favourites/favourite";
import type { BusStop, StopCall } from "@/domain/network";
import { verifiedEntitlement } from "@/domain/pro/entitlement";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";
import { ENTITLEMENT_FORMAT, FAVOURITES_FORMAT, SETTINGS_FORMAT } from "@/domain/storage/formats";
import { encodeRecord } from "@/domain/storage/recordFormat";
import type { ArrivalSource } from "@/services/arrivals/ArrivalSource";

export const singapore = (dateTime: string) => Date.parse(`${dateTime}+08:00`);

/** A Wednesday. */
export const MORNING = singapore("2026-09-16T08:14:00");

export function anArrival(fields: Partial<Arrival> = {}): Arrival {
  return {
    stopCode: "09041",
    serviceNo: "14",
    operator: "SBST",
    slot: 1,
    estimatedAt: MORNING,
    fetchedAt: MORNING,
    position: { lat: 1.3, lon: 103.83 },
    busType: "double",
    load: "seats",
    originCode: "17009",
    destinationCode: "84009",
    visit: 1,
    isScheduled: false,
    hasWheelchairAccess: true,
    ...fields,
  };
}

export function aCall(fields: Partial<StopCall> = {}): StopCall {
  const daily = { first: 6 * 60, last: 23 * 60 };
  return {
    serviceNo: "14",
    operator: "SBST",
    direction: 1,
    sequence: 10,
    isLast: false,
    originCode: "17009",
    destinationCode: "84009",
    destinationName: "Bedok Int",
    loopVia: null,
    hours: { weekday: daily, saturday: daily, sunday: daily },
    ...fields,
  };
}

const ANY_STOP = { code: "09041", name: "Orchard Stn", road: "Orchard Rd", lat: 1.304, lon: 103.832 };

export function aFavourite(fields: Partial<Favourite> = {}, stop: BusStop = ANY_STOP): Favourite {
  const label = fields.label ?? "Work";
  return {
    id: `${stop.code}/${label}`,
    label,
    stopCode: stop.code,
    stopName: stop.name,
    stopPosition: { lat: stop.lat, lon: stop.lon },
    serviceNos: ["14"],
    directions: [],
    manualOrder: 0,
    createdAt: new Date(MORNING).toISOString(),
    ...fields,
  };
}

/** A source of fixed records. */
export function fixedArrivals(arrivals: Arrival[]): ArrivalSource {
  return { getArrivals: async (stopCode) => arrivals.filter((arrival) => arrival.stopCode === stopCode) };
}

export interface Rider {
  favourites?: Favourite[];
  settings?: Partial<Settings>;
  hasPro?: boolean;
}

/** What a rider's earlier use of the app would have left in storage. */
export function storedBy({ favourites, settings, hasPro }: Rider): Record<string, string> {
  return {
    ...(favourites && { [FAVOURITES_FORMAT.key]: encodeRecord(FAVOURITES_FORMAT, favourites) }),
    ...(settings && { [SETTINGS_FORMAT.key]: encodeRecord(SETTINGS_FORMAT, { ...DEFAULT_SETTINGS, ...settings }) }),
    ...(hasPro && {
      [ENTITLEMENT_FORMAT.key]: encodeRecord(ENTITLEMENT_FORMAT, verifiedEntitlement(true, Date.now())),
    }),
  };
}
