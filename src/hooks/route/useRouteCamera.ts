import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { isWithin } from "@/domain/geo";
import type { Camera, Padding, Size, Viewport } from "@/domain/map/camera";
import type { MapHandle } from "@/domain/map/surface";
import type { RouteBus } from "@/domain/route/approach";
import type { Focus } from "@/domain/route/focus";
import { approachPoints, cameraFraming, framedBuses, uncoveredBounds } from "@/domain/route/framing";
import { usePrefersReducedMotion } from "../useDevice";

/** Lets the panel be drawn first, since moving the map takes much longer. */
const FRAMING_DELAY = 90;

/** What the camera keeps in frame. It is the rider's once they have moved the map. */
export type Framing = "approach" | "route" | "rider";

interface Scene {
  focus: Focus;
  buses: readonly RouteBus[];
  size: Size;
  padding: Padding;
  viewport: Viewport | null;
}

export interface RouteCamera {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: Camera;
  framing: Framing;
  setFraming: (framing: Framing) => void;
  /** A drag is reported only when it ends, so a touch is what stops an answer from moving the map under it. */
  onTouch: () => void;
}

export function useRouteCamera({ focus, buses, size, padding, viewport }: Scene): RouteCamera {
  const mapRef = useRef<MapHandle>(null);
  const isTouched = useRef(false);
  const isAnimated = !usePrefersReducedMotion();
  const [framing, setFraming] = useState<Framing>("approach");
  const [initialCamera] = useState(() => cameraFraming(approachPoints(focus, buses), size, padding));

  const frame = useEffectEvent(() => {
    if (!viewport || framing === "rider" || isTouched.current) return;
    const points = framing === "route" ? focus.track.points : approachPoints(focus, buses);
    mapRef.current?.moveCamera({ ...cameraFraming(points, size, padding), isAnimated });
  });

  const keepFocusInView = useEffectEvent(() => {
    if (!viewport || framing !== "rider" || isWithin(focus.call.stop, uncoveredBounds(viewport, size, padding))) return;
    mapRef.current?.moveCamera({ centre: focus.call.stop, isAnimated });
  });

  const isReady = viewport !== null;
  const subject = framing === "route" ? focus.track : focus;
  const busIds = (framing === "route" ? [] : framedBuses(focus, buses)).map(({ id }) => id).join();
  useEffect(() => {
    isTouched.current = false;
  }, [focus, framing]);
  useEffect(() => {
    const timer = setTimeout(() => frame(), FRAMING_DELAY);
    return () => clearTimeout(timer);
  }, [busIds, framing, isReady, padding, size, subject]);
  useEffect(() => keepFocusInView(), [focus]);

  const onTouch = useCallback(() => {
    isTouched.current = true;
  }, []);
  return { mapRef, initialCamera, framing, setFraming, onTouch };
}
