import { type Bounds, isWithin, type LatLon, SERVICE_AREA } from "../geo";
import { type Point, project, unproject } from "./mercator";

/** Zoom is the slippy-map kind: the world is 256 × 2^zoom points wide. */
export interface Camera {
  centre: LatLon;
  zoom: number;
}

/** `centre` is the middle of the map less its padding; `bounds` is all that it shows. */
export interface Viewport extends Camera {
  bounds: Bounds;
}

/** In points: the edges of the map that other views cover. */
export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** The whole island fits a 320 pt screen with room to spare. */
export const MIN_ZOOM = 9.5;
export const MAX_ZOOM = 18;

/** Fitting goes no closer than this, so that a lone point keeps its surroundings. */
const MAX_FIT_ZOOM = 16;
/** Leaves room for the markers on the outermost points. */
const FIT_MARGIN = 24;

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function isWithinLimits({ centre, zoom }: Camera): boolean {
  return isWithin(centre, SERVICE_AREA) && zoom === clampZoom(zoom);
}

/** The nearest camera that stays over Singapore and within the zoom limits. */
export function clampCamera({ centre, zoom }: Camera): Camera {
  const { south, west, north, east } = SERVICE_AREA;
  return {
    centre: { lat: clamp(centre.lat, south, north), lon: clamp(centre.lon, west, east) },
    zoom: clampZoom(zoom),
  };
}

/** The closest camera that shows every point clear of the padding. With no points it shows all of Singapore. */
export function fitCamera(points: readonly LatLon[], size: Size, padding: Padding): Camera {
  const { south, west, north, east } = points.length > 0 ? boundsAround(points) : SERVICE_AREA;
  const topLeft = project({ lat: north, lon: west }, 0);
  const bottomRight = project({ lat: south, lon: east }, 0);
  const width = Math.max(1, size.width - padding.left - padding.right - 2 * FIT_MARGIN);
  const height = Math.max(1, size.height - padding.top - padding.bottom - 2 * FIT_MARGIN);
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    centre: unproject(midpoint(topLeft, bottomRight), 0),
    zoom: clamp(Math.log2(scale), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}

/** All that a map of this size shows when the camera's centre is in the middle of its padded area. */
export function visibleBounds({ centre, zoom }: Camera, size: Size, padding: Padding): Bounds {
  const focus = project(centre, zoom);
  const offset = paddedMiddle(size, padding);
  const left = focus.x - offset.x;
  const top = focus.y - offset.y;
  const northWest = unproject({ x: left, y: top }, zoom);
  const southEast = unproject({ x: left + size.width, y: top + size.height }, zoom);
  return { south: southEast.lat, west: northWest.lon, north: northWest.lat, east: southEast.lon };
}

/** The inverse of `visibleBounds`. */
export function viewportShowing(bounds: Bounds, size: Size, padding: Padding): Viewport {
  const northWest = { lat: bounds.north, lon: bounds.west };
  const widthAtZoomZero = project({ ...northWest, lon: bounds.east }, 0).x - project(northWest, 0).x;
  // Rounded, so that a map at zoom 16 never reports 15.999999.
  const zoom = Number(Math.log2(size.width / widthAtZoomZero).toFixed(2));
  const topLeft = project(northWest, zoom);
  const offset = paddedMiddle(size, padding);
  return { centre: unproject({ x: topLeft.x + offset.x, y: topLeft.y + offset.y }, zoom), zoom, bounds };
}

function boundsAround(points: readonly LatLon[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

function paddedMiddle({ width, height }: Size, { top, right, bottom, left }: Padding): Point {
  return midpoint({ x: left, y: top }, { x: width - right, y: height - bottom });
}

function midpoint(from: Point, to: Point): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}
