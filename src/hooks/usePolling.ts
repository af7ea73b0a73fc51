import {
  type Query,
  type QueryClient,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { type Feed, feedOf, isBackingOff, logFailure, type PollLog, timeUntilNextPoll } from "@/domain/feed/feed";
import { failureReason } from "@/domain/feed/fetchFailure";
import { MINUTE } from "@/domain/time";
import { useNow } from "./useClock";
import { useIsForeground, useIsOnline, useIsScreenVisible } from "./useDevice";

const POLLED = "polled";

/** Long enough that a rider who goes underground still sees their last timings. */
const KEPT_FOR = 30 * MINUTE;

export interface Poll<Value> {
  /** Polls with one key share their requests and answers. */
  key: string;
  interval: number;
  fetch: () => Promise<Value>;
}

/** Polls while `isWanted`, the screen is visible and the phone is online. Otherwise it gives what is held. */
export function usePolledFeed<Value>(poll: Poll<Value>, isWanted: boolean): Feed<Value> {
  const { isPolling, toFeed } = usePollingState(isWanted);
  const { data } = useQuery(queryFor(poll, isPolling));
  return useMemo(() => toFeed(data), [data, toFeed]);
}

export function usePolledFeeds<Value>(polls: readonly Poll<Value>[], isWanted: boolean): Feed<Value>[] {
  const { isPolling, toFeed } = usePollingState(isWanted);
  const combine = useCallback(
    (results: { data?: PollLog<Value> }[]) => results.map(({ data }) => toFeed(data)),
    [toFeed],
  );
  return useQueries({ queries: polls.map((poll) => queryFor(poll, isPolling)), combine });
}

/** Sends a poll's first request before any component has subscribed to it. */
export function prefetchPoll<Value>(client: QueryClient, poll: Poll<Value>): void {
  void client.prefetchQuery(queryFor(poll, false));
}

export interface ManualPoll<Value> {
  held: () => PollLog<Value> | undefined;
  ask: () => Promise<PollLog<Value>>;
}

/** For a screen that times its own requests. Their answers reach every feed with the same key. */
export function useManualPolls(): <Value>(poll: Poll<Value>) => ManualPoll<Value> {
  const client = useQueryClient();
  return useCallback(
    (poll) => {
      const query = { ...queryFor(poll, false), staleTime: 0 };
      return { held: () => client.getQueryData(query.queryKey), ask: () => client.fetchQuery(query) };
    },
    [client],
  );
}

/** Gives a way to poll everything in view now, unless LTA has asked for a pause. */
export function useRefreshFeeds(): () => Promise<void> {
  const client = useQueryClient();
  return useCallback(() => {
    const predicate = ({ queryKey }: Query): boolean => !isBackingOff(client.getQueryData(queryKey));
    return client.invalidateQueries({ queryKey: [POLLED], predicate }, { cancelRefetch: false });
  }, [client]);
}

/** Polls at once on returning to the app or to the network. Called once, at the root. */
export function useRefreshOnResume(): void {
  const refresh = useRefreshFeeds();
  const isOnline = useIsOnline();
  const canPoll = useIsForeground() && isOnline;
  const couldPoll = useRef(true);
  useEffect(() => {
    if (canPoll && !couldPoll.current) void refresh();
    couldPoll.current = canPoll;
  }, [canPoll, refresh]);
}

interface PollingState {
  isPolling: boolean;
  toFeed: <Value>(log: PollLog<Value> | undefined) => Feed<Value>;
}

function usePollingState(isWanted: boolean): PollingState {
  const isOnline = useIsOnline();
  const now = useNow();
  return {
    isPolling: useIsScreenVisible() && isOnline && isWanted,
    toFeed: useCallback((log) => feedOf(log, isOnline, now), [isOnline, now]),
  };
}

function queryFor<Value>({ key, interval, fetch }: Poll<Value>, enabled: boolean): UseQueryOptions<PollLog<Value>> {
  return {
    queryKey: [POLLED, key],
    // A failure is logged and not thrown, since React Query counts failures only within one fetch.
    async queryFn({ client, queryKey }) {
      const askedAt = Date.now();
      try {
        return { askedAt, answer: { value: await fetch(), fetchedAt: Date.now() }, failures: null };
      } catch (error) {
        return logFailure(client.getQueryData<PollLog<Value>>(queryKey), askedAt, failureReason(error));
      }
    },
    enabled,
    gcTime: KEPT_FOR,
    // To React Query an interval of 0 means never.
    refetchInterval: ({ state: { data, fetchStatus } }) =>
      data && fetchStatus === "idle" ? Math.max(1, timeUntilNextPoll(data, interval, Date.now())) : false,
  };
}
