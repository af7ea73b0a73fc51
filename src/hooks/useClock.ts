import { useLayoutEffect, useSyncExternalStore } from "react";
import { lastTurnOfMinute } from "@/domain/arrivals/timing";
import type { Instant } from "@/domain/time";
import { useIsScreenVisible } from "./useDevice";

/** A ring moves half a point in this time, which reads as smooth. */
const TICK = 125;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** The app's one clock. It runs only while something visible listens. */
function onTick(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tick) => tick()), TICK);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

function never(): () => void {
  return () => {};
}

/** The time, renewed only when the wall clock's minute turns or the minutes to one of `deadlines` do. */
export function useNow(deadlines: readonly Instant[] = []): Instant {
  return useSyncExternalStore(useIsScreenVisible() ? onTick : never, () => lastTurnOfMinute(deadlines, Date.now()));
}

/** Calls `draw` now and on every tick, with no render. */
export function useTicks(draw: (now: Instant) => void, isRunning: boolean): void {
  const shouldTick = useIsScreenVisible() && isRunning;
  useLayoutEffect(() => {
    draw(Date.now());
    return shouldTick ? onTick(() => draw(Date.now())) : undefined;
  }, [draw, shouldTick]);
}
