import type { DataMall } from "../datamall/dataMall";
import type { ArrivalSource } from "./ArrivalSource";
import { parseArrivals } from "./parseArrivals";

export function createArrivalSource(dataMall: DataMall): ArrivalSource {
  return {
    async getArrivals(stopCode) {
      const answer = await dataMall.get("v3/BusArrival", { BusStopCode: stopCode });
      return parseArrivals(answer, stopCode, Date.now());
    },
  };
}
