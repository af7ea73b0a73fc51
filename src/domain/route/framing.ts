import type { Bounds, LatLon } from "../geo";
import { type Camera, fitCamera, type Padding, type Size, visibleBounds } from "../map/camera";
import { nearing, type RouteBus } from "./approach";
import type { Focus } from "./focus";
import { callAt, positionAt } from "./track";

/** In points: room for a bus's tag, a terminus's name and the map's credit. */
const LABEL_ROOM = 20;

const STOPS_BEHIND = 2;
/** The nearest bus is always framed, and the next two if they are this close. */
const FURTHEST_FRAMED_METRES = 5000;
const MOST_FRAMED = 3;

export function framedBuses({ call }: Focus, buses: readonly RouteBus[]): RouteBus[] {
  return nearing(buses)
    .slice(0, MOST_FRAMED)
    .filter(({ metres }, index) => index === 0 || call.metres - metres <= FURTHEST_FRAMED_METRES);
}

/** The road from the buses nearing the focus stop to the stop after it. */
export function approachPoints(focus: Focus, buses: readonly RouteBus[]): LatLon[] {
  const { track, call } = focus;
  const behind = [callAt(track, call.sequence - STOPS_BEHIND), ...framedBuses(focus, buses)];
  const from = Math.min(...behind.map(({ metres }) => metres));
  const to = callAt(track, Math.max(call.sequence, STOPS_BEHIND + 1) + 1).metres;
  return [call.stop, positionAt(track, from), ...track.points.filter(({ metres }) => metres >= from && metres <= to)];
}

export function cameraFraming(points: readonly LatLon[], { width, height }: Size, padding: Padding): Camera {
  return fitCamera(points, { width: width - 2 * LABEL_ROOM, height: height - 2 * LABEL_ROOM }, padding);
}

/** The part of the map that the bar and the panel leave in sight. */
export function uncoveredBounds(camera: Camera, { width, height }: Size, { top, bottom }: Padding): Bounds {
  return visibleBounds(camera, { width, height: height - top - bottom }, { top: 0, right: 0, bottom: 0, left: 0 });
}
