import { Map as LeafletMap, SVG } from "leaflet";
import {
  clampCamera,
  isWithinLimits,
  MAX_ZOOM,
  MIN_ZOOM,
  type Size,
  viewportShowing,
  visibleBounds,
} from "@/domain/map/camera";
import type { CameraMove, MapHandle, MapScene } from "@/domain/map/surface";
import { fromLatLng } from "./latLng";

export interface MountedLeaflet extends MapHandle {
  map: LeafletMap;
  /** Takes up the container's new size, and reports the viewport. */
  resize: () => void;
  unmount: () => void;
}

const MOVE_SECONDS = 0.35;
/** In screens: lines are drawn this far beyond the edges, so that a drag does not outrun them. */
const LINE_OVERDRAW = 1;

/** A Leaflet map that keeps to the app's camera rules. The container must have a size. */
export function mountLeaflet(container: HTMLElement, scene: () => MapScene<unknown>): MountedLeaflet {
  const allowsMotion = !matchMedia("(prefers-reduced-motion: reduce)").matches;
  const map = new LeafletMap(container, {
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    trackResize: false,
    zoomSnap: 0,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    bounceAtZoomLimits: false,
    fadeAnimation: allowsMotion,
    zoomAnimation: allowsMotion,
    inertia: allowsMotion,
    renderer: new SVG({ padding: LINE_OVERDRAW }),
  });
  const size = (): Size => ({ width: map.getSize().x, height: map.getSize().y });
  let isByRider = false;
  let isZooming = false;
  let report: ReturnType<typeof setTimeout> | undefined;

  // While it animates a rider's zoom, Leaflet ignores a new view and cannot be removed.
  const afterZoom = (action: () => void): void => {
    if (isZooming) map.once("moveend", () => queueMicrotask(action));
    else action();
  };

  const show = ({ centre, zoom = map.getZoom(), isAnimated }: CameraMove): void => {
    const camera = clampCamera({ centre, zoom });
    const { south, west, north, east } = visibleBounds(camera, size(), scene().padding);
    const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
    isByRider = false;
    if (!isAnimated || !allowsMotion) map.setView(middle, camera.zoom, { animate: false });
    else if (camera.zoom === map.getZoom()) map.panTo(middle, { duration: MOVE_SECONDS });
    else map.flyTo(middle, camera.zoom, { duration: MOVE_SECONDS });
  };

  const reportViewport = (): void => {
    const shown = map.getBounds();
    const bounds = { south: shown.getSouth(), west: shown.getWest(), north: shown.getNorth(), east: shown.getEast() };
    const viewport = viewportShowing(bounds, size(), scene().padding);
    scene().onViewportChange(viewport, isByRider);
    if (isByRider && !isWithinLimits(viewport)) show({ centre: viewport.centre, isAnimated: true });
  };

  // A move that another cuts short also ends, so a report waits a moment to see whether the map is really at rest.
  const cancelReport = (): void => clearTimeout(report);
  const reportSoon = (): void => {
    cancelReport();
    report = setTimeout(reportViewport);
  };

  show({ ...scene().initialCamera, isAnimated: false });
  map.on({
    zoomanim: () => (isZooming = true),
    zoomend: () => (isZooming = false),
    movestart: cancelReport,
    moveend: reportSoon,
    click: ({ latlng, originalEvent: { target } }) => {
      const isOnMarker = target instanceof Element && target.closest("button");
      if (!isOnMarker) scene().onPress?.(fromLatLng(latlng));
    },
  });
  for (const input of ["pointerdown", "wheel", "keydown"]) {
    container.addEventListener(input, () => (isByRider = true), { passive: true });
  }

  return {
    map,
    moveCamera: (move) => afterZoom(() => show(move)),
    resize: () => {
      isByRider = false;
      map.invalidateSize();
      reportSoon();
    },
    unmount: () => {
      map.off("moveend", reportSoon);
      cancelReport();
      afterZoom(() => map.remove());
    },
  };
}
