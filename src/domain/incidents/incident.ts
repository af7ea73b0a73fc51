import { closestFraction, type LatLon, metresBetween, pointBetween } from "../geo";
import { DAY, type Instant } from "../time";

export type IncidentType = "accident" | "roadworks" | "breakdown" | "other";

export interface Incident extends LatLon {
  id: string;
  type: IncidentType;
  message: string;
  startTime: Instant | null;
}

/** Takes in a wide road's far lanes, but not the next street. */
const METRES_BESIDE_LINE = 40;

/** Those no more than 24 hours old. One with no start time stays for as long as it is reported. */
export function currentIncidents(incidents: readonly Incident[], now: Instant): Incident[] {
  return incidents.filter(({ startTime }) => startTime === null || now - startTime <= DAY);
}

export function incidentsAlong(incidents: readonly Incident[], line: readonly LatLon[]): Incident[] {
  return incidents.filter((incident) =>
    line.some((to, index) => {
      const from = line[index - 1] ?? to;
      const closest = pointBetween(from, to, closestFraction(incident, from, to));
      return metresBetween(incident, closest) <= METRES_BESIDE_LINE;
    }),
  );
}
