import { createContext, useContext, useLayoutEffect, useSyncExternalStore } from "react";
import { lastTurnOfMinute } from "@/domain/arrivals/timing";
import type { Instant } from "@/domain/time";

/** Adds a tick listener, and returns the function that removes it. */
export type SubscribeToTicks = (listener: () => void) => () => void;

/** The instants that a component counts down to. A function suits a list that depends on the current time. */
export type Deadlines = readonly Instant[] | ((now: Instant) => readonly Instant[]);

/** Provided by `ScreenClock`, so ticks stop while the screen is hidden. */
export const ClockContext = createContext<SubscribeToTicks>(() => () => {});

/** The current time. It changes, and re-renders the caller, only when the minute or a countdown's minute changes. */
export function useNow(deadlines: Deadlines = []): Instant {
  return useSyncExternalStore(useContext(ClockContext), () => {
    const now = Date.now();
    return lastTurnOfMinute(typeof deadlines === "function" ? deadlines(now) : deadlines, now);
  });
}

/** Calls `draw` immediately and, while `isRunning`, on every tick. It never re-renders the caller. */
export function useTicks(draw: (now: Instant) => void, isRunning: boolean): void {
  const subscribeToTicks = useContext(ClockContext);
  useLayoutEffect(() => {
    draw(Date.now());
    return isRunning ? subscribeToTicks(() => draw(Date.now())) : undefined;
  }, [draw, isRunning, subscribeToTicks]);
}
