import { type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SERVICE_AREA } from "@/domain/geo";
import type { Size, Viewport } from "@/domain/map/camera";
import type { Focus, Neighbours } from "@/domain/route/focus";
import { uncoveredBounds } from "@/domain/route/framing";
import type { Track } from "@/domain/route/track";
import { MORE_BUSES } from "@/domain/route/wording";
import { useLiveBuses } from "@/hooks/route/useLiveBuses";
import { useRouteCamera } from "@/hooks/route/useRouteCamera";
import { useBackButton } from "@/hooks/useBackButton";
import { CONTENT_COLUMN, MARGIN } from "@/theme/metrics";
import { IncidentCard } from "../incidents/IncidentCard";
import { layout } from "../ui/layout";
import { RouteBar } from "./RouteBar";
import { RouteMap } from "./RouteMap";
import { RoutePanel } from "./RoutePanel";
import { ServiceCycler } from "./ServiceCycler";
import { useRouteIncidents } from "./useRouteIncidents";
import { useRouteLayout } from "./useRouteLayout";

interface RouteViewProps {
  tracks: readonly Track[];
  focus: Focus;
  neighbours: Neighbours | null;
  caveat: string | null;
  size: Size;
  isCovered: boolean;
  onFocus: (focus: Focus) => void;
  onCycle: (serviceNo: string) => void;
  onOpenStop: (stopCode: string) => void;
  onBack: () => void;
}

export function RouteView(props: RouteViewProps): ReactElement {
  const { tracks, focus, neighbours, caveat, size, isCovered, onFocus, onCycle, onOpenStop, onBack } = props;
  const { barTop, panelHeights, underBar, underNote } = useRouteLayout(size);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isPulledUp, setIsPulledUp] = useState(false);
  const lowerPanel = useCallback(() => setIsPulledUp(false), []);
  useBackButton(isPulledUp && !isCovered ? lowerPanel : undefined);

  const mapBounds = useMemo(() => viewport && uncoveredBounds(viewport, size, underBar), [size, underBar, viewport]);
  const live = useLiveBuses(focus, isPulledUp ? SERVICE_AREA : mapBounds, !isCovered);
  const note = live.warning ?? (live.hasMore ? MORE_BUSES : null);
  const padding = note === null ? underBar : underNote;
  const camera = useRouteCamera({ focus, buses: live.buses, size, padding, viewport });
  const incidents = useRouteIncidents(focus.track);
  const shared = { focus, live, onFocus, onOpenStop };

  return (
    // Without collapsable={false}, toggling aria-hidden reparents the native map view, which drops its overlays.
    <View collapsable={false} style={layout.fill} aria-hidden={isCovered}>
      <RouteMap
        {...shared}
        camera={camera}
        padding={padding}
        viewport={viewport}
        incidentMarkers={incidents.markers}
        onViewportChange={setViewport}
      />
      <View style={[styles.overMap, { marginTop: barTop, marginBottom: padding.bottom }]}>
        <RouteBar
          framing={camera.framing}
          note={note}
          onFrame={(framing) => {
            camera.setFraming(framing);
            lowerPanel();
          }}
          onBack={onBack}
        >
          <ServiceCycler service={focus.track.service} neighbours={neighbours} onCycle={onCycle} />
        </RouteBar>
        {incidents.selected && <IncidentCard incident={incidents.selected} onClose={incidents.deselect} />}
      </View>
      <RoutePanel
        {...shared}
        tracks={tracks}
        caveat={caveat}
        heights={panelHeights}
        isPulledUp={isPulledUp}
        onPull={setIsPulledUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overMap: {
    ...CONTENT_COLUMN,
    flex: 1,
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingBottom: 8,
    pointerEvents: "box-none",
  },
});
