import type { LatLngLiteral } from "leaflet";
import type { LatLon } from "@/domain/geo";

export function toLatLng({ lat, lon }: LatLon): LatLngLiteral {
  return { lat, lng: lon };
}

export function fromLatLng({ lat, lng }: LatLngLiteral): LatLon {
  return { lat, lon: lng };
}
