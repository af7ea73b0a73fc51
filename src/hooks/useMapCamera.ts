import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { isWithin, type LatLon } from "@/domain/geo";
import { STREET_ZOOM } from "@/domain/map/arrangeMarkers";
import type { Camera, Padding, Viewport } from "@/domain/map/camera";
import type { MapHandle } from "@/domain/map/surface";
import { mapGrabbed, mapMoved } from "@/store/mapSlice";
import { useIsScreenVisible, usePrefersReducedMotion } from "./useDevice";
import { useAppDispatch, useAppSelector } from "./useStore";

interface MapCamera {
  /** For the map. */
  cameraProps: {
    ref: RefObject<MapHandle | null>;
    initialCamera: Camera;
    onViewportChange: (viewport: Viewport, isByRider: boolean) => void;
  };
  /** Null until the map has been laid out. */
  viewport: Viewport | null;
  /** A move that the rider has asked for. */
  moveTo: (centre: LatLon, zoom?: number) => void;
  /** Call as a drag begins, so that no new fix pulls the map from under the rider's finger. */
  onGrab: () => void;
}

/** Keeps the Map tab's camera and the centre in the store in step. */
export function useMapCamera(padding: Padding): MapCamera {
  const dispatch = useAppDispatch();
  const { centre, keepsTo } = useAppSelector((state) => state.map);
  const ref = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isAnimated = !usePrefersReducedMotion();
  const isVisible = useIsScreenVisible();

  const show = useEffectEvent((target: LatLon) => {
    if (!viewport) return;
    const zoom = Math.max(viewport.zoom, STREET_ZOOM);
    // A flight across the island would only load tiles that nobody sees.
    ref.current?.moveCamera({ centre: target, zoom, isAnimated: isAnimated && isWithin(target, viewport.bounds) });
  });
  const target = isVisible && viewport && keepsTo !== "nothing" ? centre : null;
  useEffect(() => {
    if (target) show(target);
  }, [target, padding]);

  const onViewportChange = useCallback(
    (reported: Viewport, isByRider: boolean) => {
      setViewport(reported);
      if (isByRider) dispatch(mapMoved(reported.centre));
    },
    [dispatch],
  );
  const moveTo = useCallback(
    ({ lat, lon }: LatLon, zoom?: number) => {
      dispatch(mapMoved({ lat, lon }));
      ref.current?.moveCamera({ centre: { lat, lon }, zoom, isAnimated });
    },
    [dispatch, isAnimated],
  );
  const onGrab = (): void => {
    if (keepsTo !== "nothing") dispatch(mapGrabbed());
  };

  return {
    cameraProps: { ref, initialCamera: { centre, zoom: STREET_ZOOM }, onViewportChange },
    viewport,
    moveTo,
    onGrab,
  };
}
