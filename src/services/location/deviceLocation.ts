import * as Location from "expo-location";
import { MINUTE } from "@/domain/time";
import type { LocationListener, LocationSource } from "./LocationSource";

const OLDEST_KNOWN_POSITION = 30 * MINUTE;
const METRES_BETWEEN_FIXES = 15;

export function createDeviceLocation(): LocationSource {
  let firstRequest: Promise<unknown> | undefined;

  // Asks once a launch: Android's prompt backgrounds the app, which restarts the watch.
  async function isAllowed(): Promise<boolean> {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    await (firstRequest ??= Location.requestForegroundPermissionsAsync());
    return (await Location.getForegroundPermissionsAsync()).granted;
  }

  async function start(onPosition: LocationListener["onPosition"]): Promise<Location.LocationSubscription | null> {
    if (!(await isAllowed()) || !(await Location.hasServicesEnabledAsync())) return null;
    const report = ({ coords }: Location.LocationObject): void =>
      onPosition({ lat: coords.latitude, lon: coords.longitude });

    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: OLDEST_KNOWN_POSITION });
    if (lastKnown) report(lastKnown);
    return Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: METRES_BETWEEN_FIXES, mayShowUserSettingsDialog: false },
      report,
    );
  }

  return {
    watch(listener) {
      let isStopped = false;
      const watching = start((position) => isStopped || listener.onPosition(position)).catch(() => null);
      void watching.then((subscription) => {
        if (!subscription && !isStopped) listener.onDenied();
      });
      return () => {
        isStopped = true;
        void watching.then((subscription) => subscription?.remove());
      };
    },
  };
}
