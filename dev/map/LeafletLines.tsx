import { type Map as LeafletMap, Polyline } from "leaflet";
import { type ReactNode, useLayoutEffect, useState } from "react";
import type { MapLine } from "@/domain/map/surface";
import { toLatLng } from "./latLng";

export function LeafletLines({ map, lines }: { map: LeafletMap; lines: readonly MapLine[] }): ReactNode {
  // Keyed by position: Leaflet stacks lines in the order that they were added, which then is always the list's.
  return lines.map((line, position) => <Line key={position} map={map} {...line} />);
}

function Line({ map, points, colour, width }: MapLine & { map: LeafletMap }): null {
  const [polyline] = useState(() => new Polyline([], { interactive: false }));

  useLayoutEffect(() => void polyline.setLatLngs(points.map(toLatLng)), [polyline, points]);
  useLayoutEffect(() => void polyline.setStyle({ color: colour, weight: width }), [polyline, colour, width]);
  useLayoutEffect(() => {
    polyline.addTo(map);
    return () => void polyline.remove();
  }, [map, polyline]);

  return null;
}
