import type { Incident, IncidentType } from "../incidents/incident";
import { degreesPerPoint } from "./clusters";
import { project, unproject } from "./mercator";
import { spreadApart } from "./spread";

const GRAVEST_FIRST: readonly IncidentType[] = ["accident", "breakdown", "other", "roadworks"];

/** In points. */
const SYMBOL_WIDTH = 28;

/** From afar, where a nudge would be a mile: of incidents that would cover each other, only the gravest shows. */
export function thinIncidents(incidents: readonly Incident[], zoom: number): Incident[] {
  const clearance = SYMBOL_WIDTH * degreesPerPoint(zoom);
  const shown: Incident[] = [];
  for (const incident of GRAVEST_FIRST.flatMap((type) => incidents.filter((other) => other.type === type))) {
    const isClear = shown.every(({ lat, lon }) => Math.hypot(lat - incident.lat, lon - incident.lon) >= clearance);
    if (isClear) shown.push(incident);
  }
  return shown;
}

/** From close by: every incident, nudged clear of the others. */
export function spreadIncidents(incidents: readonly Incident[], zoom: number): Incident[] {
  const points = incidents.map((incident) => ({ ...project(incident, zoom), incident }));
  return spreadApart(points, []).map((point) => ({ ...point.incident, ...unproject(point, zoom) }));
}
