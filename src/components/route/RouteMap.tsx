import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { Padding, Viewport } from "@/domain/map/camera";
import type { MapMarker } from "@/domain/map/surface";
import type { Focus } from "@/domain/route/focus";
import { callTapped } from "@/domain/route/signs";
import type { LiveBuses } from "@/hooks/route/useLiveBuses";
import type { RouteCamera } from "@/hooks/route/useRouteCamera";
import { useRiderLocation } from "@/hooks/useLocation";
import { useTheme } from "@/theme/theme";
import { BaseMap } from "../map/BaseMap";
import { riderMarker } from "../map/riderMarker";
import { withDeferredRender } from "../ui/withDeferredRender";
import { focusMarker } from "./lineMarkers";
import { useBusMarkers, useLineMarkers } from "./useRouteMarkers";

const LINE_WIDTH = 4;
/** Sets the line off from any map style. */
const CASING_WIDTH = 7;

interface RouteMapProps {
  focus: Focus;
  live: LiveBuses;
  camera: RouteCamera;
  padding: Padding;
  viewport: Viewport | null;
  incidentMarkers: readonly MapMarker<ReactNode>[];
  onViewportChange: (viewport: Viewport) => void;
  onFocus: (focus: Focus) => void;
  onOpenStop: (stopCode: string) => void;
}

/** The only part of the screen that renders while buses glide. */
export const RouteMap = withDeferredRender(function RouteMap(props: RouteMapProps): ReactElement {
  const { focus, live, padding, viewport, incidentMarkers, onViewportChange, onFocus, onOpenStop } = props;
  const { mapRef, initialCamera, setFraming, onTouch } = props.camera;
  const { track } = focus;
  const { accent, card } = useTheme().colours;
  const lines = useMemo(
    () => [
      { id: "casing", points: track.points, colour: card, width: CASING_WIDTH },
      { id: "route", points: track.points, colour: accent, width: LINE_WIDTH },
    ],
    [accent, card, track],
  );
  const focused = useMemo(() => focusMarker(focus, () => onOpenStop(focus.call.stop.code)), [focus, onOpenStop]);
  const lineMarkers = useLineMarkers(track, viewport, onFocus);
  const busMarkers = useBusMarkers(focus, live, (viewport ?? initialCamera).zoom);
  const rider = useRiderLocation().position;
  const isUnderFocus = ({ position, onPress }: MapMarker<ReactNode>): boolean =>
    onPress !== undefined && position === focused.position;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponderCapture={() => {
        onTouch();
        return false;
      }}
    >
      <BaseMap
        ref={mapRef}
        initialCamera={initialCamera}
        padding={padding}
        lines={lines}
        markers={[
          focused,
          ...busMarkers,
          ...incidentMarkers,
          ...(rider ? [riderMarker(rider)] : []),
          ...lineMarkers.filter((marker) => !isUnderFocus(marker)),
        ]}
        onViewportChange={(next, isByRider) => {
          onViewportChange(next);
          if (isByRider) setFraming("rider");
        }}
        onPress={(position) => {
          const call = viewport && callTapped(track, position, viewport.zoom);
          if (call) onFocus({ track, call });
        }}
      />
    </View>
  );
});
