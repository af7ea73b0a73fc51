import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useState } from "react";
import { ClockContext, type SubscribeToTicks } from "@/hooks/useClock";
import { useIsScreenVisible } from "@/hooks/useDevice";

/** A countdown ring advances by less than one point per tick. */
const TICK_INTERVAL_MS = 250;

/** The timer behind a screen's minutes and rings. Hiding the screen stops it without re-rendering its subscribers. */
export function ScreenClock({ children }: { children: ReactNode }): ReactElement {
  const [listeners] = useState(() => new Set<() => void>());
  const subscribeToTicks = useCallback<SubscribeToTicks>(
    (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    [listeners],
  );

  const isVisible = useIsScreenVisible();
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    const notifyListeners = (): void => listeners.forEach((listener) => listener());
    notifyListeners();
    const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, listeners]);

  return <ClockContext value={subscribeToTicks}>{children}</ClockContext>;
}
