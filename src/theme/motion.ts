import { Easing, Platform } from "react-native";

export const MOTION = { duration: 220, easing: Easing.out(Easing.cubic) };

/** For transforms and opacity, which a phone animates off the JavaScript thread. */
export const USE_NATIVE_DRIVER = Platform.select({ native: true, default: false });
