import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDeviceLocation } from "@/services/location/deviceLocation";
import { createControlledServices } from "../controls/controlledServices";
import { createStoredControls } from "../controls/storedControls";
import { createBrowserBusData } from "../database/browserBusData";
import { downloadWithFetch } from "../database/fetchDownload";
import { createBrowserMap } from "../map/browserMap";
import { BUNDLED_DATABASE_PATH, PREVIEW_CONFIG_ID, type PreviewConfig } from "../server/protocol";
import { createTestStore } from "../store/testStore";
import { createBrowserConnectivity } from "./browserConnectivity";
import { holdPageIcon } from "./holdPageIcon";
import type { Preview } from "./PreviewShell";

const PRELOAD_DELAY_MS = 1500;

export function createPreview(): Preview {
  const config: PreviewConfig = JSON.parse(document.getElementById(PREVIEW_CONFIG_ID)?.textContent ?? "");
  const serverUrl = window.location.origin;
  const controls = createStoredControls();
  const map = createBrowserMap(serverUrl);
  const busData = createBrowserBusData({ databaseUrl: serverUrl + BUNDLED_DATABASE_PATH, version: config.bundled });
  return {
    config,
    controls,
    onReset: () => void AsyncStorage.clear().then(() => window.location.assign("/")),
    loadTheRest: async () => {
      await new Promise((resolve) => setTimeout(resolve, PRELOAD_DELAY_MS));
      await Promise.all([busData.getVersions(), map.preload(), holdPageIcon()]);
    },
    services: {
      ...createControlledServices({
        controls,
        serverUrl,
        fetch,
        download: downloadWithFetch,
        location: createDeviceLocation(),
        connectivity: createBrowserConnectivity(),
      }),
      busData,
      map,
      storage: AsyncStorage,
      // A browser has no secure store.
      secrets: AsyncStorage,
      entitlements: createTestStore(controls),
      // Nor has it a home screen.
      widgets: { publish: async () => {}, offer: null },
    },
  };
}
