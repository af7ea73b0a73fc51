import { groupBy } from "@/domain/collections";
import type { HeadwaySpans, HourSpans } from "@/domain/dataset/dataset";
import { metresBetween } from "@/domain/geo";
import type { BusStop, Direction, Service } from "@/domain/network";
import { compareServiceNos, serviceKey } from "@/domain/serviceNumber";
import { tidyText } from "@/domain/text";
import { runningDistances } from "./distances";
import type { LtaLists, LtaRouteStop, LtaService } from "./ltaLists";
import { parseHeadway, parseHours } from "./timetable";

export interface NetworkCall {
  stop: BusStop;
  distanceKm: number;
  hours: HourSpans;
}

export interface NetworkRoute {
  serviceNo: string;
  direction: Direction;
  loopVia: string | null;
  headways: HeadwaySpans;
  /** LTA's last distance less its first, uncorrected. */
  statedKm: number;
  /** Two or more. */
  calls: NetworkCall[];
}

/** The bus network, before its routes have lines. Every service has a route, and every call a stop. */
export interface Network {
  stops: BusStop[];
  services: Service[];
  routes: NetworkRoute[];
}

export function routeKey(serviceNo: string, direction: number): string {
  return `${serviceKey(serviceNo)}-${direction}`;
}

/** Puts LTA's lists into the form that the app's records promise. */
export function normalise(lists: LtaLists): Network {
  const stops = new Map(lists.BusStops.map((row) => [row.BusStopCode, toStop(row)]));
  const serviceRows = new Map(lists.BusServices.map((row) => [routeKey(row.ServiceNo, row.Direction), row]));
  const services = new Map<string, Service>();
  const routes: NetworkRoute[] = [];

  for (const [key, rows] of groupByRoute(lists.BusRoutes)) {
    const calls = toCalls(rows, stops);
    if (calls.length < 2) continue;

    const [{ ServiceNo, Operator, Direction }] = rows;
    const serviceRow = serviceRows.get(key);
    const service = services.get(serviceKey(ServiceNo)) ?? { serviceNo: ServiceNo, operator: Operator, category: "" };
    service.category ||= serviceRow?.Category ?? "";
    services.set(serviceKey(ServiceNo), service);
    routes.push({
      serviceNo: service.serviceNo,
      direction: Direction,
      loopVia: findLoopVia(calls, serviceRow),
      headways: toHeadways(serviceRow),
      statedKm: (rows.at(-1)?.Distance ?? 0) - (rows[0].Distance ?? 0),
      calls,
    });
  }

  return {
    stops: [...stops.values()].sort((left, right) => Number(left.code) - Number(right.code)),
    services: [...services.values()].sort((left, right) => compareServiceNos(left.serviceNo, right.serviceNo)),
    routes: routes.sort(
      (left, right) => compareServiceNos(left.serviceNo, right.serviceNo) || left.direction - right.direction,
    ),
  };
}

function toStop(row: LtaLists["BusStops"][number]): BusStop {
  return {
    code: row.BusStopCode,
    name: tidyText(row.Description) || tidyText(row.RoadName) || row.BusStopCode,
    road: tidyText(row.RoadName),
    // Six places is about 10 cm.
    lat: Number(row.Latitude.toFixed(6)),
    lon: Number(row.Longitude.toFixed(6)),
  };
}

function groupByRoute(rows: readonly LtaRouteStop[]): Map<string, [LtaRouteStop, ...LtaRouteStop[]]> {
  const inSequence = [...rows].sort((left, right) => left.StopSequence - right.StopSequence);
  return groupBy(inSequence, (row) => routeKey(row.ServiceNo, row.Direction));
}

/** Leaves out a stop that is not in the list, or is listed twice running. */
function toCalls(rows: readonly LtaRouteStop[], stops: ReadonlyMap<string, BusStop>): NetworkCall[] {
  const calls: { stop: BusStop; listed: number; hours: HourSpans }[] = [];
  for (const row of rows) {
    const stop = stops.get(row.BusStopCode);
    const previous = calls.at(-1);
    if (!stop || stop === previous?.stop) continue;
    calls.push({ stop, listed: row.Distance ?? previous?.listed ?? 0, hours: toHours(row) });
  }
  const distances = runningDistances(calls);
  return calls.map(({ stop, hours }, index) => ({ stop, distanceKm: distances[index] ?? 0, hours }));
}

function toHours(row: LtaRouteStop): HourSpans {
  return [
    parseHours(row.WD_FirstBus, row.WD_LastBus),
    parseHours(row.SAT_FirstBus, row.SAT_LastBus),
    parseHours(row.SUN_FirstBus, row.SUN_LastBus),
  ];
}

function toHeadways(row: LtaService | undefined): HeadwaySpans {
  if (!row) return [null, null, null, null];
  return [
    parseHeadway(row.AM_Peak_Freq),
    parseHeadway(row.AM_Offpeak_Freq),
    parseHeadway(row.PM_Peak_Freq),
    parseHeadway(row.PM_Offpeak_Freq),
  ];
}

/** LoopDesc is set on some routes that are not loops and missing from some that are, so the route's ends decide. */
function findLoopVia(calls: readonly NetworkCall[], serviceRow: LtaService | undefined): string | null {
  const [origin, ...others] = calls.map((call) => call.stop);
  if (!origin || origin !== others.at(-1)) return null;
  const furthest = others.reduce((best, stop) =>
    metresBetween(origin, stop) > metresBetween(origin, best) ? stop : best,
  );
  return tidyText(serviceRow?.LoopDesc ?? "") || furthest.road || furthest.name;
}
