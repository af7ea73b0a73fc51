import { keepPreviousData, useQueries, useQuery, type UseQueryOptions } from "@tanstack/react-query";
import { type Track, trackOf } from "@/domain/route/track";
import { serviceKey } from "@/domain/serviceNumber";
import type { BusData } from "@/services/busData/BusData";
import { BUS_DATA } from "../useBusData";
import { useServices } from "../useServices";

/** A service's directions; none for an unknown service. The last service stays until the next has been read. */
export function useTracks(serviceNo: string): Track[] | undefined {
  const query = tracksQuery(useServices().busData, serviceNo);
  return useQuery({ ...query, placeholderData: keepPreviousData, throwOnError: true }).data;
}

/** Reads services ahead, so that they open at once. */
export function useTracksAhead(serviceNos: readonly string[]): void {
  const { busData } = useServices();
  const queries = [...new Set(serviceNos)].map((serviceNo) => tracksQuery(busData, serviceNo));
  useQueries({ queries: queries.map((query) => ({ ...query, notifyOnChangeProps: [] })) });
}

function tracksQuery(busData: BusData, serviceNo: string): UseQueryOptions<Track[]> {
  return {
    queryKey: [BUS_DATA, "tracks", serviceKey(serviceNo)],
    async queryFn() {
      const service = await busData.getService(serviceNo);
      return service?.routes.map((route) => trackOf(service, route)) ?? [];
    },
  };
}
