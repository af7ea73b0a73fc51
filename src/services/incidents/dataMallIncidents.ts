import { failureReason, FetchFailure } from "@/domain/feed/fetchFailure";
import type { DataMall } from "../datamall/dataMall";
import { readAllPages } from "../datamall/paging";
import type { IncidentSource } from "./IncidentSource";
import { parseIncidents, rowsOfPage } from "./parseIncidents";

export function createIncidentSource(dataMall: DataMall): IncidentSource {
  const getPage = async (skip: number): Promise<unknown[]> =>
    rowsOfPage(await dataMall.get("TrafficIncidents", { $skip: String(skip) }));

  return {
    async getIncidents() {
      try {
        return parseIncidents(await readAllPages(getPage), Date.now());
      } catch (error) {
        throw new FetchFailure(failureReason(error));
      }
    },
  };
}
