import { MINUTE } from "@/domain/time";
import { UNUSED_SLOT, type WireBus } from "../../dev/server/wire";
import { MORNING } from "./records";

/** A tracked bus to Bedok Int, due this many minutes after MORNING. */
export function wireBus(minutes: number, fields: Partial<WireBus> = {}): WireBus {
  return {
    OriginCode: "17009",
    DestinationCode: "84009",
    EstimatedArrival: new Date(MORNING + minutes * MINUTE).toISOString(),
    Monitored: 1,
    Latitude: "1.3",
    Longitude: "103.82",
    VisitNumber: "1",
    Load: "SEA",
    Feature: "WAB",
    Type: "DD",
    ...fields,
  };
}

export const SCHEDULED = { Monitored: 0, Latitude: "0.0", Longitude: "0.0" } as const;

export function wireService(ServiceNo: string, ...buses: WireBus[]) {
  const [NextBus = UNUSED_SLOT, NextBus2 = UNUSED_SLOT, NextBus3 = UNUSED_SLOT] = buses;
  return { ServiceNo, Operator: "SBST", NextBus, NextBus2, NextBus3 };
}
