import type { ReactElement } from "react";
import { MAP_STYLE_NAMES } from "@/domain/map/mapStyle";
import { useMapStyle, useSetting } from "@/hooks/useSettings";
import { LinkRow, SwitchRow } from "../ui/Row";
import { Section } from "../ui/Section";

export function MapSection({ onOpenStyles }: { onOpenStyles: () => void }): ReactElement {
  const [showIncidents, setShowIncidents] = useSetting("showIncidents");
  return (
    <Section title="Map">
      <SwitchRow icon="warning-outline" label="Incidents on map" isOn={showIncidents} onChange={setShowIncidents} />
      <LinkRow icon="layers-outline" label="Map style" value={MAP_STYLE_NAMES[useMapStyle()]} onPress={onOpenStyles} />
    </Section>
  );
}
