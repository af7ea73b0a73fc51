import type { LatLng, Region } from "react-native-maps";
import type { LatLon } from "@/domain/geo";
import {
  type Camera,
  type Padding,
  type Size,
  type Viewport,
  viewportShowing,
  visibleBounds,
} from "@/domain/map/camera";

export function toCoordinate({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromCoordinate({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/**
 * A region is the one camera that both platforms take. This one is half as tall as the map, so that its width alone
 * sets the zoom, whatever the platform takes off for its safe areas.
 */
export function regionOf(camera: Camera, size: Size, padding: Padding): Region {
  const { south, west, north, east } = visibleBounds(camera, size, padding);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) / 2,
    longitudeDelta: east - west,
  };
}

export function viewportOf({ latitude, longitude, longitudeDelta }: Region, size: Size, padding: Padding): Viewport {
  const halfWidth = longitudeDelta / 2;
  // So near the equator, degrees are square.
  const halfHeight = (halfWidth * size.height) / size.width;
  const bounds = {
    south: latitude - halfHeight,
    west: longitude - halfWidth,
    north: latitude + halfHeight,
    east: longitude + halfWidth,
  };
  return viewportShowing(bounds, size, padding);
}
