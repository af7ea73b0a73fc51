import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { isWithin, SERVICE_AREA } from "@/domain/geo";
import { arrangeMarkers, type MapContents, zoomIntoCluster } from "@/domain/map/arrangeMarkers";
import type { Padding, Size } from "@/domain/map/camera";
import type { MapLine } from "@/domain/map/surface";
import { useRequiredCatalogue } from "@/hooks/useBusData";
import { useRiderLocation } from "@/hooks/useLocation";
import { useMapCamera } from "@/hooks/useMapCamera";
import { incidentMarker } from "../incidents/incidentMarker";
import { BaseMap } from "./BaseMap";
import { riderMarker } from "./riderMarker";
import { clusterMarker, nameMarker, stopMarker } from "./stopMarkers";

const NO_LINES: MapLine[] = [];

interface StopMapProps extends Omit<MapContents, "stops"> {
  size: Size;
  padding: Padding;
  openIncidentId: string | undefined;
  onOpenStop: (stopCode: string) => void;
  onOpenIncident: (incidentId: string) => void;
  /** A tap on the map itself. */
  onPress: () => void;
}

/** The Map tab's map: every stop, the incidents and the rider. */
export function StopMap(props: StopMapProps): ReactElement {
  const { size, padding, incidents, openStop, openIncidentId, onOpenStop, onOpenIncident, onPress } = props;
  const stops = useRequiredCatalogue()?.stops;
  const { position: rider } = useRiderLocation();
  const { cameraProps, viewport, moveTo, onGrab } = useMapCamera(padding);

  const shown = useMemo(
    () =>
      stops && viewport && { ...arrangeMarkers({ stops, incidents, openStop }, viewport, size), zoom: viewport.zoom },
    [incidents, openStop, size, stops, viewport],
  );

  const markers = [
    ...(rider && isWithin(rider, SERVICE_AREA) ? [riderMarker(rider)] : []),
    ...(openStop ? [stopMarker(openStop, openStop, true, () => onOpenStop(openStop.code))] : []),
  ];
  if (shown) {
    for (const { stop, position, tag } of shown.pins) {
      markers.push(stopMarker(stop, position, false, () => onOpenStop(stop.code)));
      if (tag) markers.push(nameMarker(stop, position, tag));
    }
    for (const cluster of shown.clusters) {
      markers.push(clusterMarker(cluster, () => moveTo(cluster, zoomIntoCluster(shown.zoom))));
    }
    for (const incident of shown.incidents) {
      const open = (): void => {
        moveTo(incident);
        onOpenIncident(incident.id);
      };
      markers.push(incidentMarker(incident, incident.id === openIncidentId, open));
    }
  }

  // Only listens: the gesture is left to the map.
  const noticeDrag = (): boolean => {
    onGrab();
    return false;
  };

  return (
    <View style={StyleSheet.absoluteFill} onMoveShouldSetResponderCapture={noticeDrag}>
      <BaseMap {...cameraProps} padding={padding} markers={markers} lines={NO_LINES} onPress={onPress} />
    </View>
  );
}
