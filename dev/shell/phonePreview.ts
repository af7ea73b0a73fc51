import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { readBuildConfig } from "@/services/buildConfig";
import { createDeviceConnectivity } from "@/services/connectivity/deviceConnectivity";
import { createDataMall, DATAMALL_URL } from "@/services/datamall/dataMall";
import { downloadToCache } from "@/services/dataset/fileDownload";
import { createDeviceLocation } from "@/services/location/deviceLocation";
import { createPhoneMap } from "@/services/map/phoneMap";
import { secureStore } from "@/services/storage/secureStore";
import { createPhoneWidgets, registerWidgetTask } from "@/widgets/phoneWidgets";
import { createControlledServices, standInAccess } from "../controls/controlledServices";
import { createStoredControls } from "../controls/storedControls";
import { createServedBusData } from "../database/servedBusData";
import { serverPacks } from "../map/serverPacks";
import { BUNDLED_DATABASE_PATH, type PhonePreviewConfig } from "../server/protocol";
import { createTestStore } from "../store/testStore";
import type { Preview } from "./PreviewShell";

/** The phone's real map, files and widgets, with the test store and the stand-in server's data. */
export function createPreview(): Preview {
  const config: PhonePreviewConfig = JSON.parse(Constants.expoConfig?.extra?.preview);
  const { serverUrl, isLive } = config;
  const { accountKey, hasGoogleKey } = readBuildConfig();
  const access = isLive ? { baseUrl: DATAMALL_URL, accountKey } : standInAccess(serverUrl, "normal");
  const controls = createStoredControls();

  const services = {
    ...createControlledServices({
      controls,
      serverUrl,
      fetch,
      download: downloadToCache,
      location: createDeviceLocation(),
      connectivity: createDeviceConnectivity(),
      liveDataMall: createDataMall({ ...access, fetch }),
    }),
    busData: createServedBusData({ databaseUrl: serverUrl + BUNDLED_DATABASE_PATH, version: config.bundled }),
    map: createPhoneMap({ hasGoogleKey, packs: serverPacks(serverUrl) }),
    storage: AsyncStorage,
    secrets: secureStore,
    entitlements: createTestStore(controls),
  };
  registerWidgetTask(services);

  return {
    config,
    controls,
    onReset: () => void AsyncStorage.clear().then(() => reloadAppAsync()),
    services: { ...services, widgets: createPhoneWidgets(services, access) },
  };
}
