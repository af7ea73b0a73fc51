import type { ReactNode } from "react";
import type { Incident } from "@/domain/incidents/incident";
import { describeIncident } from "@/domain/incidents/wording";
import { CENTRE_ANCHOR, type MapMarker } from "@/domain/map/surface";
import { LAYERS, THUMB_SIZE } from "../map/markerLayout";
import { IncidentSymbol } from "./IncidentSymbol";

export function incidentMarker(incident: Incident, isSelected: boolean, onPress: () => void): MapMarker<ReactNode> {
  return {
    id: `incident/${incident.id}`,
    position: incident,
    size: THUMB_SIZE,
    anchor: CENTRE_ANCHOR,
    zIndex: isSelected ? LAYERS.selected : LAYERS.incident,
    label: describeIncident(incident),
    onPress,
    look: `${incident.type}/${isSelected}`,
    content: <IncidentSymbol type={incident.type} size={isSelected ? 40 : 28} />,
  };
}
