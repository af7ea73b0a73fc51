import { type RefObject, useImperativeHandle, useRef, useState } from "react";
import type { ViewProps } from "react-native";
import type { default as MapView, MapViewProps, Region } from "react-native-maps";
import { type Camera, clampCamera, isWithinLimits, type Size, visibleBounds } from "@/domain/map/camera";
import type { CameraMove } from "@/domain/map/surface";
import type { MapSurfaceProps } from "./MapService";
import { regionOf, viewportOf } from "./region";

interface PhoneCamera {
  frameProps: Pick<ViewProps, "onLayout" | "onTouchStart">;
  /** Null until the frame has a size. */
  mapProps: Pick<MapViewProps, "initialRegion" | "onMapReady" | "onRegionChangeComplete"> | null;
}

const MOVE_MILLISECONDS = 350;

/** Works the map view's camera by regions, so that padding and limits behave the same on both platforms. */
export function usePhoneCamera(
  mapView: RefObject<MapView | null>,
  { ref, initialCamera, padding, onViewportChange }: MapSurfaceProps,
  onMapReady: () => void,
): PhoneCamera {
  const [initialRegion, setInitialRegion] = useState<Region | null>(null);
  const camera = useRef<Camera>(clampCamera(initialCamera));
  const size = useRef<Size>({ width: 0, height: 0 });
  const isReady = useRef(false);
  // Apple Maps does not say what moved it.
  const wasTouched = useRef(false);

  const reportCamera = (): void =>
    onViewportChange({ ...camera.current, bounds: visibleBounds(camera.current, size.current, padding) }, false);

  const moveCamera = ({ centre, zoom = camera.current.zoom, isAnimated }: CameraMove): void => {
    camera.current = clampCamera({ centre, zoom });
    wasTouched.current = false;
    if (!isReady.current) reportCamera();
    else
      mapView.current?.animateToRegion(
        regionOf(camera.current, size.current, padding),
        isAnimated ? MOVE_MILLISECONDS : 0,
      );
  };
  useImperativeHandle(ref, () => ({ moveCamera }));

  return {
    frameProps: {
      onTouchStart: () => (wasTouched.current = true),
      onLayout: ({ nativeEvent: { layout } }) => {
        if (layout.width === 0 || layout.height === 0) return;
        size.current = layout;
        setInitialRegion(initialRegion ?? regionOf(camera.current, layout, padding));
        reportCamera();
      },
    },
    mapProps: initialRegion && {
      initialRegion,
      // The view drops any move asked of it before now.
      onMapReady: () => {
        isReady.current = true;
        moveCamera({ ...camera.current, isAnimated: false });
        onMapReady();
      },
      onRegionChangeComplete: (region, { isGesture }) => {
        if (!isReady.current) return;
        const viewport = viewportOf(region, size.current, padding);
        const isByRider = isGesture || wasTouched.current;
        camera.current = viewport;
        onViewportChange(viewport, isByRider);
        if (isByRider && !isWithinLimits(viewport)) moveCamera({ ...viewport, isAnimated: true });
      },
    },
  };
}
