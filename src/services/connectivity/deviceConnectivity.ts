import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Connectivity } from "./Connectivity";

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe would call Google. With it off, only `isConnected` has meaning.
  configure({ reachabilityShouldRun: () => false });
  return { watch: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
