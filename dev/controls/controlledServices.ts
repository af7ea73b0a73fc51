import { FetchFailure } from "@/domain/feed/fetchFailure";
import { createArrivalSource } from "@/services/arrivals/dataMallArrivals";
import type { Connectivity } from "@/services/connectivity/Connectivity";
import { createDataMall, type DataMall, type DataMallConfig } from "@/services/datamall/dataMall";
import type { Download } from "@/services/dataset/download";
import { createZipDatasetSource } from "@/services/dataset/zipDatasetSource";
import { createIncidentSource } from "@/services/incidents/dataMallIncidents";
import type { LocationSource } from "@/services/location/LocationSource";
import type { Services } from "@/services/Services";
import { apiPath, type ApiScenario, datasetPath } from "../server/protocol";
import { type Controls, followControl, PLACES } from "./controls";

export interface Surroundings {
  controls: Controls;
  serverUrl: string;
  fetch: DataMallConfig["fetch"];
  download: Download;
  location: LocationSource;
  connectivity: Connectivity;
  /** Answers in place of the stand-in server while no fault is chosen. */
  liveDataMall?: DataMall;
}

type ControlledServices = Pick<Services, "arrivals" | "incidents" | "dataset" | "location" | "connectivity">;

/** The app's real sources, pointed at whichever scenario, place and network the control panel has chosen. */
export function createControlledServices(surroundings: Surroundings): ControlledServices {
  const { controls, serverUrl, download, location, connectivity } = surroundings;
  const dataMall = controlledDataMall(surroundings);
  return {
    arrivals: createArrivalSource(dataMall),
    incidents: createIncidentSource(dataMall),
    dataset: {
      fetchLatest(control) {
        const { dataset, network } = controls.get();
        const source = createZipDatasetSource(
          serverUrl + datasetPath(dataset),
          network === "online" ? download : failToConnect,
        );
        return source.fetchLatest(control);
      },
    },
    location: {
      watch: (listener) =>
        followControl(controls, "place", (place) => {
          if (place === "own") return location.watch(listener);
          if (place === "denied") listener.onDenied();
          else listener.onPosition(PLACES[place]);
          return undefined;
        }),
    },
    connectivity: {
      watch: (listener) =>
        followControl(controls, "network", (network) => {
          if (network === "online") return connectivity.watch(listener);
          listener(false);
          return undefined;
        }),
    },
  };
}

export function standInAccess(serverUrl: string, scenario: ApiScenario): { baseUrl: string; accountKey: string } {
  return { baseUrl: serverUrl + apiPath(scenario), accountKey: "stand-in" };
}

function failToConnect(): Promise<never> {
  return Promise.reject(new Error("The control panel is in flight mode."));
}

function controlledDataMall({ controls, serverUrl, fetch, liveDataMall }: Surroundings): DataMall {
  return {
    get(path, query) {
      const { api, network } = controls.get();
      if (network === "offline") return Promise.reject(new FetchFailure("unreachable"));
      const standIn = createDataMall({ ...standInAccess(serverUrl, api), fetch });
      return (api === "normal" && liveDataMall ? liveDataMall : standIn).get(path, query);
    },
  };
}
