import { useCallback, useState } from "react";
import { Animated } from "react-native";
import { MOTION, USE_NATIVE_DRIVER } from "@/theme/motion";
import { usePrefersReducedMotion } from "./useDevice";

type EaseTo = (toValue: number, onArrival?: () => void) => void;

/** An animated value and a way to ease it, at once where the rider has reduced motion. */
export function useMotion(initial: number, drives: "transform" | "layout" = "transform"): [Animated.Value, EaseTo] {
  const [value] = useState(() => new Animated.Value(initial));
  const duration = usePrefersReducedMotion() ? 0 : MOTION.duration;
  const useNativeDriver = drives === "transform" && USE_NATIVE_DRIVER;
  const easeTo = useCallback<EaseTo>(
    (toValue, onArrival) =>
      Animated.timing(value, { toValue, duration, easing: MOTION.easing, useNativeDriver }).start(({ finished }) => {
        if (finished) onArrival?.();
      }),
    [duration, useNativeDriver, value],
  );
  return [value, easeTo];
}
