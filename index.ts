import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/app/App";
import { createArrivalSource } from "@/services/arrivals/dataMallArrivals";
import { readBuildConfig } from "@/services/buildConfig";
import { createBundledBusData } from "@/services/busData/bundledBusData";
import { createDeviceConnectivity } from "@/services/connectivity/deviceConnectivity";
import { createDataMall, DATAMALL_URL } from "@/services/datamall/dataMall";
import { downloadToCache } from "@/services/dataset/fileDownload";
import { createZipDatasetSource } from "@/services/dataset/zipDatasetSource";
import { createIncidentSource } from "@/services/incidents/dataMallIncidents";
import { createDeviceLocation } from "@/services/location/deviceLocation";
import { createPhoneMap } from "@/services/map/phoneMap";
import type { Services } from "@/services/Services";
import { secureStore } from "@/services/storage/secureStore";
import { BUNDLED_PACKS } from "@/services/tiles/bundledPacks";
import { createPhoneWidgets, registerWidgetTask } from "@/widgets/phoneWidgets";

const { accountKey, datasetUrl, hasGoogleKey } = readBuildConfig();
const dataMallAccess = { baseUrl: DATAMALL_URL, accountKey };
const dataMall = createDataMall({ ...dataMallAccess, fetch });

const sharedWithWidgets = {
  arrivals: createArrivalSource(dataMall),
  storage: AsyncStorage,
  secrets: secureStore,
  // A store's billing plugs in here: see docs/releasing.md.
  entitlements: null,
};

const services: Services = {
  ...sharedWithWidgets,
  incidents: createIncidentSource(dataMall),
  busData: createBundledBusData(),
  dataset: createZipDatasetSource(datasetUrl, downloadToCache),
  map: createPhoneMap({ hasGoogleKey, packs: BUNDLED_PACKS }),
  location: createDeviceLocation(),
  connectivity: createDeviceConnectivity(),
  widgets: createPhoneWidgets(sharedWithWidgets, dataMallAccess),
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
registerWidgetTask(sharedWithWidgets);
