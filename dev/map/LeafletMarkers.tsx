import type { Map as LeafletMap, Point, ZoomAnimEvent } from "leaflet";
import { memo, type MouseEvent, type ReactNode, useCallback, useEffect, useRef } from "react";
import { createPortal } from "react-dom";
import { CITY_CENTRE } from "@/domain/geo";
import { MAX_ZOOM } from "@/domain/map/camera";
import { project } from "@/domain/map/mercator";
import type { MapMarker } from "@/domain/map/surface";
import { MarkerContent } from "@/services/map/MarkerContent";
import { toLatLng } from "./latLng";

interface Props {
  map: LeafletMap;
  markers: readonly MapMarker<ReactNode>[];
}

const ORIGIN = project(CITY_CENTRE, MAX_ZOOM);

/**
 * One portal holds every marker, since React attaches all its listeners to each portal. A marker knows
 * only its offset from the city centre; map.css places it from where that is on screen.
 */
export function LeafletMarkers({ map, markers }: Props): ReactNode {
  const follow = useCallback((layer: HTMLDivElement) => followZoom(layer, map), [map]);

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

  return createPortal(
    <div ref={follow} onPointerDown={() => (hasDragged.current = false)} onClickCapture={ignoreAfterDrag}>
      {markers.map((marker) => (
        <Marker key={marker.id} {...marker} />
      ))}
    </div>,
    map.getPanes().markerPane,
  );
}

const Marker = memo(function Marker(marker: MapMarker<ReactNode>): ReactNode {
  const { position, size, anchor, zIndex, label, onPress, look, content } = marker;
  const { x, y } = project(position, MAX_ZOOM);
  const offset = { "--x": `${x - ORIGIN.x}px`, "--y": `${y - ORIGIN.y}px` };
  const shared = {
    className: "map-marker leaflet-zoom-animated",
    style: { ...size, ...offset, zIndex, left: -anchor.x * size.width, top: -anchor.y * size.height },
    "aria-label": label ?? undefined,
    children: <MarkerContent look={look}>{content}</MarkerContent>,
  };
  if (onPress) return <button {...shared} type="button" onClick={() => onPress()} />;
  return <div {...shared} role="img" aria-hidden={label === null} />;
});

function followZoom({ style }: HTMLElement, map: LeafletMap): () => void {
  const setView = (zoom: number, pixelOrigin: Point): void => {
    const { x, y } = map.project(toLatLng(CITY_CENTRE), zoom).subtract(pixelOrigin);
    style.setProperty("--origin-x", `${x}px`);
    style.setProperty("--origin-y", `${y}px`);
    style.setProperty("--scale", String(2 ** (zoom - MAX_ZOOM)));
    style.setProperty("--pixel", `${1 / devicePixelRatio}px`);
  };
  const catchUp = (): void => setView(map.getZoom(), map.getPixelOrigin());
  const events = {
    zoom: catchUp,
    viewreset: catchUp,
    zoomanim: ({ center, zoom }: ZoomAnimEvent): void =>
      setView(zoom, map.project(center, zoom).subtract(map.containerPointToLayerPoint(map.getSize().divideBy(2)))),
  };
  catchUp();
  map.on(events);
  return () => void map.off(events);
}
