import { memo, type ReactElement, useCallback, useRef } from "react";
import Svg, { Path } from "react-native-svg";
import { REFRESH_INTERVAL } from "@/domain/arrivals/timing";
import type { Feed } from "@/domain/feed/feed";
import { type Instant, SECOND } from "@/domain/time";
import { useTicks } from "@/hooks/useClock";
import { usePrefersReducedMotion } from "@/hooks/useDevice";
import { operatorColour } from "@/theme/palette";
import { useTheme } from "@/theme/theme";

/** Clockwise from twelve o'clock. */
const CIRCLE = "M12 2.5a9.5 9.5 0 0 1 0 19a9.5 9.5 0 0 1 0-19";
const CIRCUMFERENCE = 2 * Math.PI * 9.5;
const ONE_DASH = [CIRCUMFERENCE, CIRCUMFERENCE];

interface CountdownRingProps {
  feed: Feed<unknown>;
  /** Makes the ring a service's dot too: smaller, and in the operator's colour. */
  operator?: string;
}

/** Fills over the 15 s to the next refresh, and starts again with each answer. It never renders to move. */
export const CountdownRing = memo(function CountdownRing({ feed, operator }: CountdownRingProps): ReactElement {
  const { colours, scheme } = useTheme();
  const arc = useRef<Path>(null);
  const step = usePrefersReducedMotion() ? SECOND : 1;
  const startedAt = feed.status === "live" ? feed.answer.fetchedAt : null;

  const draw = useCallback(
    (now: Instant) => {
      const elapsed = startedAt === null ? 0 : Math.floor((now - startedAt) / step) * step;
      const dash = { strokeDashoffset: CIRCUMFERENCE * (1 - Math.min(1, Math.max(0, elapsed / REFRESH_INTERVAL))) };
      // react-native-svg's renderers differ in which of the two they read.
      const props = { ...dash, style: dash };
      arc.current?.setNativeProps(props);
    },
    [startedAt, step],
  );
  useTicks(draw, startedAt !== null);

  const { size, width, colour } =
    operator === undefined
      ? { size: 22, width: 3.2, colour: colours.accent }
      : { size: 16, width: 4.6, colour: operatorColour(operator, scheme) };
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" strokeWidth={width} aria-hidden>
      <Path d={CIRCLE} stroke={startedAt === null ? colours.muted : colour} strokeOpacity={0.25} />
      <Path ref={arc} d={CIRCLE} stroke={colour} strokeDasharray={ONE_DASH} strokeDashoffset={CIRCUMFERENCE} />
    </Svg>
  );
});
