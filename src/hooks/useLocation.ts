import { useEffect } from "react";
import { type LatLon, metresBetween } from "@/domain/geo";
import { locationDenied, locationWanted, positionFound, type RiderLocation } from "@/store/locationSlice";
import { useIsForeground, useIsScreenVisible } from "./useDevice";
import { useServices } from "./useServices";
import { useAppDispatch, useAppSelector } from "./useStore";

export function useRiderLocation(): RiderLocation {
  return useAppSelector((state) => state.location);
}

/** The rider's position, in steps of over 100 m. */
export function useSortOrigin(): LatLon | null {
  return useAppSelector((state) => state.location.sortOrigin);
}

export function useMetresTo(place: LatLon | undefined): number | null {
  return useAppSelector(({ location: { position } }) =>
    position && place ? Math.round(metresBetween(position, place)) : null,
  );
}

/** For the screens that may ask for permission: Glance and the map. */
export function useLocationRequest(): void {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) dispatch(locationWanted());
  }, [dispatch, isVisible]);
}

/** Follows the rider while the app is in the foreground. Called once, at the root. */
export function useLocationWatch(): void {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const isWanted = useAppSelector((state) => state.location.status !== "unasked");
  const shouldWatch = useIsForeground() && isWanted;

  useEffect(() => {
    if (!shouldWatch) return undefined;
    return location.watch({
      onPosition: (position) => dispatch(positionFound(position)),
      onDenied: () => dispatch(locationDenied()),
    });
  }, [dispatch, location, shouldWatch]);
}
