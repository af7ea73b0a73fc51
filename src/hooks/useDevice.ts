import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo, AppState, useWindowDimensions } from "react-native";
import { connectionChanged, foregroundChanged, reducedMotionChanged } from "@/store/deviceSlice";
import { useServices } from "./useServices";
import { useAppDispatch, useAppSelector } from "./useStore";

const NARROWEST_FULL_LAYOUT = 370;

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.device.isForeground);
}

export function usePrefersReducedMotion(): boolean {
  return useAppSelector((state) => state.device.prefersReducedMotion);
}

/** True on the smallest phones, where a card must say the same in less room. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROWEST_FULL_LAYOUT;
}

/** False while this screen is covered by another, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

/** Keeps the store in step with the phone. Called once, at the root. */
export function useDeviceWatch(): void {
  const { connectivity } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => connectivity.watch((isOnline) => dispatch(connectionChanged(isOnline))), [connectivity, dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) =>
      dispatch(foregroundChanged(status !== "background")),
    );
    return () => subscription.remove();
  }, [dispatch]);

  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => dispatch(reducedMotionChanged(isReduced)));
  }, [dispatch, isForeground]);
}
