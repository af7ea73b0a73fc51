import type { Incident } from "@/domain/incidents/incident";

export interface IncidentSource {
  /** Every incident now reported. Rejects with a `FetchFailure`. */
  getIncidents(): Promise<Incident[]>;
}
