import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { isWithin } from "@/domain/geo";
import { type Camera, fitCamera, type Padding, type Size, type Viewport } from "@/domain/map/camera";
import type { MapHandle } from "@/domain/map/surface";
import type { RouteBus } from "@/domain/route/approach";
import type { Focus } from "@/domain/route/focus";
import { approachPoints, framedBuses, uncoveredBounds } from "@/domain/route/framing";
import { usePrefersReducedMotion } from "../useDevice";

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
  const [initialCamera] = useState(() => fitCamera(approachPoints(focus, buses), size, padding));

  const frame = useEffectEvent(() => {
    if (!viewport || framing === "rider") return;
    const points = framing === "route" ? focus.track.points : approachPoints(focus, buses);
    mapRef.current?.moveCamera({ ...fitCamera(points, size, padding), isAnimated });
  });

  const keepFocusInView = useEffectEvent(() => {
    if (!viewport || framing !== "rider" || isWithin(focus.call.stop, uncoveredBounds(viewport, size, padding))) return;
    mapRef.current?.moveCamera({ centre: focus.call.stop, isAnimated });
  });

  const isReady = viewport !== null;
  const busIds = framedBuses(focus, buses)
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    isTouched.current = false;
  }, [focus, framing]);
  useEffect(() => {
    if (!isTouched.current) frame();
  }, [busIds, focus, framing, isReady, size]);
  useEffect(() => keepFocusInView(), [focus]);

  const onTouch = useCallback(() => {
    isTouched.current = true;
  }, []);
  return { mapRef, initialCamera, framing, setFraming, onTouch };
}
