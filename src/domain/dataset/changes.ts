import type { BusStop, Catalogue } from "../network";
import { compareServiceNos, serviceKey } from "../serviceNumber";
import { countOf } from "../text";
import type { DatasetTables } from "./dataset";

type NamedStop = Pick<BusStop, "code" | "name">;

export interface DatasetChanges {
  servicesAdded: string[];
  servicesRemoved: string[];
  /** Services that have gained or lost a stop. */
  servicesRerouted: string[];
  stopsAdded: NamedStop[];
  stopsRemoved: NamedStop[];
  /** Under their new names. */
  stopsRenamed: NamedStop[];
}

const MOST_SERVICES_NAMED = 8;
const MOST_STOPS_NAMED = 3;

export function findChanges(before: Catalogue, after: DatasetTables): DatasetChanges {
  const oldServiceNos = before.services.map(({ serviceNo }) => serviceNo);
  const serviceNos = after.services.map(([serviceNo]) => serviceNo).sort(compareServiceNos);
  const oldKeys = new Set(oldServiceNos.map(serviceKey));
  const keys = new Set(serviceNos.map(serviceKey));
  const changedKeys = servicesWithOtherStops(before, after);
  const stops = after.stops.map(([code, name]) => ({ code, name }));
  const codes = new Set(stops.map(({ code }) => code));

  return {
    servicesAdded: serviceNos.filter((serviceNo) => !oldKeys.has(serviceKey(serviceNo))),
    servicesRemoved: oldServiceNos.filter((serviceNo) => !keys.has(serviceKey(serviceNo))),
    servicesRerouted: serviceNos.filter(
      (serviceNo) => oldKeys.has(serviceKey(serviceNo)) && changedKeys.has(serviceKey(serviceNo)),
    ),
    stopsAdded: stops.filter(({ code }) => !before.stopsByCode.has(code)),
    stopsRemoved: before.stops.filter(({ code }) => !codes.has(code)).map(({ code, name }) => ({ code, name })),
    stopsRenamed: stops.filter(({ code, name }) => (before.stopsByCode.get(code)?.name ?? name) !== name),
  };
}

export interface ChangeLine {
  title: string;
  detail: string;
}

/** A line for each kind of change, and always at least one. */
export function describeChanges(changes: DatasetChanges): ChangeLine[] {
  const services = (verb: string, serviceNos: string[]): ChangeLine[] =>
    describe("service", verb, serviceNos, MOST_SERVICES_NAMED);
  const stops = (verb: string, named: NamedStop[]): ChangeLine[] => {
    const names = named.map(({ name }) => name);
    return describe("stop", verb, names, MOST_STOPS_NAMED);
  };
  const lines = [
    ...services("added", changes.servicesAdded),
    ...services("removed", changes.servicesRemoved),
    ...services("rerouted", changes.servicesRerouted),
    ...stops("added", changes.stopsAdded),
    ...stops("removed", changes.stopsRemoved),
    ...stops("renamed", changes.stopsRenamed),
  ];
  return lines.length > 0
    ? lines
    : [{ title: "Timetables refreshed", detail: "No stops or services were added or removed" }];
}

function describe(noun: string, verb: string, names: string[], mostNamed: number): ChangeLine[] {
  if (names.length === 0) return [];
  const others = names.length > mostNamed ? ` and ${names.length - mostNamed} more` : "";
  return [{ title: `${countOf(names.length, noun)} ${verb}`, detail: names.slice(0, mostNamed).join(", ") + others }];
}

function servicesWithOtherStops(before: Catalogue, after: DatasetTables): Set<string> {
  const oldStops = new Map(before.services.map(({ serviceNo }) => [serviceKey(serviceNo), new Set<string>()]));
  for (const { code, serviceNos } of before.stops) {
    for (const serviceNo of serviceNos) oldStops.get(serviceKey(serviceNo))?.add(code);
  }
  const newStops = new Map(after.services.map(([serviceNo]) => [serviceNo, new Set<string>()]));
  for (const [serviceNo, , , stopCode] of after.routeStops) newStops.get(serviceNo)?.add(stopCode);

  const changed = new Set<string>();
  for (const [serviceNo, codes] of newStops) {
    const oldCodes = oldStops.get(serviceKey(serviceNo));
    if (oldCodes?.size !== codes.size || [...codes].some((code) => !oldCodes.has(code))) {
      changed.add(serviceKey(serviceNo));
    }
  }
  return changed;
}
