import type { LatLon } from "@/domain/geo";

export interface LocationListener {
  onPosition(position: LatLon): void;
  /** The rider refused, or the phone's location is switched off. */
  onDenied(): void;
}

export interface LocationSource {
  /** Asks for permission if need be, then reports the last known position and each new one. Returns a way to stop. */
  watch(listener: LocationListener): () => void;
}
