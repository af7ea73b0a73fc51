import { DomUtil, type Map as LeafletMap, type Point, type ZoomAnimEvent } from "leaflet";
import { memo, type MouseEvent, type ReactNode, useCallback, useEffect, useRef } from "react";
import { createPortal } from "react-dom";
import type { LatLon } from "@/domain/geo";
import type { MapMarker } from "@/domain/map/surface";
import { MarkerContent } from "@/services/map/MarkerContent";
import { toLatLng } from "./latLng";

interface Props {
  map: LeafletMap;
  markers: readonly MapMarker<ReactNode>[];
}

/** All markers share one portal: React listens for every kind of event on each, which is slow with one for each marker. */
export function LeafletMarkers({ map, markers }: Props): ReactNode {
  const hasDragged = useRef(false);
  useEffect(() => {
    const events = { dragstart: (): boolean => (hasDragged.current = true) };
    map.on(events);
    return () => void map.off(events);
  }, [map]);

  // A marker moves with the map, so a drag that starts on one also ends on it. A key's click has no count.
  const ignoreAfterDrag = (click: MouseEvent): void => {
    if (hasDragged.current && click.detail > 0) click.stopPropagation();
  };

  const pane = map.getPane("markerPane");
  return (
    pane &&
    createPortal(
      <div onPointerDown={() => (hasDragged.current = false)} onClickCapture={ignoreAfterDrag}>
        {markers.map((marker) => (
          <Marker key={marker.id} map={map} marker={marker} />
        ))}
      </div>,
      pane,
    )
  );
}

const Marker = memo(function Marker({ map, marker }: { map: LeafletMap; marker: MapMarker<ReactNode> }): ReactNode {
  const {
    position: { lat, lon },
    size,
    anchor,
    zIndex,
    label,
    onPress,
    look,
    content,
  } = marker;
  const pin = useCallback(
    (element: HTMLElement | null) => (element ? keepAt(element, { lat, lon }, map) : undefined),
    [map, lat, lon],
  );
  const shared = {
    ref: pin,
    className: "map-marker leaflet-zoom-animated",
    style: { ...size, zIndex, left: -anchor.x * size.width, top: -anchor.y * size.height },
    "aria-label": label ?? undefined,
    children: <MarkerContent look={look}>{content}</MarkerContent>,
  };
  if (onPress) return <button {...shared} type="button" onClick={() => onPress()} />;
  return <div {...shared} role="img" aria-hidden={label === null} />;
});

/** Holds an element over a place, until the returned function is called. */
function keepAt(element: HTMLElement, position: LatLon, map: LeafletMap): () => void {
  const latLng = toLatLng(position);
  const moveTo = (point: Point): void =>
    DomUtil.setPosition(element, point.multiplyBy(devicePixelRatio).round().divideBy(devicePixelRatio));
  const place = (): void => moveTo(map.project(latLng).subtract(map.getPixelOrigin()));
  const events = {
    zoom: place,
    viewreset: place,
    zoomanim: ({ center, zoom }: ZoomAnimEvent): void => {
      const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
      moveTo(map.project(latLng, zoom).subtract(map.project(center, zoom)).add(middle));
    },
  };
  place();
  map.on(events);
  return () => void map.off(events);
}
