import { useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { useCallback } from "react";
import type { StopNamer } from "@/domain/arrivals/wording";
import type { Catalogue, StopCall } from "@/domain/network";
import type { BusData, DataVersions } from "@/services/busData/BusData";
import { useServices } from "./useServices";

/** Starts the key of every query that reads the database, so that an update can renew them all. */
export const BUS_DATA = "busData";

const NO_CALLS: StopCall[] = [];

/** For screens that can do without: undefined until the database has opened, or if it cannot. */
export function useCatalogue(): Catalogue | undefined {
  return useCatalogueQuery(false);
}

/** For screens that are nothing without it: a database that cannot open fails the screen. */
export function useRequiredCatalogue(): Catalogue | undefined {
  return useCatalogueQuery(true);
}

export function useStopNamer(): StopNamer {
  const catalogue = useCatalogue();
  return useCallback((stopCode) => catalogue?.stopsByCode.get(stopCode)?.name, [catalogue]);
}

/** None until the database has answered. */
export function useCallsAt(stopCode: string): StopCall[] {
  return useQuery(callsQuery(useServices().busData, stopCode)).data ?? NO_CALLS;
}

export function callsQuery(busData: BusData, stopCode: string): UseQueryOptions<StopCall[]> {
  return { queryKey: [BUS_DATA, "calls", stopCode], queryFn: () => busData.getCallsAt(stopCode) };
}

export function useDataVersions(): DataVersions | undefined {
  const { busData } = useServices();
  return useQuery({ queryKey: [BUS_DATA, "versions"], queryFn: () => busData.getVersions() }).data;
}

function useCatalogueQuery(throwOnError: boolean): Catalogue | undefined {
  const { busData } = useServices();
  const queryFn = (): Promise<Catalogue> => busData.getCatalogue();
  return useQuery({ queryKey: [BUS_DATA, "catalogue"], queryFn, gcTime: Infinity, throwOnError }).data;
}
