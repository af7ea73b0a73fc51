import type { ArrivalSource } from "./arrivals/ArrivalSource";
import type { BusData } from "./busData/BusData";
import type { Connectivity } from "./connectivity/Connectivity";
import type { DatasetSource } from "./dataset/DatasetSource";
import type { Entitlements } from "./entitlements/Entitlements";
import type { IncidentSource } from "./incidents/IncidentSource";
import type { LocationSource } from "./location/LocationSource";
import type { MapService } from "./map/MapService";
import type { KeyValueStore } from "./storage/KeyValueStore";
import type { HomeWidgets } from "./widgets/HomeWidgets";

/** Everything outside the app. Each entry point hands in its own. */
export interface Services {
  arrivals: ArrivalSource;
  incidents: IncidentSource;
  busData: BusData;
  dataset: DatasetSource;
  map: MapService;
  location: LocationSource;
  connectivity: Connectivity;
  /** Favourites and settings. */
  storage: KeyValueStore;
  /** The cached entitlement. */
  secrets: KeyValueStore;
  /** Null in a build with no billing, which can never grant Pro. */
  entitlements: Entitlements | null;
  widgets: HomeWidgets;
}
