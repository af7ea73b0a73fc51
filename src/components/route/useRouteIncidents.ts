import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from "react";
import { type Incident, incidentsAlong } from "@/domain/incidents/incident";
import type { MapMarker } from "@/domain/map/surface";
import type { Track } from "@/domain/route/track";
import { useIncidents } from "@/hooks/useIncidents";
import { incidentMarker } from "../incidents/incidentMarker";

interface RouteIncidents {
  markers: MapMarker<ReactNode>[];
  selected: Incident | undefined;
  deselect: () => void;
}

/** The incidents that lie on a route's line. */
export function useRouteIncidents(track: Track): RouteIncidents {
  const { points } = useDeferredValue(track);
  const { incidents } = useIncidents();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const along = useMemo(() => incidentsAlong(incidents, points), [incidents, points]);
  const markers = useMemo(
    () =>
      along.map((incident) => incidentMarker(incident, incident.id === selectedId, () => setSelectedId(incident.id))),
    [along, selectedId],
  );
  const deselect = useCallback(() => setSelectedId(null), []);
  return { markers, selected: along.find(({ id }) => id === selectedId), deselect };
}
