// DataMall's wire format, with LTA's own field names.

import { DATAMALL_URL } from "@/services/datamall/dataMall";

export interface WireBus {
  OriginCode: string;
  DestinationCode: string;
  EstimatedArrival: string;
  Monitored: 0 | 1;
  Latitude: string;
  Longitude: string;
  VisitNumber: string;
  Load: "SEA" | "SDA" | "LSD" | "";
  Feature: "WAB" | "";
  Type: "SD" | "DD" | "BD" | "";
}

export interface WireService {
  ServiceNo: string;
  Operator: string;
  NextBus: WireBus;
  NextBus2: WireBus;
  NextBus3: WireBus;
}

export interface ArrivalAnswer {
  "odata.metadata": string;
  BusStopCode: string;
  Services: WireService[];
}

export interface WireIncident {
  Type: string;
  Latitude: number;
  Longitude: number;
  Message: string;
}

export interface IncidentAnswer {
  "odata.metadata": string;
  value: WireIncident[];
}

export const UNUSED_SLOT: WireBus = {
  OriginCode: "",
  DestinationCode: "",
  EstimatedArrival: "",
  Monitored: 0,
  Latitude: "",
  Longitude: "",
  VisitNumber: "",
  Load: "",
  Feature: "",
  Type: "",
};

export const QUOTA_FAULT = {
  fault: {
    faultstring: "Rate limit quota violation.",
    detail: { errorcode: "policies.ratelimit.QuotaViolation" },
  },
};

const PAGE_SIZE = 500;

/** Services are ordered as text: 12, 12e, 175, 2. */
export function arrivalAnswer(stopCode: string, services: readonly WireService[]): ArrivalAnswer {
  const ordered = services.toSorted((left, right) => left.ServiceNo.localeCompare(right.ServiceNo, "en"));
  return { "odata.metadata": `${DATAMALL_URL}/v3/BusArrival`, BusStopCode: stopCode, Services: ordered };
}

export function incidentAnswer(incidents: readonly WireIncident[], skip: number): IncidentAnswer {
  return { "odata.metadata": `${DATAMALL_URL}/$metadata#IncidentSet`, value: incidents.slice(skip, skip + PAGE_SIZE) };
}
