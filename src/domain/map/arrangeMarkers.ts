import { type Bounds, isWithin, type LatLon, nearest } from "../geo";
import type { Incident } from "../incidents/incident";
import type { BusStop } from "../network";
import type { Size, Viewport } from "./camera";
import { type Cluster, clusterPlaces, degreesPerPoint } from "./clusters";
import { type Point, project, unproject } from "./mercator";
import { type NameTag, placeNameTags } from "./nameTags";
import { spreadIncidents, thinIncidents } from "./placeIncidents";
import { spreadApart } from "./spread";

/** From here in, every stop has a marker of its own. */
export const STREET_ZOOM = 16;
export const NAMES_ZOOM = 17;

/** Android draws each marker as a bitmap, and slows beyond about this many. */
export const MAX_MARKERS = 150;
const MAX_INCIDENTS = 40;
/** The rider and the open stop. */
const RESERVED_MARKERS = 2;

/** In points: markers this far off screen are ready for a short pan. */
const OVERDRAW = 60;
const SMALLEST_CELL = 88;
const MOST_CELLS_IN_VIEW = 70;

export interface StopPin {
  stop: BusStop;
  /** The stop's own, unless it has been nudged clear of a neighbour. */
  position: LatLon;
  tag: NameTag | null;
}

export interface Arrangement {
  clusters: Cluster<BusStop>[];
  pins: StopPin[];
  incidents: Incident[];
}

export interface MapContents {
  stops: readonly BusStop[];
  incidents: readonly Incident[];
  /** It has a marker of its own at every zoom, so it is left out of the arrangement. */
  openStop: BusStop | undefined;
}

/** Which markers a viewport shows, and where. */
export function arrangeMarkers(contents: MapContents, viewport: Viewport, size: Size): Arrangement {
  const { openStop } = contents;
  // In half steps, so that a slight pinch rearranges nothing.
  const zoom = Math.floor(viewport.zoom * 2) / 2;
  const bounds = widen(viewport.bounds, OVERDRAW * degreesPerPoint(viewport.zoom));
  const isInView = (place: LatLon): boolean => isWithin(place, bounds);
  const placeIncidents = zoom >= STREET_ZOOM ? spreadIncidents : thinIncidents;
  const incidents = mostCentral(placeIncidents(contents.incidents, zoom).filter(isInView), viewport, MAX_INCIDENTS);
  const obstacles = (openStop ? [...incidents, openStop] : incidents).map((place) => project(place, zoom));
  const room = MAX_MARKERS - RESERVED_MARKERS - incidents.length;
  const stops = contents.stops.filter((stop) => stop !== openStop);

  if (zoom >= STREET_ZOOM) {
    const shown = mostCentral(stops.filter(isInView), viewport, zoom >= NAMES_ZOOM ? Math.floor(room / 2) : room);
    return { incidents, clusters: [], pins: pinStops(shown, obstacles, zoom) };
  }
  const cellPoints = Math.max(SMALLEST_CELL, Math.sqrt((size.width * size.height) / MOST_CELLS_IN_VIEW));
  const cells = mostCentral(clusterPlaces(stops, viewport.bounds, zoom, cellPoints), viewport, room);
  return { incidents, ...pinCells(cells, obstacles, zoom) };
}

/** Close enough that a tapped cluster comes apart, and about fills the screen. */
export function zoomIntoCluster(zoom: number): number {
  return Math.min(Math.floor(zoom) + 2, STREET_ZOOM);
}

function pinStops(stops: readonly BusStop[], obstacles: readonly Point[], zoom: number): StopPin[] {
  const points = stops.map((stop) => ({ ...project(stop, zoom), stop, name: stop.name }));
  const spread = spreadApart(points, obstacles);
  const tags = zoom >= NAMES_ZOOM ? placeNameTags(spread, obstacles) : [];
  return spread.map((point, index) => ({
    stop: point.stop,
    position: unproject(point, zoom),
    tag: tags[index] ?? null,
  }));
}

function pinCells(
  cells: readonly Cluster<BusStop>[],
  obstacles: readonly Point[],
  zoom: number,
): Omit<Arrangement, "incidents"> {
  const points = cells.map((cell) => ({ ...project(cell, zoom), cell }));
  const placed = spreadApart(points, obstacles).map((point) => ({ ...point.cell, ...unproject(point, zoom) }));
  const clusters = placed.filter(({ members }) => members.length > 1);
  const loners = placed.filter(({ members }) => members.length === 1);
  return {
    clusters,
    pins: loners.map(({ members: [stop], lat, lon }) => ({ stop, position: { lat, lon }, tag: null })),
  };
}

/** Keeps their order, on which nudging depends. */
function mostCentral<Place extends LatLon>(places: Place[], { centre }: Viewport, count: number): Place[] {
  if (places.length <= count) return places;
  const kept = new Set(nearest(places, centre, count).map(({ place }) => place));
  return places.filter((place) => kept.has(place));
}

function widen({ south, west, north, east }: Bounds, degrees: number): Bounds {
  return { south: south - degrees, west: west - degrees, north: north + degrees, east: east + degrees };
}
