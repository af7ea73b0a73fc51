import type { LatLon } from "../geo";
import type { Instant } from "../time";

export type IncidentType = "accident" | "roadworks" | "breakdown" | "other";

export interface Incident extends LatLon {
  id: string;
  type: IncidentType;
  message: string;
  startTime: Instant | null;
}
