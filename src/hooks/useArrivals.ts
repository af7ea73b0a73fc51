import type { QueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import type { Arrival } from "@/domain/arrivals/arrival";
import { REFRESH_INTERVAL } from "@/domain/arrivals/timing";
import type { Feed } from "@/domain/feed/feed";
import type { ArrivalSource } from "@/services/arrivals/ArrivalSource";
import { type ManualPoll, type Poll, prefetchPoll, useManualPolls, usePolledFeed, usePolledFeeds } from "./usePolling";
import { useServices } from "./useServices";

/** A stop's arrivals, shared by every screen. While not `isWanted`, it gives what is held and asks for nothing. */
export function useArrivals(stopCode: string, isWanted: boolean): Feed<Arrival[]> {
  return usePolledFeed(arrivalsPoll(useServices().arrivals, stopCode), isWanted);
}

/** As `useArrivals`, with one feed for each of some distinct stops. */
export function useArrivalsAtStops(stopCodes: readonly string[], isWanted: boolean): Feed<Arrival[]>[] {
  const { arrivals } = useServices();
  const polls = stopCodes.map((stopCode) => arrivalsPoll(arrivals, stopCode));
  return usePolledFeeds(polls, isWanted);
}

/** Gives a way to ask about a stop at a time of the caller's choosing. */
export function useManualArrivals(): (stopCode: string) => ManualPoll<Arrival[]> {
  const { arrivals } = useServices();
  const manually = useManualPolls();
  return useCallback((stopCode) => manually(arrivalsPoll(arrivals, stopCode)), [arrivals, manually]);
}

export function prefetchArrivals(client: QueryClient, source: ArrivalSource, stopCode: string): void {
  prefetchPoll(client, arrivalsPoll(source, stopCode));
}

function arrivalsPoll(source: ArrivalSource, stopCode: string): Poll<Arrival[]> {
  return { key: `arrivals/${stopCode}`, interval: REFRESH_INTERVAL, fetch: () => source.getArrivals(stopCode) };
}
