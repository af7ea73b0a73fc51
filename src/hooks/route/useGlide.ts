import { useEffect, useMemo, useState } from "react";
import { Easing } from "react-native";
import type { RouteBus } from "@/domain/route/approach";
import { glide, hasAdvanced, type Placing } from "@/domain/route/glide";
import { usePrefersReducedMotion } from "../useDevice";

const GLIDE_TIME = 900;
/** A bus covers a few points between fixes, so 25 frames a second look smooth. */
const FRAME_TIME = 40;
const ease = Easing.inOut(Easing.quad);

/** Where to draw each bus. Its caller renders on every frame of a glide, and not at all in between. */
export function useGlide(buses: readonly RouteBus[]): Placing {
  const isStill = usePrefersReducedMotion();
  const fixes = useMemo<Placing>(() => new Map(buses.map(({ id, metres }) => [id, metres])), [buses]);
  const [{ from, to, fraction }, setMotion] = useState({ from: fixes, to: fixes, fraction: 1 });
  const drawn = useMemo(() => glide(from, to, ease(fraction)), [fraction, from, to]);
  if (to !== fixes) setMotion({ from: drawn, to: fixes, fraction: !isStill && hasAdvanced(drawn, fixes) ? 0 : 1 });

  const isMoving = fraction < 1;
  useEffect(() => {
    if (!isMoving) return undefined;
    const startedAt = Date.now();
    const advance = (): void => setMotion({ from, to, fraction: Math.min(1, (Date.now() - startedAt) / GLIDE_TIME) });
    const timer = setInterval(advance, FRAME_TIME);
    return () => clearInterval(timer);
  }, [from, isMoving, to]);

  return drawn;
}
