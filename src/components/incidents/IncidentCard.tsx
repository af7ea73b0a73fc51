import type { ReactElement } from "react";
import type { Incident } from "@/domain/incidents/incident";
import { describeStartTime, INCIDENT_NAMES } from "@/domain/incidents/wording";
import { useNow } from "@/hooks/useClock";
import { MapCard } from "../map/MapCard";
import { Text } from "../ui/Text";
import { IncidentSymbol } from "./IncidentSymbol";

export function IncidentCard({ incident, onClose }: { incident: Incident; onClose: () => void }): ReactElement {
  return (
    <MapCard
      title={INCIDENT_NAMES[incident.type]}
      subtitle={describeStartTime(incident, useNow())}
      symbol={<IncidentSymbol type={incident.type} size={38} />}
      onClose={onClose}
    >
      <Text>{incident.message}</Text>
    </MapCard>
  );
}
