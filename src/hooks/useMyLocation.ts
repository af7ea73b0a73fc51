import { isWithin, SERVICE_AREA } from "@/domain/geo";
import type { RiderLocation } from "@/store/locationSlice";
import { riderFollowed } from "@/store/mapSlice";
import { showToast } from "./toast";
import { useRiderLocation } from "./useLocation";
import { useAppDispatch, useAppSelector } from "./useStore";

const STILL_SEARCHING = "Still finding your location. Try again in a moment.";

const WHY_NOT: Record<RiderLocation["status"], string> = {
  unasked: STILL_SEARCHING,
  searching: STILL_SEARCHING,
  denied: "Location is off for Tiba. Allow it in your phone’s settings to see where you are.",
  found: "You’re outside Singapore, so the map can’t show where you are.",
};

/** "My location": has the map follow the rider, or says why it cannot. */
export function useMyLocation(): { isFollowing: boolean; follow: () => void } {
  const dispatch = useAppDispatch();
  const { status, position } = useRiderLocation();
  const isOnMap = position !== null && isWithin(position, SERVICE_AREA);
  return {
    isFollowing: useAppSelector(({ map }) => map.keepsTo === "rider") && isOnMap,
    follow() {
      if (isOnMap) dispatch(riderFollowed(position));
      else showToast({ kind: "info", message: WHY_NOT[status] });
    },
  };
}
