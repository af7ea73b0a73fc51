import { type ReactNode, useMemo } from "react";
import type { Viewport } from "@/domain/map/camera";
import type { MapMarker } from "@/domain/map/surface";
import type { Focus } from "@/domain/route/focus";
import { signsIn } from "@/domain/route/signs";
import { positionAt, type Track, type TrackCall } from "@/domain/route/track";
import { useGlide } from "@/hooks/route/useGlide";
import type { LiveBuses } from "@/hooks/route/useLiveBuses";
import { useWording } from "@/hooks/useWording";
import { busMarker } from "./busMarker";
import { arrowMarker, nameMarker, stopMarker } from "./lineMarkers";
import type { StopKind } from "./StopDot";

type Marker = MapMarker<ReactNode>;

/** Further out than this, full-sized buses would hide the line. */
const DISTANT_ZOOM = 12;

/** A route's ends, stops and arrows. */
export function useLineMarkers(track: Track, viewport: Viewport | null, onFocus: (focus: Focus) => void): Marker[] {
  return useMemo(() => {
    if (!viewport) return [];
    const { stops, arrows } = signsIn(track, viewport);
    const ends = track.route.loopVia === null ? [track.first, track.last] : [track.first];
    const dot = (call: TrackCall, kind: StopKind): Marker =>
      stopMarker({ track, call }, kind, () => onFocus({ track, call }));
    return [
      ...ends.flatMap((call) => [dot(call, "end"), nameMarker({ track, call })]),
      ...stops.map((call) => dot(call, "stop")),
      ...arrows.map(arrowMarker),
    ];
  }, [onFocus, track, viewport]);
}

export function useBusMarkers(focus: Focus, { buses, warning }: LiveBuses, zoom: number): Marker[] {
  const { now, display, nameOf } = useWording(buses.map(({ arrival }) => arrival.estimatedAt));
  const isDistant = zoom < DISTANT_ZOOM;
  const markers = useMemo(
    () => buses.map((bus) => busMarker(bus, { focus, wording: { now, display, nameOf }, warning, isDistant })),
    [buses, display, focus, isDistant, nameOf, now, warning],
  );
  const placing = useGlide(buses);
  return markers.map((marker) => ({ ...marker, position: positionAt(focus.track, placing.get(marker.id) ?? 0) }));
}
