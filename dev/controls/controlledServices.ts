import { createArrivalSource } from "@/services/arrivals/dataMallArrivals";
import type { Connectivity } from "@/services/connectivity/Connectivity";
import { createDataMall, type DataMall, type DataMallConfig } from "@/services/datamall/dataMall";
import type { LocationSource } from "@/services/location/LocationSource";
import type { Services } from "@/services/Services";
import { apiPath } from "../server/protocol";
import { type Controls, followControl, PLACES } from "./controls";

export interface Surroundings {
  controls: Controls;
  serverUrl: string;
  fetch: DataMallConfig["fetch"];
  location: LocationSource;
  connectivity: Connectivity;
  /** Answers in place of the stand-in server while no fault is chosen. */
  liveDataMall?: DataMall;
}

type ControlledServices = Pick<Services, "arrivals" | "location" | "connectivity">;

/** The app's real sources, pointed at whichever scenario, place and network the control panel has chosen. */
export function createControlledServices(surroundings: Surroundings): ControlledServices {
  const { controls, location, connectivity } = surroundings;
  const dataMall = controlledDataMall(surroundings);
  return {
    arrivals: createArrivalSource(dataMall),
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

function controlledDataMall({ controls, serverUrl, fetch, liveDataMall }: Surroundings): DataMall {
  return {
    get(path, query) {
      const { api } = controls.get();
      const standIn = createDataMall({ baseUrl: serverUrl + apiPath(api), accountKey: "stand-in", fetch });
      return (api === "normal" && liveDataMall ? liveDataMall : standIn).get(path, query);
    },
  };
}
