import "./map.css";
import type { Map as LeafletMap } from "leaflet";
import { type ReactNode, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { flushSync } from "react-dom";
import type { MapSurfaceProps } from "@/services/map/MapService";
import { LeafletLines } from "./LeafletLines";
import { LeafletMarkers } from "./LeafletMarkers";
import { type MountedLeaflet, mountLeaflet } from "./mountLeaflet";
import type { TileStore } from "./tileStore";
import { useTileLayer } from "./useTileLayer";

interface Props extends MapSurfaceProps {
  store: TileStore;
}

export function LeafletSurface({ ref, ...props }: Props): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const mounted = useRef<MountedLeaflet>(null);
  const latestProps = useRef(props);
  const [leaflet, setLeaflet] = useState<MountedLeaflet | null>(null);

  useLayoutEffect(() => {
    latestProps.current = props;
  });
  useImperativeHandle(ref, () => ({ moveCamera: (move) => leaflet?.moveCamera(move) }), [leaflet]);

  useEffect(() => {
    const element = container.current;
    if (!element) return undefined;
    const observer = new ResizeObserver(() => {
      // A hidden tab has no size, and the map keeps its last one.
      if (element.clientWidth === 0 || element.clientHeight === 0) return;
      mounted.current ??= mountLeaflet(element, () => latestProps.current);
      // The handle must work by the time the first viewport is reported.
      flushSync(() => setLeaflet(mounted.current));
      mounted.current.resize();
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      // Fast Refresh runs effects again in place, and the layers still need their map then.
      if (!element.isConnected) mounted.current?.unmount();
    };
  }, []);

  return (
    <>
      <div ref={container} className="map-surface" role="group" aria-label="Map" />
      {leaflet && <Layers {...props} map={leaflet.map} />}
    </>
  );
}

function Layers({ map, store, mapStyle, lines, markers, onStatusChange }: Props & { map: LeafletMap }): ReactNode {
  useTileLayer(map, store, mapStyle, onStatusChange);
  return (
    <>
      <LeafletLines map={map} lines={lines} />
      <LeafletMarkers map={map} markers={markers} />
    </>
  );
}
